import { editRole } from '../accounts/roles.js';
import { endLapsedDelegations } from '../tasks/projects/delegations.js';

export async function changeRole(trx, role, changes) {
  await editRole(trx, role, changes);
  await endLapsedDelegations(trx, role.workspaceId);
}
