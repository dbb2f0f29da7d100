// Who has which rights on which project, read afresh for each request.
import { sql } from 'kysely';
import { hasPermission } from '../../../domain/permissions.js';

/** A condition on `delegations`. One whose giver lost the right is not there: see `endLapsedDelegations`. */
export const isUnexpired = (now) => sql`("delegations"."expiresAt" is null or "delegations"."expiresAt" > ${now})`;

const tiesOf = (userId, now) => sql`
  select 'manager' as "tie", "projectId" from "projectManagers" where "userId" = ${userId}
  union all select 'member', "projects"."id"
    from "groupMembers" join "projects" on "projects"."groupId" = "groupMembers"."groupId"
    where "groupMembers"."userId" = ${userId}
  union all select 'delegate', "projectId" from "delegations" where "toUserId" = ${userId} and ${isUnexpired(now)}`;

/**
 * An actor's rights on projects, as plain data. An Administrator has them all, whatever the lists say.
 * `ownRightIds` leaves out delegations, and `visibleIds` are the projects whose every task the actor sees.
 */
export async function projectRightsOf(db, actor, now = Date.now()) {
  const isAdmin = hasPermission(actor, 'admin');
  const { rows } = isAdmin ? { rows: [] } : await tiesOf(actor.id, now).execute(db);
  const idsOf = (tie) => rows.filter((row) => row.tie === tie).map((row) => row.projectId);
  const managedIds = idsOf('manager');
  const ownRightIds = [...managedIds, ...(hasPermission(actor, 'tasks.assign') ? idsOf('member') : [])];
  return {
    actor,
    now,
    isAdmin,
    managedIds,
    ownRightIds,
    assignableIds: [...ownRightIds, ...idsOf('delegate')],
    visibleIds: [...new Set(rows.map((row) => row.projectId))],
  };
}

export const mayAssign = (rights, projectId) => rights.isAdmin || rights.assignableIds.includes(projectId);

export const mayDelegate = (rights, projectId) => rights.isAdmin || rights.ownRightIds.includes(projectId);

export const mayEditProject = ({ actor, isAdmin, managedIds }, projectId) =>
  isAdmin || (hasPermission(actor, 'projects.manage') && managedIds.includes(projectId));

/** A project shows its managers its group's loans, so only an Administrator picks a group that they are not in. */
export const mayChooseGroup = ({ actor, isAdmin }, groupId) => isAdmin || actor.groupIds.includes(groupId);

export const mayEndDelegation = (rights, { projectId, fromUserId, toUserId }) =>
  rights.isAdmin || rights.managedIds.includes(projectId) || [fromUserId, toUserId].includes(rights.actor.id);
