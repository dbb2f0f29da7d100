import { useRoles } from '../../api/people';

/** Everyone holds Member, so it is neither offered nor shown beside a person's other roles. */
export const useMemberRoleId = () => useRoles().items.find((role) => role.builtIn === 'member')?.id;

/** i18next reads a dot in a key as a level. */
export const permissionKey = (permission) => permission.replace('.', '_');
