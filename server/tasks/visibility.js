// Who sees which tasks. A view is an actor's project rights, as `projectRightsOf` gives them.
import { sql } from 'kysely';
import { found } from '../errors.js';

export { projectRightsOf as taskViewOf } from './projects/rights.js';

export const assigneeIdsOf = (actor) => [actor.id, ...actor.groupIds];

/** A range is the tasks whose `column` is one of `ids`, and has an index. `groupId` is a group that they count for. */
export function visibleRanges({ actor, isAdmin, visibleIds }) {
  if (isAdmin) return [{ column: 'workspaceId', ids: [actor.workspaceId] }];
  return [
    { column: 'projectId', ids: visibleIds },
    { column: 'assigneeId', ids: assigneeIdsOf(actor) },
    { column: 'createdBy', ids: [actor.id] },
    { column: 'groupId', ids: actor.ledGroupIds },
  ].filter(({ ids }) => ids.length > 0);
}

/** A condition on `tasks`. */
export function isInRange({ column, ids }) {
  if (column !== 'groupId') return sql`${sql.ref(`tasks.${column}`)} in (${sql.join(ids)})`;
  return sql`exists (select 1 from "taskGroups" as "counted"
    where "counted"."taskId" = "tasks"."id" and "counted"."groupId" in (${sql.join(ids)}))`;
}

/** A condition on `tasks`. Each range is of the actor's own workspace. */
export const seesTask = (view) => sql`(${sql.join(visibleRanges(view).map(isInRange), sql` or `)})`;

export const loadTask = async (db, view, id) =>
  found(await db.selectFrom('tasks').selectAll().where('id', '=', id).where(seesTask(view)).executeTakeFirst());
