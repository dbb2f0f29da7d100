import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, Menu } from '../components/ui';
import { useAccountDestinations } from './useAccountDestinations';

export function HeaderTools() {
  const { t } = useTranslation();
  const account = useAccountDestinations().map(({ key, href, icon }) => ({ label: t(`nav.${key}`), href, icon }));
  return (
    <>
      {usePathname() !== '/search' && <IconButton label={t('search')} icon="magnify" href="/search" />}
      <Menu label={t('nav.account')} icon="account-circle-outline" items={account} />
    </>
  );
}
