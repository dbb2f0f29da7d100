import { sql } from 'kysely';
import { compiledOnce } from '../database/compiled-once.js';
import { hashToken } from './tokens.js';

// Every request runs this, so it is one statement.
const selectActor = ({ sessionId, from, where }) => sql`
    select u."id", u."workspaceId", u."displayName", w."timeZone", w."rootFolderId", ${sessionId} as "sessionId",
      (select string_agg("roleId", ',') from "userRoles" where "userId" = u."id") as "roleIds",
      (select string_agg("groupId", ',') from "groupMembers" where "userId" = u."id") as "groupIds",
      (select string_agg("id", ',') from "groups" where "leadId" = u."id") as "ledGroupIds",
      (select string_agg(r."perms", ',') from "userRoles" ur join "roles" r on r."id" = ur."roleId"
        where ur."userId" = u."id") as "perms"
    from ${from} join "workspaces" w on w."id" = u."workspaceId"
    where ${where} and u."active" = 1`;

function actorOf([person]) {
  if (!person) return undefined;
  const [roleIds, groupIds, ledGroupIds] = [person.roleIds, person.groupIds, person.ledGroupIds].map(
    (ids) => ids?.split(',') ?? [],
  );
  return {
    ...person,
    roleIds,
    groupIds,
    ledGroupIds,
    principalIds: [person.id, ...roleIds, ...groupIds],
    perms: [...new Set(JSON.parse(`[${person.perms ?? ''}]`).flat())],
  };
}

const byToken = compiledOnce((_, { accessHash, now }) =>
  selectActor({
    sessionId: sql`s."id"`,
    from: sql`"sessionTokens" t join "sessions" s on s."id" = t."sessionId" join "users" u on u."id" = s."userId"`,
    where: sql`t."accessHash" = ${accessHash} and t."accessExpiresAt" > ${now}`,
  }),
);

const byUser = compiledOnce((_, { userId }) =>
  selectActor({ sessionId: sql`null`, from: sql`"users" u`, where: sql`u."id" = ${userId}` }),
);

/**
 * An actor is a user with their rights as they stand, as plain data: `{ id, workspaceId, displayName, timeZone,
 * rootFolderId, roleIds, groupIds, ledGroupIds, principalIds, perms }`. Nothing is cached, so a change holds at once.
 */
export const actorOfToken = async (db, accessToken, now) =>
  actorOf(await byToken(db, { accessHash: hashToken(accessToken), now }));

/** The actor that an active user would be, for work done on their behalf. */
export const actorOfUser = async (db, userId) => actorOf(await byUser(db, { userId }));
