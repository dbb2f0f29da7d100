// Facts fall into blocks of days by their `endAt`. A block's version grows with each change to one of its facts.
import { sql } from 'kysely';
import { DAY } from '../../domain/calendar.js';

const BLOCK_LENGTH = 16 * DAY;
/** A version is the sum of this many rows, so that two writers seldom want the same one. */
const SHARES = 64;

export const blockOf = (instant) => Math.floor(instant / BLOCK_LENGTH);
export const startOfBlock = (block) => block * BLOCK_LENGTH;

/** Call with the `record` and `endAt` of each fact that the transaction removes or adds. */
export async function countChanges(trx, table, facts) {
  if (facts.length === 0) return;
  const share = facts[0].record % SHARES;
  // In order, so that writers cannot lock each other out.
  const blocks = [...new Set(facts.map(({ endAt }) => blockOf(endAt)))].sort((one, other) => one - other);
  await sql`
    insert into "factVersions" ("facts", "block", "share", "changes")
    values ${sql.join(blocks.map((block) => sql`(${table}, ${block}, ${share}, 1)`))}
    on conflict ("facts", "block", "share") do update set "changes" = "factVersions"."changes" + 1`.execute(trx);
}

/** The function from a block, `firstBlock` or later, to its version. */
export async function loadVersions(db, table, firstBlock) {
  const { rows } = await sql`
    select "block", sum("changes") as "version" from "factVersions"
    where "facts" = ${table} and "block" >= ${firstBlock} group by "block"`.execute(db);
  const versions = new Map(rows.map(({ block, version }) => [block, version]));
  return (block) => versions.get(block) ?? 0;
}
