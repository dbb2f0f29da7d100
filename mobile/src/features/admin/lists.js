import { useTranslation } from 'react-i18next';
import { useGroupSearch, usePeopleSearch, useRoles } from '../../api/people';
import { Avatar, PagedList, Row, StatusChip } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { permissionKey } from './roles';

export function UserList({ q }) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const users = usePeopleSearch(q.trim(), { includeInactive: true });
  const roles = useRoles().items.filter((role) => role.builtIn !== 'member');

  function renderUser(user) {
    const roleNames = roles.filter((role) => user.roleIds.includes(role.id)).map(format.roleName);
    return (
      <Row
        left={<Avatar name={user.displayName} size={36} />}
        title={user.displayName}
        subtitle={[user.email, ...roleNames].join(' · ')}
        right={!user.active && <StatusChip label={t('deactivated')} />}
        href={`/admin/users/${user.id}`}
      />
    );
  }
  return <PagedList query={users} renderItem={renderUser} empty={{ icon: 'magnify', title: t('nothingFound') }} />;
}

export function GroupList({ q }) {
  const { t } = useTranslation('admin');
  const groups = useGroupSearch(q.trim());
  const empty = q
    ? { icon: 'magnify', title: t('nothingFound') }
    : { icon: 'account-group-outline', title: t('noGroups'), message: t('noGroupsHelp') };

  function renderGroup({ id, name, memberIds, leadName }) {
    const details = [t('memberCount', { count: memberIds.length }), leadName && t('ledBy', { name: leadName })];
    return (
      <Row
        icon="account-group-outline"
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        href={`/admin/groups/${id}`}
      />
    );
  }
  return <PagedList query={groups} renderItem={renderGroup} empty={empty} />;
}

export function RoleList() {
  const { t } = useTranslation('admin');
  const format = useFormat();

  function renderRole(role) {
    const permissions = role.perms.map((permission) => t(`permissions.${permissionKey(permission)}`)).join(', ');
    return (
      <Row
        icon={role.builtIn ? 'lock-outline' : 'shield-account-outline'}
        title={format.roleName(role)}
        subtitle={permissions || t(role.builtIn ? 'everyoneHasIt' : 'noPermissions')}
        href={`/admin/roles/${role.id}`}
      />
    );
  }
  return <PagedList query={useRoles()} renderItem={renderRole} />;
}
