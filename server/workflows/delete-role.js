import { revokeEverywhere } from '../documents/acl.js';

export async function deleteRole(trx, role) {
  await revokeEverywhere(trx, role.id);
  await trx.deleteFrom('roles').where('id', '=', role.id).execute();
}
