import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createProcess, deleteProcess, updateProcess, useProcess } from '../../api/processes';
import { useAction } from '../../api/useAction';
import { usePermission } from '../../auth/session';
import { FormScreen, Notice, Refused, TextField, useForm, WhenLoaded } from '../../components/ui';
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
  const remove = useAction(() => deleteProcess(process.id), {
    confirm: {
      title: t('deleting', { name: process?.name }),
      message: t('deletingHelp'),
      confirmLabel: t('delete'),
      danger: true,
    },
    success: t('deleted'),
    onSuccess: () => form.abandon(BACK),
  });

  if (!usePermission('processes.manage')) return <Refused title={title} back={BACK} />;
  const actions = [process && { label: t('deleteProcess'), icon: 'trash-can-outline', onPress: remove.run }];
  return (
    <FormScreen form={form} title={title} back={BACK} actions={actions}>
      <TextField name="name" label={t('name')} required maxLength={LIMITS.name} autoFocus={!process} />
      <StepsField name="steps" label={t('steps')} hint={t('stepsHint')} required />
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
