import { BUILT_IN_ROLES } from '../../domain/permissions.js';
import { newId } from '../database/ids.js';
import { Problem, found } from '../errors.js';
import { uniqueName } from './unique-name.js';

export const rolesOf = (db, { workspaceId }) => db.selectFrom('roles').where('workspaceId', '=', workspaceId);

export const loadRole = async (db, actor, id) =>
  found(await rolesOf(db, actor).selectAll().where('id', '=', id).executeTakeFirst());

export async function loadCustomRole(db, actor, id) {
  const role = await loadRole(db, actor, id);
  if (role.builtIn) throw new Problem('built_in_role');
  return role;
}

export async function builtInRoleId(db, workspaceId, builtIn) {
  const role = await rolesOf(db, { workspaceId }).select('id').where('builtIn', '=', builtIn).executeTakeFirstOrThrow();
  return role.id;
}

export async function createRole(trx, { id = newId(), workspaceId, name, perms, builtIn = null }) {
  const names = await uniqueName(rolesOf(trx, { workspaceId }), id, name);
  await trx
    .insertInto('roles')
    .values({ id, workspaceId, builtIn, perms: JSON.stringify(perms), ...names })
    .execute();
}

export async function createBuiltInRoles(trx, workspaceId) {
  for (const [builtIn, role] of Object.entries(BUILT_IN_ROLES))
    await createRole(trx, { workspaceId, builtIn, ...role });
}

export async function editRole(trx, role, { name = role.name, perms = JSON.parse(role.perms) }) {
  const names = await uniqueName(rolesOf(trx, role), role.id, name);
  await trx
    .updateTable('roles')
    .set({ perms: JSON.stringify(perms), ...names })
    .where('id', '=', role.id)
    .execute();
}
