import { sql } from 'kysely';
import { hashToken } from './tokens.js';

// Every request runs these two, so they are written as SQL: building them each time costs more than running them.
const personOfToken = (accessHash, now) => sql`
  select u."id", u."workspaceId", u."displayName", w."timeZone", w."rootFolderId", s."id" as "sessionId"
  from "sessionTokens" t
  join "sessions" s on s."id" = t."sessionId"
  join "users" u on u."id" = s."userId"
  join "workspaces" w on w."id" = u."workspaceId"
  where t."accessHash" = ${accessHash} and t."accessExpiresAt" > ${now} and u."active" = 1`;

const tiesOf = (userId) => sql`
  select 'role' as "tie", r."id", r."perms" from "userRoles" ur join "roles" r on r."id" = ur."roleId"
  where ur."userId" = ${userId}
  union all select 'member', "groupId", null from "groupMembers" where "userId" = ${userId}
  union all select 'lead', "id", null from "groups" where "leadId" = ${userId}`;

async function withRights(db, person) {
  const { rows } = await tiesOf(person.id).execute(db);
  const idsOf = (tie) => rows.filter((row) => row.tie === tie).map((row) => row.id);
  const [roleIds, groupIds] = [idsOf('role'), idsOf('member')];
  return {
    ...person,
    roleIds,
    groupIds,
    ledGroupIds: idsOf('lead'),
    principalIds: [person.id, ...roleIds, ...groupIds],
    perms: [...new Set(rows.flatMap((row) => JSON.parse(row.perms) ?? []))],
  };
}

/**
 * An actor is a user with their rights as they stand, as plain data: `{ id, workspaceId, displayName, timeZone,
 * rootFolderId, roleIds, groupIds, ledGroupIds, principalIds, perms }`. Nothing is cached, so a change holds at once.
 */
export async function actorOfToken(db, accessToken, now) {
  const { rows } = await personOfToken(hashToken(accessToken), now).execute(db);
  return rows[0] && withRights(db, rows[0]);
}

/** The actor that an active user would be, for work done on their behalf. */
export async function actorOfUser(db, userId) {
  const person = await db
    .selectFrom('users')
    .innerJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .select(['users.id', 'workspaceId', 'displayName', 'timeZone', 'rootFolderId'])
    .where('users.id', '=', userId)
    .where('active', '=', 1)
    .executeTakeFirst();
  return person && withRights(db, person);
}
