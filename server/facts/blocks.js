// Facts fall into blocks of days by their `endAt`. A block's version grows with each change to one of its facts.
import { sql } from 'kysely';
import { DAY } from '../../domain/calendar.js';
import { groupBy } from '../database/rows.js';

const BLOCK_LENGTH = 16 * DAY;
/** Each row of a version also names the records of its latest changes, as many as fit in this many characters. */
const RECENT_LENGTH = 400;

export const blockOf = (instant) => Math.floor(instant / BLOCK_LENGTH);
export const startOfBlock = (block) => block * BLOCK_LENGTH;

/** The `endAt` of a record that is still open, and so bears on every period. */
export const NO_END = Number.MAX_SAFE_INTEGER;
export const OPEN_BLOCK = blockOf(NO_END);

/**
 * A version is the sum of this many rows, so that two writers seldom want the same one. Nearly every write changes the
 * open block. The others are many, and each read adds them all up.
 */
const sharesOf = (block) => (block === OPEN_BLOCK ? 64 : 8);

/** Call with the `record` and `endAt` of each fact that the transaction removes or adds. */
export async function countChanges(trx, table, facts) {
  if (facts.length === 0) return;
  const changes = facts.map(({ record, endAt }) => ({ record, block: blockOf(endAt) }));
  // In order, so that writers cannot lock each other out.
  const blocks = [...groupBy(changes, 'block', ({ record }) => record)].sort(([one], [other]) => one - other);
  const rows = blocks.map(([block, repeated]) => {
    const records = [...new Set(repeated)];
    const share = records[0] % sharesOf(block);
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
  const counts = new Map(rows.map(({ share, changes }) => [share, changes]));
  // A count falls when the database is restored under a running server.
  const hasFallen = ([share, count]) => (counts.get(share) ?? 0) < count;
  if (!earlierCounts || [...earlierCounts].some(hasFallen)) return { counts, records: null };

  const records = new Set();
  for (const { share, changes, recent } of rows) {
    const missed = changes - (earlierCounts.get(share) ?? 0);
    if (missed === 0) continue;
    // What follows the last comma may have been cut short.
    const named = recent.split(',').slice(0, -1);
    if (missed > named.length) return { counts, records: null };
    for (const record of named.slice(0, missed)) records.add(Number(record));
  }
  return { counts, records };
}
