import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { signIn, useServerState } from '../../api/accounts';
import { safeReturnPath } from '../../auth/addresses';
import { useSession } from '../../auth/session';
import { Notice, Text, TextField } from '../../components/ui';
import { useExactParams } from '../../navigation/useExactParams';
import { ASKS_FOR_SERVER } from '../../platform/server';
import { AuthPage } from './AuthPage';
import { EmailField, EntryForm, useEntryForm, useOfferedServer } from './entryForm';

export function SignInScreen() {
  const { t } = useTranslation('accounts');
  const { next } = useExactParams();
  const { user, ended } = useSession();
  const { data: server } = useServerState(useOfferedServer());
  const form = useEntryForm({ defaultValues: { email: '', password: '' }, enter: signIn });

  if (user) return <Redirect href={safeReturnPath(next)} />;
  if (!ASKS_FOR_SERVER && server?.hasWorkspace === false) return <Redirect href="/create-workspace" />;

  // A phone may be about to name another server, so there the offer always stands.
  const offersWorkspace = ASKS_FOR_SERVER || server?.acceptsNewWorkspace;
  return (
    <AuthPage
      title={t('signIn')}
      link={offersWorkspace && { label: t('createWorkspaceOffer'), href: '/create-workspace' }}
    >
      {ended === 'expired' && <Notice message={t('errors:not_signed_in')} />}
      <EntryForm form={form} submitLabel={t('signIn')}>
        <EmailField autoComplete="username" />
        <TextField name="password" kind="password" label={t('password')} required />
      </EntryForm>
      <Text variant="meta" tone="muted">
        {t('forgotPassword')}
      </Text>
    </AuthPage>
  );
}
