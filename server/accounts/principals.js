// Users, groups and roles, as other features refer to them.
import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once.js';
import { isAmong, isOneOf } from '../database/rows.js';
import { fieldProblem } from '../errors.js';

const TABLES = { user: 'users', group: 'groups', role: 'roles' };

/** Those of `ids` that are in the workspace and not deleted. */
export async function existingIds(db, workspaceId, principalType, ids, { active = false } = {}) {
  const rows = await db
    .selectFrom(TABLES[principalType])
    .select('id')
    .where(isOneOf('id', ids))
    .where('workspaceId', '=', workspaceId)
    .$if(principalType !== 'role', (query) => query.where('deletedAt', 'is', null))
    .$if(principalType === 'user' && active, (query) => query.where('active', '=', 1))
    .execute();
  return rows.map((row) => row.id);
}

/** Refuses ids that `field` may not name. With `active`, a deactivated user is one of them. */
export async function assertPrincipals(db, workspaceId, principalType, ids, field, options) {
  if (ids.length === 0) return;
  const existing = await existingIds(db, workspaceId, principalType, ids, options);
  if (existing.length !== new Set(ids).size) throw fieldProblem(field, 'unknown_reference');
}

const selectNames = compiledOnce(
  (db, { ids }) => sql`
    select "id", "displayName" as "name" from "users" where ${isAmong(db, 'id', ids)}
    union all select "id", "name" from "groups" where ${isAmong(db, 'id', ids)}
    union all select "id", "name" from "roles" where ${isAmong(db, 'id', ids)}`,
);

/** A Map from the id of each user, group or role to its name, deleted ones included. Null ids are passed over. */
export async function namesOf(db, ids) {
  const wanted = [...new Set(ids)].filter(Boolean);
  const rows = wanted.length > 0 ? await selectNames(db, { ids: wanted }) : [];
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** A query of the `id` of each active user that these ids of users, groups and roles stand for. */
export function activeUsers(db, principalIds) {
  const members = db.selectFrom('groupMembers').select('userId').where(isOneOf('groupId', principalIds));
  const holders = db.selectFrom('userRoles').select('userId').where(isOneOf('roleId', principalIds));
  const named = db.selectFrom('users').select('id as userId').where(isOneOf('id', principalIds));
  return db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', named.union(members).union(holders))
    .where('active', '=', 1);
}
