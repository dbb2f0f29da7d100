import { sql } from 'kysely';
import { isOneOf } from '../database/rows.js';
import { toInstant } from '../http/reply-values.js';
import { pushTokensOf } from './devices.js';
import { namesOf } from './principals.js';
import { loadUser } from './users.js';

async function linked(db, table, from, to, records) {
  const ids = records.map((record) => record.id);
  // A page of groups has thousands of members, and a row for each would cost several times as much.
  const rows = await db
    .selectFrom(table)
    .select([from, sql`string_agg(${sql.ref(to)}, ',')`.as('ids')])
    .where(isOneOf(from, ids))
    .groupBy(from)
    .execute();
  return new Map(rows.map((row) => [row[from], row.ids.split(',').sort()]));
}

export async function presentUsers(db, users) {
  const [roleIds, groupIds] = await Promise.all([
    linked(db, 'userRoles', 'userId', 'roleId', users),
    linked(db, 'groupMembers', 'userId', 'groupId', users),
  ]);
  return users.map(({ id, workspaceId, displayName, email, active }) => ({
    id,
    workspaceId,
    displayName,
    email,
    active: Boolean(active),
    roleIds: roleIds.get(id) ?? [],
    groupIds: groupIds.get(id) ?? [],
  }));
}

export const presentUser = async (db, user) => (await presentUsers(db, [user]))[0];

export async function presentMe(db, actor) {
  const user = await presentUser(db, await loadUser(db, actor, actor.id));
  return { ...user, perms: actor.perms, ledGroupIds: actor.ledGroupIds, pushTokens: await pushTokensOf(db, actor.id) };
}

export async function presentGroups(db, groups) {
  const memberIds = await linked(db, 'groupMembers', 'groupId', 'userId', groups);
  const names = await namesOf(
    db,
    groups.map((group) => group.leadId),
  );
  return groups.map(({ id, name, leadId }) => ({
    id,
    name,
    leadId,
    leadName: names.get(leadId) ?? null,
    memberIds: memberIds.get(id) ?? [],
  }));
}

export const presentGroup = async (db, group) => (await presentGroups(db, [group]))[0];

export const presentRole = ({ id, name, builtIn, perms }) => ({ id, name, builtIn, perms: JSON.parse(perms) });

export const presentInvite = ({ id, email, roleIds, groupIds, expiresAt }) => ({
  id,
  email,
  roleIds: JSON.parse(roleIds),
  groupIds: JSON.parse(groupIds),
  expiresAt: toInstant(expiresAt),
});

export async function presentWorkspace(db, { workspaceId }) {
  const { id, name, timeZone, rootFolderId, createdAt } = await db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return { id, name, timeZone, rootFolderId, createdAt: toInstant(createdAt) };
}
