import { useTranslation } from 'react-i18next';
import { useRoles } from '../../../api/people';
import { useFormat } from '../../../i18n/format';

/** Gives a function that names an ACL entry, with the built-in roles translated. */
export function usePrincipalName() {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const roles = useRoles().items;
  return ({ principalId, name }) => {
    const role = roles.find(({ id }) => id === principalId);
    if (!role) return name;
    return role.builtIn === 'member' ? t('access.everyone', { role: format.roleName(role) }) : format.roleName(role);
  };
}
