import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoles } from '../../api/people';
import { signOut, useUser, useWorkspace } from '../../auth/session';
import { Avatar, Button, Card, confirm, Row, Screen, Section, Select, Text } from '../../components/ui';
import { LANGUAGES } from '../../i18n';
import { useFormat } from '../../i18n/format';
import { serverUrl } from '../../platform/server';
import { useSettings } from '../../settings';
import { space } from '../../theme';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { NameDialog, PasswordDialog } from './accountDialogs';

const THEMES = ['system', 'light', 'dark'];

function Account() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const user = useUser();
  const [dialog, setDialog] = useState(null);
  const roles = useRoles().items.filter((role) => user.roleIds.includes(role.id));
  const close = () => setDialog(null);
  return (
    <Card padded={false}>
      <Row left={<Avatar name={user.displayName} size={44} />} title={user.displayName} subtitle={user.email}>
        <Text variant="meta" tone="muted">
          {roles.map(format.roleName).join(', ')}
        </Text>
      </Row>
      <Row icon="pencil-outline" title={t('changeName')} writes onPress={() => setDialog('name')} />
      <Row icon="key-outline" title={t('changePassword')} writes onPress={() => setDialog('password')} />
      {dialog === 'name' && <NameDialog user={user} onClose={close} />}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
    </Card>
  );
}

function Appearance() {
  const { t } = useTranslation('settings');
  const { language, theme } = useSettings();
  const languages = Object.entries({ system: t('themes.system'), ...LANGUAGES }).map(([value, label]) => ({
    value,
    label,
  }));
  const themes = THEMES.map((value) => ({ value, label: t(`themes.${value}`) }));
  return (
    <Section title={t('appearance')}>
      <Card>
        <Select
          label={t('language')}
          value={language}
          options={languages}
          onChange={(chosen) => useSettings.setState({ language: chosen })}
        />
        <Select
          label={t('theme')}
          value={theme}
          options={themes}
          onChange={(chosen) => useSettings.setState({ theme: chosen })}
        />
      </Card>
    </Section>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const workspace = useWorkspace();

  async function leave() {
    if (await confirm({ title: t('signOutTitle'), message: t('signOutMessage'), confirmLabel: t('signOut') }))
      signOut();
  }

  return (
    <Screen title={t('nav.settings')} width="form" back>
      <Account />
      <Appearance />
      <NotificationSettings />
      <Button
        variant="outline"
        danger
        icon="logout"
        label={t('signOut')}
        onPress={leave}
        style={{ marginTop: space.sm }}
      />
      <Text variant="meta" tone="muted" style={{ textAlign: 'center' }}>
        {[workspace.name, serverUrl(), `EWMS ${Constants.expoConfig?.version}`].join(' · ')}
      </Text>
    </Screen>
  );
}
