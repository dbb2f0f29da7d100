import { assertAdministratorRemains, closeAccount } from '../accounts/users.js';
import { revokeEverywhere } from '../documents/acl.js';
import { setUserGroups } from './change-membership.js';

export async function deleteUser(trx, actor, user) {
  await closeAccount(trx, user);
  await assertAdministratorRemains(trx, actor.workspaceId);
  await setUserGroups(trx, user, []);
  await revokeEverywhere(trx, user.id);
}
