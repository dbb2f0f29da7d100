// The two screens that an Administrator's single-use link opens.
import { Redirect, router, useLocalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { acceptInvite, resetPassword, useInvitePreview } from '../../api/accounts';
import { errorMessage } from '../../api/errors';
import { signOut, useUser } from '../../auth/session';
import { Button, Notice } from '../../components/ui';
import { ASKS_FOR_SERVER, serverUrl } from '../../platform/server';
import { useIsWide } from '../../theme';
import { AuthPage } from './AuthPage';
import { EntryForm, NewPasswordField, OwnNameField, useEntryForm, useOfferedServer } from './entryForm';

const useToken = () => String(useLocalSearchParams().token ?? '');

function LinkPage({ title, intro, isDead, children }) {
  const { t } = useTranslation('accounts');
  const user = useUser();
  // Someone who arrives signed in is asked first; someone who signs in here moves on.
  const [arrivedAs, setArrivedAs] = useState(user);
  const token = useToken();
  const query = `token=${encodeURIComponent(token)}&server=${encodeURIComponent(serverUrl())}`;
  const appLink = `ewms:/${usePathname()}?${query}`;
  const mayHaveApp = !useIsWide() && !ASKS_FOR_SERVER;

  if (user && !arrivedAs) return <Redirect href="/" />;
  if (user) {
    return (
      <AuthPage title={title} link={{ label: t('deadEnd.goHome'), onPress: () => router.replace('/') }}>
        <Notice message={t('alreadySignedIn', { name: user.displayName })} />
        <Button label={t('signOutToContinue')} onPress={signOut} />
      </AuthPage>
    );
  }
  if (arrivedAs) setArrivedAs(null);
  if (isDead || !token) {
    return (
      <AuthPage title={title} link={{ label: t('signIn'), onPress: () => router.replace('/sign-in') }}>
        <Notice tone="error" message={errorMessage({ code: 'link_expired' })} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={title}
      intro={intro}
      link={mayHaveApp && { label: t('openInApp'), onPress: () => Linking.openURL(appLink) }}
    >
      {children}
    </AuthPage>
  );
}

export function InviteScreen() {
  const { t } = useTranslation('accounts');
  const token = useToken();
  const { data: invite, error } = useInvitePreview(useOfferedServer(), token);
  const form = useEntryForm({
    defaultValues: { displayName: '', password: '' },
    enter: (values) => acceptInvite({ ...values, token }),
  });
  return (
    <LinkPage title={t('join')} intro={invite && t('inviteIntro', { replace: invite })} isDead={error?.status === 400}>
      <EntryForm form={form} submitLabel={t('join')}>
        <OwnNameField />
        <NewPasswordField />
      </EntryForm>
    </LinkPage>
  );
}

export function ResetPasswordScreen() {
  const { t } = useTranslation('accounts');
  const token = useToken();
  const form = useEntryForm({
    defaultValues: { password: '' },
    enter: (values) => resetPassword({ ...values, token }),
  });
  return (
    <LinkPage title={t('resetPassword')}>
      <EntryForm form={form} submitLabel={t('saveAndSignIn')}>
        <NewPasswordField label={t('newPassword')} />
      </EntryForm>
    </LinkPage>
  );
}
