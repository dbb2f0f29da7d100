import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/session';
import { EmptyState, Screen } from '../../components/ui';

export function adminOnly(AdminPage) {
  return function Guarded() {
    const { t } = useTranslation('admin');
    if (usePermission('admin')) return <AdminPage />;
    return (
      <Screen title={t('nav.admin')} back>
        <EmptyState icon="lock-outline" title={t('adminsOnly')} />
      </Screen>
    );
  };
}
