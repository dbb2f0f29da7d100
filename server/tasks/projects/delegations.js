import { sql } from 'kysely';
import { assertPrincipals } from '../../accounts/principals.js';
import { authorise, fieldProblem, found } from '../../errors.js';
import { loadProject, visibleProjects } from './projects.js';
import { isUnexpired, mayDelegate } from './rights.js';

/** Those in force on the projects that the actor sees. */
export const visibleDelegations = (db, rights) =>
  db
    .selectFrom('delegations')
    .selectAll()
    .where('workspaceId', '=', rights.actor.workspaceId)
    .where(isUnexpired(rights.now))
    .where('projectId', 'in', visibleProjects(db, rights).clearSelect().select('id'));

export const loadDelegation = async (db, rights, id) =>
  found(await visibleDelegations(db, rights).where('id', '=', id).executeTakeFirst());

/** Delegating again to the same person replaces what was given before. */
export async function grantDelegation(trx, rights, { id, projectId, toUserId, expiresAt }) {
  const { actor, now } = rights;
  await loadProject(trx, rights, projectId);
  authorise(mayDelegate(rights, projectId));
  if (toUserId === actor.id) throw fieldProblem('toUserId', 'delegation_to_self');
  if (expiresAt !== null && expiresAt <= now) throw fieldProblem('expiresAt', 'expiry_passed');
  await assertPrincipals(trx, actor.workspaceId, 'user', [toUserId], 'toUserId', { active: true });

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
