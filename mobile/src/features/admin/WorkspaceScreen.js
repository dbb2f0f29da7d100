import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { updateWorkspace } from '../../api/accounts';
import { useWorkspace } from '../../auth/session';
import { FormScreen, SelectField, TextField, useForm } from '../../components/ui';
import { goBack } from '../../navigation/goBack';
import { adminOnly } from './adminOnly';

function TimeZoneField({ current }) {
  const { t } = useTranslation('admin');
  const field = { name: 'timeZone', label: t('timeZone'), hint: t('timeZoneHint'), required: true };
  // Hermes cannot list the zones, so on a phone the name is typed, and the server checks it.
  if (!Intl.supportedValuesOf) {
    return (
      <TextField
        {...field}
        kind="url"
        hint={`${field.hint} ${t('deviceTimeZone', { zone: getCalendars()[0].timeZone })}`}
      />
    );
  }
  const zones = [...new Set([current, 'UTC', ...Intl.supportedValuesOf('timeZone')])].sort();
  return <SelectField {...field} options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))} />;
}

export const WorkspaceScreen = adminOnly(function Workspace() {
  const { t } = useTranslation('admin');
  const workspace = useWorkspace();
  const form = useForm({
    defaultValues: { name: workspace.name, timeZone: workspace.timeZone },
    record: workspace,
    save: updateWorkspace,
    success: t('saved'),
    onSaved: () => goBack('/admin'),
  });
  return (
    <FormScreen form={form} title={t('workspace')} back="/admin">
      <TextField name="name" label={t('name')} required maxLength={LIMITS.name} />
      <TimeZoneField current={workspace.timeZone} />
    </FormScreen>
  );
});
