import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/session';
import { Refused } from '../../components/ui';

export function adminOnly(AdminPage) {
  return function Guarded() {
    const { t } = useTranslation('admin');
    return usePermission('admin') ? <AdminPage /> : <Refused title={t('nav.admin')} message={t('adminsOnly')} back />;
  };
}
