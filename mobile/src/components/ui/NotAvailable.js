import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DESTINATIONS, isAt } from '../../navigation/destinations';
import { EmptyState } from './EmptyState';

/** Says that the reader may not have this, and leads on to the section that it belongs to. */
export function NotAvailable({ message, action }) {
  const { t } = useTranslation();
  const path = usePathname();
  const { key, href } = DESTINATIONS.find((destination) => isAt(destination, path)) ?? DESTINATIONS[0];
  const label = href === '/' ? t('deadEnd.goHome') : t('deadEnd.goTo', { section: t(`nav.${key}`) });
  const wayOn = action ?? { label, onPress: () => router.replace(href) };
  return <EmptyState icon="lock-outline" title={t('notLoaded.refused')} message={message} action={wayOn} />;
}
