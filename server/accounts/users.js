import { newId } from '../database/ids.js';
import { foldName } from '../database/name-keys.js';
import { exists, insertRows } from '../database/rows.js';
import { Problem, fieldProblem, found } from '../errors.js';
import { builtInRoleId } from './roles.js';
import { endSessionsOf } from './sessions.js';

export const USER_COLUMNS = ['id', 'workspaceId', 'displayName', 'email', 'searchKey', 'active'];

const searchKeyOf = (displayName, email) => foldName(`${displayName} ${email}`);

export const usersOf = (db, { workspaceId }) =>
  db.selectFrom('users').where('workspaceId', '=', workspaceId).where('deletedAt', 'is', null);

export const loadUser = async (db, actor, id) =>
  found(await usersOf(db, actor).select(USER_COLUMNS).where('id', '=', id).executeTakeFirst());

export async function createUser(trx, { id = newId(), workspaceId, displayName, email, passwordHash, roleIds = [] }) {
  if (await exists(trx.selectFrom('users').where('email', '=', email))) throw fieldProblem('email', 'email_taken');
  const searchKey = searchKeyOf(displayName, email);
  await trx
    .insertInto('users')
    .values({ id, workspaceId, displayName, email, searchKey, passwordHash, active: 1, createdAt: Date.now() })
    .execute();
  await setRoles(trx, { id, workspaceId }, roleIds);
  return id;
}

export const renameUser = (trx, user, displayName) =>
  trx
    .updateTable('users')
    .set({ displayName, searchKey: searchKeyOf(displayName, user.email) })
    .where('id', '=', user.id)
    .execute();

/** Member is added to any list, as every user has it. */
export async function setRoles(trx, user, roleIds) {
  const held = new Set([...roleIds, await builtInRoleId(trx, user.workspaceId, 'member')]);
  await trx.deleteFrom('userRoles').where('userId', '=', user.id).execute();
  await insertRows(
    trx,
    'userRoles',
    [...held].map((roleId) => ({ userId: user.id, roleId })),
  );
}

export async function setActive(trx, user, active) {
  await trx
    .updateTable('users')
    .set({ active: Number(active) })
    .where('id', '=', user.id)
    .execute();
  if (!active) await endSessionsOf(trx, user.id);
}

/** Keeps the name for history, and frees the email. */
export async function closeAccount(trx, user) {
  await setActive(trx, user, false);
  await trx
    .updateTable('users')
    .set({ deletedAt: Date.now(), email: null, passwordHash: null, searchKey: foldName(user.displayName) })
    .where('id', '=', user.id)
    .execute();
  await trx.deleteFrom('userRoles').where('userId', '=', user.id).execute();
  await trx.updateTable('groups').set({ leadId: null }).where('leadId', '=', user.id).execute();
}

/** Call after a change, in its transaction, which the refusal undoes. Gives the id of one who remains. */
export async function assertAdministratorRemains(trx, workspaceId) {
  const administrator = await trx
    .selectFrom('userRoles')
    .innerJoin('users', 'users.id', 'userRoles.userId')
    .where('roleId', '=', await builtInRoleId(trx, workspaceId, 'administrator'))
    .where('active', '=', 1)
    .select('users.id')
    .limit(1)
    .executeTakeFirst();
  if (!administrator) throw new Problem('last_administrator');
  return administrator.id;
}
