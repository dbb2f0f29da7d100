import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { askPermission, usePushPermission } from '../../push/permission';
import { pushGateway } from '../../push/pushGateway';
import { useSettings } from '../../settings';

/** Says why this device shows no alerts. With `dismissible`, a refusal can be acknowledged and is then left unsaid. */
export function PermissionBanner({ dismissible, style }) {
  const { t } = useTranslation('notifications');
  const permission = usePushPermission((state) => state.permission);
  const isDismissed = useSettings((settings) => dismissible && settings.alertsBannerDismissed);
  if (!permission || permission === 'granted' || isDismissed) return null;

  function action() {
    if (permission === 'undecided') return { label: t('permission.allow'), onPress: askPermission };
    if (dismissible)
      return { label: t('permission.dismiss'), onPress: () => useSettings.setState({ alertsBannerDismissed: true }) };
    return pushGateway.openSettings && { label: t('permission.openSettings'), onPress: pushGateway.openSettings };
  }

  const tone = permission === 'undecided' ? 'primary' : 'warning';
  return (
    <Notice
      icon="bell-off-outline"
      tone={tone}
      message={t(`permission.${permission}`)}
      action={action()}
      style={style}
    />
  );
}
