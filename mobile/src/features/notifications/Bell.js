import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components/ui';

export function Bell() {
  const { t } = useTranslation('notifications');
  return <IconButton label={t('title')} icon="bell-outline" href="/notifications" badge={useUnreadCount()} />;
}
