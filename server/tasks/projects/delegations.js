import { sql } from 'kysely';
import { isUnexpired } from './rights.js';

export const delegationsInForce = (db, { actor, now }) =>
  db.selectFrom('delegations').selectAll().where('workspaceId', '=', actor.workspaceId).where(isUnexpired(now));

/** Delegating again to the same person replaces what was given before. */
export async function grantDelegation(trx, { actor, now }, { id, projectId, toUserId, expiresAt }) {
  const parties = { projectId, fromUserId: actor.id, toUserId };
  await trx
    .deleteFrom('delegations')
    .where((eb) => eb.and(parties))
    .execute();
  await trx
    .insertInto('delegations')
    .values({ id, workspaceId: actor.workspaceId, ...parties, expiresAt, createdAt: now })
    .execute();
}

const giverHolds = (permission) => sql`exists (
  select 1 from "userRoles" as "held" join "roles" on "roles"."id" = "held"."roleId"
  where "held"."userId" = "delegations"."fromUserId" and "roles"."perms" like ${`%"${permission}"%`})`;

const giverManages = sql`exists (select 1 from "projectManagers" as "manager"
  where "manager"."projectId" = "delegations"."projectId" and "manager"."userId" = "delegations"."fromUserId")`;

const giverIsInGroup = sql`exists (
  select 1 from "projects" as "project" join "groupMembers" as "member" on "member"."groupId" = "project"."groupId"
  where "project"."id" = "delegations"."projectId" and "member"."userId" = "delegations"."fromUserId")`;

const giverIsActive = sql`exists (select 1 from "users" as "giver"
  where "giver"."id" = "delegations"."fromUserId" and "giver"."active" = 1)`;

const giverHasRight = sql`(${giverIsActive}
  and (${giverManages} or ${giverHolds('admin')} or (${giverHolds('tasks.assign')} and ${giverIsInGroup})))`;

/** Must follow every change that may cost a giver their right, in the same transaction. */
export const endLapsedDelegations = (trx, workspaceId) =>
  trx
    .deleteFrom('delegations')
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb.not(eb.and([isUnexpired(Date.now()), giverHasRight])))
    .execute();
