import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, Menu } from '../components/ui';
import { Bell } from '../features/notifications/Bell';
import { useAccountDestinations } from './useAccountDestinations';

export function HeaderTools() {
  const { t } = useTranslation();
  const account = useAccountDestinations().map(({ key, href, icon }) => ({ label: t(`nav.${key}`), href, icon }));
  const path = usePathname();
  return (
    <>
      {path !== '/search' && <IconButton label={t('search')} icon="magnify" href="/search" />}
      {path !== '/notifications' && <Bell />}
      <Menu label={t('nav.account')} icon="account-circle-outline" items={account} />
    </>
  );
}
