import { getCalendars } from 'expo-localization';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createWorkspace, useServerState } from '../../api/accounts';
import { useUser } from '../../auth/session';
import { Notice, TextField } from '../../components/ui';
import { ASKS_FOR_SERVER } from '../../platform/server';
import { AuthPage } from './AuthPage';
import { EmailField, EntryForm, NewPasswordField, OwnNameField, useEntryForm, useOfferedServer } from './entryForm';

export function CreateWorkspaceScreen() {
  const { t } = useTranslation('accounts');
  const { data: server } = useServerState(useOfferedServer());
  const form = useEntryForm({
    defaultValues: { name: '', displayName: '', email: '', password: '' },
    enter: (values) => createWorkspace({ ...values, timeZone: getCalendars()[0].timeZone ?? 'UTC' }),
  });
  if (useUser()) return <Redirect href="/" />;

  const signIn = server?.hasWorkspace !== false && {
    label: t('signInOffer'),
    onPress: () => router.dismissTo('/sign-in'),
  };
  // A phone may be about to name another server.
  if (!ASKS_FOR_SERVER && server?.acceptsNewWorkspace === false) {
    return (
      <AuthPage title={t('createWorkspace')} link={signIn}>
        <Notice message={t('errors.workspaces_closed')} />
      </AuthPage>
    );
  }
  return (
    <AuthPage title={t('createWorkspace')} intro={t('createWorkspaceIntro')} link={signIn}>
      <EntryForm form={form} submitLabel={t('createWorkspace')}>
        <TextField name="name" label={t('workspaceName')} required maxLength={LIMITS.name} />
        <OwnNameField />
        <EmailField />
        <NewPasswordField />
      </EntryForm>
    </AuthPage>
  );
}
