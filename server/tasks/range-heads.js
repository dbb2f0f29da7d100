// The first few tasks of an index range, without reading the rest. The one query of tasks that differs by database.
import { sql } from 'kysely';

function sourceOf(column, conditions) {
  if (column !== 'groupId') return { table: 'tasks', idColumn: 'id', checks: conditions };
  // Subqueries, since under a join SQLite would read the whole range.
  const checks = conditions.map(
    (condition) => sql`(select ${condition} from "tasks" where "tasks"."id" = "taskGroups"."taskId")`,
  );
  return { table: 'taskGroups', idColumn: 'taskId', checks };
}

/**
 * Selects `dueAt` and `id` of at least the first `limit` tasks of `range` that have one of `statuses`, meet
 * `conditions` (on `tasks`), are due from `dueFrom` and before `dueBefore`, and come `after` a `[dueAt, id]`.
 */
export function headOf(dialect, range, { statuses, conditions, dueFrom, dueBefore, after, descending, limit }) {
  const { table, idColumn, checks } = sourceOf(range.column, conditions);
  const [key, status, dueAt, id] = [range.column, 'status', 'dueAt', idColumn].map((name) => sql.id(table, name));
  const direction = sql.raw(descending ? 'desc' : 'asc');
  const filters = [
    after && sql`(${dueAt}, ${id}) ${sql.raw(descending ? '<' : '>')} (${sql.join(after)})`,
    dueFrom !== undefined && sql`${dueAt} >= ${dueFrom}`,
    dueBefore !== undefined && sql`${dueAt} < ${dueBefore}`,
    ...checks,
  ].filter(Boolean);
  const head = (indexHint, inRange) => sql`
    select ${dueAt} as "dueAt", ${id} as "id" from ${sql.id(table)} ${indexHint}
    where ${sql.join([inRange, ...filters], sql` and `)}
    order by ${dueAt} ${direction}, ${id} ${direction} limit ${sql.lit(limit)}`;

  // PostgreSQL would sort all the rows under an IN list, so it is given one id and one status at a time.
  if (dialect === 'postgres') {
    return sql`select "head".*
      from unnest(${range.ids}::text[]) as "keys" ("key"), unnest(${statuses}::text[]) as "statuses" ("wanted"),
      lateral (${head(sql``, sql`${key} = "key" and ${status} = "wanted"`)}) as "head"`;
  }
  // SQLite leaves each value of an IN list as soon as its rows fall outside the limit.
  const index = sql.id([table, range.column, 'status', 'dueAt', idColumn].join('_'));
  const inRange = sql`${key} in (${sql.join(range.ids)}) and ${status} in (${sql.join(statuses)})`;
  return sql`select * from (${head(sql`indexed by ${index}`, inRange)})`;
}
