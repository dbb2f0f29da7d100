import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createProcess, deleteProcess, updateProcess, useProcess } from '../../api/processes';
import { usePermission } from '../../auth/session';
import { FormScreen, Notice, Refused, TextField, useDeletion, useForm, WhenLoaded } from '../../components/ui';
import { goBack } from '../../navigation/goBack';
import { StepsField } from './StepsField';

const BACK = '/processes';

function ProcessForm({ process, title }) {
  const { t } = useTranslation('processes');
  const form = useForm({
    defaultValues: { name: process?.name ?? '', steps: process?.steps ?? [] },
    record: process,
    save: (body) => (process ? updateProcess(process.id, body) : createProcess(body)),
    success: t('saved'),
    onSaved: () => goBack(BACK),
  });
  const deletion = useDeletion(form, () => deleteProcess(process.id), {
    label: t('deleteProcess'),
    name: process?.name,
    consequence: t('deletingHelp'),
    back: BACK,
  });

  if (!usePermission('processes.manage')) return <Refused title={title} back={BACK} />;
  return (
    <FormScreen form={form} title={title} back={BACK} actions={[process && deletion]}>
      <TextField name="name" label={t('name')} required maxLength={LIMITS.name} autoFocus={!process} />
      <StepsField name="steps" label={t('steps')} required />
      {process && <Notice message={t('runningTasks')} />}
    </FormScreen>
  );
}

export function NewProcessScreen() {
  const { t } = useTranslation('processes');
  return <ProcessForm title={t('newProcess')} />;
}

export function ProcessScreen() {
  const { t } = useTranslation('processes');
  return (
    <WhenLoaded query={useProcess(useLocalSearchParams().id)} title={t('process')} back={BACK}>
      {(process) => <ProcessForm process={process} title={t('process')} />}
    </WhenLoaded>
  );
}
