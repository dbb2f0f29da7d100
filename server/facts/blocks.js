// Facts fall into blocks of days by their `endAt`. A block's version grows with each change to one of its facts.
import { sql } from 'kysely';
import { DAY } from '../../domain/calendar.js';
import { groupBy } from '../database/rows.js';

const BLOCK_LENGTH = 16 * DAY;
/** A version is the sum of this many rows, so that two writers seldom want the same one. */
const SHARES = 64;
/** Each row also names the records of its latest changes, as many as fit in this many characters. */
const RECENT_LENGTH = 100;

export const blockOf = (instant) => Math.floor(instant / BLOCK_LENGTH);
export const startOfBlock = (block) => block * BLOCK_LENGTH;

/** Call with the `record` and `endAt` of each fact that the transaction removes or adds. */
export async function countChanges(trx, table, facts) {
  if (facts.length === 0) return;
  const share = facts[0].record % SHARES;
  const changes = facts.map(({ record, endAt }) => ({ record, block: blockOf(endAt) }));
  // In order, so that writers cannot lock each other out.
  const blocks = [...groupBy(changes, 'block', ({ record }) => record)].sort(([one], [other]) => one - other);
  const rows = blocks.map(([block, repeated]) => {
    const records = [...new Set(repeated)];
    return sql`(${table}, ${block}, ${share}, ${records.length}, ${`${records.join()},`.slice(0, RECENT_LENGTH)})`;
  });
  await sql`
    insert into "factVersions" ("facts", "block", "share", "changes", "recent") values ${sql.join(rows)}
    on conflict ("facts", "block", "share") do update set
      "changes" = "factVersions"."changes" + excluded."changes",
      "recent" = substr(excluded."recent" || "factVersions"."recent", 1, ${sql.lit(RECENT_LENGTH)})`.execute(trx);
}

/** Counts a change that names no record, so that every kept block is read again whole. */
export const countUnnamedChange = (trx) =>
  sql`update "factVersions" set "changes" = "changes" + 1, "recent" = ''`.execute(trx);

/** The function from a block, `firstBlock` or later, to its version. */
export async function loadVersions(db, table, firstBlock) {
  const { rows } = await sql`
    select "block", sum("changes") as "version" from "factVersions"
    where "facts" = ${table} and "block" >= ${firstBlock} group by "block"`.execute(db);
  const versions = new Map(rows.map(({ block, version }) => [block, version]));
  return (block) => versions.get(block) ?? 0;
}

/**
 * A block's `counts` of changes by share, and the Set of `records` changed since `earlierCounts`. That is null if there
 * are no earlier counts, or if some of the changes are no longer named.
 */
export async function loadChanges(db, table, block, earlierCounts) {
  const { rows } = await sql`
    select "share", "changes", "recent" from "factVersions"
    where "facts" = ${table} and "block" = ${block}`.execute(db);
  const counts = new Array(SHARES).fill(0);
  for (const { share, changes } of rows) counts[share] = changes;
  // A count falls when the database is restored under a running server.
  if (!earlierCounts || counts.some((count, share) => count < earlierCounts[share])) return { counts, records: null };

  const records = new Set();
  for (const { share, changes, recent } of rows.filter((row) => row.changes > earlierCounts[row.share])) {
    // What follows the last comma may have been cut short.
    const named = recent.split(',').slice(0, -1);
    const missed = changes - earlierCounts[share];
    if (missed > named.length) return { counts, records: null };
    for (const record of named.slice(0, missed)) records.add(Number(record));
  }
  return { counts, records };
}
