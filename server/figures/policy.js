// Whose figures an actor may see, and whose goals they may set.
import { sql } from 'kysely';
import { hasPermission } from '../../domain/permissions.js';

const tiesOf = (userId) => sql`
  select 'user' as "tie", m."userId" as "id"
    from "groups" g join "groupMembers" m on m."groupId" = g."id" where g."leadId" = ${userId}
  union all select 'led', p."id" from "groups" g join "projects" p on p."groupId" = g."id" where g."leadId" = ${userId}
  union all select 'managed', "projectId" from "projectManagers" where "userId" = ${userId}
  union all select 'member', p."id"
    from "groupMembers" m join "projects" p on p."groupId" = m."groupId" where m."userId" = ${userId}`;

/**
 * A viewer is an actor with the ids of the scopes whose reports they see, by type (all of them, if `seesAll`), and
 * `ownIds`: themselves, and the groups and projects that they are part of.
 */
export async function viewerOf(db, actor) {
  const { rows } = await tiesOf(actor.id).execute(db);
  const idsOf = (...ties) => rows.filter((row) => ties.includes(row.tie)).map((row) => row.id);
  const setsGoals = hasPermission(actor, 'goals.manage');
  return {
    actor,
    setsGoals,
    seesAll: hasPermission(actor, 'reports.view'),
    seenIds: {
      user: new Set([actor.id, ...idsOf('user')]),
      group: new Set([...actor.ledGroupIds, ...(setsGoals ? actor.groupIds : [])]),
      project: new Set(idsOf('led', 'managed')),
      workspace: new Set(),
    },
    ownIds: [actor.id, ...actor.groupIds, ...actor.ledGroupIds, ...idsOf('member', 'managed')],
  };
}

/** The scope must be of the viewer's workspace. */
export const maySeeReport = (viewer, type, id) => viewer.seesAll || viewer.seenIds[type].has(id);

export const maySetGoals = (viewer, type, id) =>
  viewer.setsGoals &&
  type !== 'workspace' &&
  maySeeReport(viewer, type, id) &&
  (id !== viewer.actor.id || hasPermission(viewer.actor, 'admin'));
