import { sql } from 'kysely';

const ROWS_PER_READ = 500;

/**
 * Follows a table whose rows carry a `stamp`. `query` selects them as `changed`, with `stamp` and the unique `key`.
 * The function that it returns calls `apply` for each row that is new or changed since the last call.
 */
export function followChanges(query, key) {
  const position = sql`"changed"."stamp", ${sql.ref(`changed.${key}`)}`;
  let readUpTo = 0;
  // Rows that are read again while an earlier transaction is still open.
  let unsettled = new Map();

  return async (trx, { settled, horizon }, apply) => {
    if (horizon <= readUpTo) return;
    // A database restored from a dump may hold stamps from the future. The first read takes those in.
    const range = sql`"changed"."stamp" >= ${readUpTo} and "changed"."stamp" < ${readUpTo ? horizon : Number.MAX_SAFE_INTEGER}`;
    const seen = new Map();
    let rows = [];
    do {
      const last = rows.at(-1);
      const after = last ? sql`(${position}) > (${last.stamp}, ${last[key]})` : sql`true`;
      ({ rows } = await sql`${query} where ${after} and ${range} order by ${position} limit ${ROWS_PER_READ}`.execute(
        trx,
      ));
      for (const row of rows) {
        if (unsettled.get(row[key]) !== row.stamp) apply(row);
        if (row.stamp >= settled) seen.set(row[key], row.stamp);
      }
    } while (rows.length === ROWS_PER_READ);
    [readUpTo, unsettled] = [settled, seen];
  };
}
