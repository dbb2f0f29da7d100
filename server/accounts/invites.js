import { newId } from '../database/ids.js';
import { exists } from '../database/rows.js';
import { fieldProblem, found } from '../errors.js';
import { newLink } from './links.js';
import { assertPrincipals } from './principals.js';
import { usersOf } from './users.js';

export const invitesOf = (db, { workspaceId }) => db.selectFrom('invites').where('workspaceId', '=', workspaceId);

/** A second invite to an address replaces the first. */
export async function createInvite(trx, actor, { email, roleIds, groupIds }) {
  const { workspaceId } = actor;
  await assertPrincipals(trx, workspaceId, 'role', roleIds, 'roleIds');
  await assertPrincipals(trx, workspaceId, 'group', groupIds, 'groupIds');
  if (await exists(usersOf(trx, actor).where('email', '=', email))) throw fieldProblem('email', 'email_taken');

  const { token, ...link } = newLink();
  const invite = {
    id: newId(),
    workspaceId,
    email,
    roleIds: JSON.stringify(roleIds),
    groupIds: JSON.stringify(groupIds),
    createdBy: actor.id,
    ...link,
  };
  await trx.deleteFrom('invites').where('workspaceId', '=', workspaceId).where('email', '=', email).execute();
  await trx.insertInto('invites').values(invite).execute();
  return { invite, token };
}

export async function withdrawInvite(trx, actor, id) {
  found(await exists(invitesOf(trx, actor).where('id', '=', id)));
  await trx.deleteFrom('invites').where('id', '=', id).execute();
}
