import { assertPrincipals } from '../accounts/principals.js';
import { assertAdministratorRemains, renameUser, setActive, setRoles } from '../accounts/users.js';
import { endLapsedDelegations } from '../tasks/projects/delegations.js';
import { setUserGroups } from './change-membership.js';

export async function editUser(trx, user, { displayName, roleIds, groupIds, active }) {
  if (displayName) await renameUser(trx, user, displayName);
  if (roleIds) {
    await assertPrincipals(trx, user.workspaceId, 'role', roleIds, 'roleIds');
    await setRoles(trx, user, roleIds);
  }
  if (groupIds) await setUserGroups(trx, user, groupIds);
  if (active !== undefined) await setActive(trx, user, active);
  await assertAdministratorRemains(trx, user.workspaceId);
  await endLapsedDelegations(trx, user.workspaceId);
}
