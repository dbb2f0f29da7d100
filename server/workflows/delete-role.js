import { revokeEverywhere } from '../documents/acl.js';
import { endLapsedDelegations } from '../tasks/projects/delegations.js';

export async function deleteRole(trx, role) {
  await revokeEverywhere(trx, role.id);
  await trx.deleteFrom('roles').where('id', '=', role.id).execute();
  await endLapsedDelegations(trx, role.workspaceId);
}
