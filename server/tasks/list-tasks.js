// Lists and counts read only the heads of a few index ranges, so they cost the same however many tasks there are.
import { sql } from 'kysely';
import { z } from 'zod';
import { TASK_COUNT_LIMIT, TASK_STATUSES, isOpen } from '../../domain/tasks.js';
import { decodeCursor } from '../http/paging.js';
import { encodeCursor } from '../http/reply-values.js';
import { id } from '../http/schemas.js';
import { headOf } from './range-heads.js';
import { assigneeIdsOf, isInRange, seesTask, visibleRanges } from './visibility.js';

const cursorValues = z.tuple([z.int(), id]);

/** The ranges to read, and what their tasks must meet besides. */
function planOf(view, { mine, groupId, projectId }) {
  const { actor, isAdmin, visibleIds } = view;
  const asked = [
    mine && { column: 'assigneeId', ids: assigneeIdsOf(actor), isSeenWhole: true },
    projectId && { column: 'projectId', ids: [projectId], isSeenWhole: visibleIds.includes(projectId) },
    groupId && { column: 'groupId', ids: [groupId], isSeenWhole: actor.ledGroupIds.includes(groupId) },
  ].filter(Boolean);
  const meeting = (except) => asked.filter((range) => range !== except).map(isInRange);

  const seenWhole = asked.find((range) => range.isSeenWhole);
  if (seenWhole) return { ranges: [seenWhole], conditions: meeting(seenWhole) };
  // The asked range is the shorter way for those who see much, or much of it; for the rest, their own ranges are.
  const seesMuch = isAdmin || (projectId ? actor.ledGroupIds.length > 0 : actor.groupIds.includes(groupId));
  if (asked.length > 0 && seesMuch) {
    return { ranges: [asked[0]], conditions: [...meeting(asked[0]), seesTask(view)] };
  }
  const ranges = visibleRanges(view).filter((range) => !projectId || range.column !== 'projectId');
  return { ranges, conditions: meeting() };
}

/** Selects the keys of the first `limit` matching tasks, or is null if none can match. */
function firstKeys(dialect, view, filters, page) {
  const { status = TASK_STATUSES, overdue, dueFrom } = filters;
  const statuses = overdue ? status.filter(isOpen) : status;
  if (statuses.length === 0) return null;
  const dueBefore = overdue ? Math.min(view.now, filters.dueBefore ?? Infinity) : filters.dueBefore;
  const { ranges, conditions } = planOf(view, filters);
  const heads = ranges.map((range) => headOf(dialect, range, { statuses, conditions, dueFrom, dueBefore, ...page }));
  const direction = sql.raw(page.descending ? 'desc' : 'asc');
  return sql`select "id" from (${sql.join(heads, sql` union `)}) as "heads"
    order by "dueAt" ${direction}, "id" ${direction} limit ${sql.lit(page.limit)}`;
}

/** Soonest due first; a list of closed tasks only is latest first. `db` is the context's. */
export async function listTasks(db, view, filters, { limit, cursor }) {
  const descending = filters.status?.every((status) => !isOpen(status)) ?? false;
  const after = cursor && decodeCursor(cursor, cursorValues);
  const keys = firstKeys(db.dialect, view, filters, { after, descending, limit: limit + 1 });
  if (!keys) return { rows: [], nextCursor: null };
  const direction = sql.raw(descending ? 'desc' : 'asc');
  const { rows } = await sql`select * from "tasks" where "id" in (${keys})
    order by "dueAt" ${direction}, "id" ${direction}`.execute(db.read);
  const last = rows.length > limit && rows[limit - 1];
  return { rows: rows.slice(0, limit), nextCursor: last ? encodeCursor([last.dueAt, last.id]) : null };
}

export async function countTasks(db, view, filters) {
  const keys = firstKeys(db.dialect, view, filters, { limit: TASK_COUNT_LIMIT });
  if (!keys) return 0;
  const { rows } = await sql`select count(*) as "count" from (${keys}) as "counted"`.execute(db.read);
  return rows[0].count;
}
