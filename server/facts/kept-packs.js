// Reading a workspace's facts costs many times more than counting them, so a thread keeps the blocks that it has read.
// It uses one as it is only if its own snapshot shows the same version, whichever process has written meanwhile.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isAmong } from '../database/rows.js';
import { NO_END, OPEN_BLOCK, blockOf, loadChanges, loadVersions, startOfBlock } from './blocks.js';
import { joinedFacts } from './dialect.js';
import { LoanReader } from './loan-packing.js';
import { replaceInRuns, splitIntoRuns } from './runs.js';
import { TaskReader } from './task-packing.js';

const READERS = { taskFacts: TaskReader, loanFacts: LoanReader };
const KEPT_BYTES = 64 * 2 ** 20;
const BYTES_PER_ENTRY = 1000;

const kept = new LRUCache({
  maxSize: KEPT_BYTES,
  sizeCalculation: ({ runs }) => runs.reduce((size, run) => size + run.byteLength, BYTES_PER_ENTRY),
});

const livesOfRuns = new WeakMap();

/** The scope's code, and the first and last `endAt` of its closed records from `start` on. */
async function extentOf(db, table, scopeId, start) {
  const closed = sql`from ${sql.table(table)} where "scope" = c."code" and "endAt" >= ${start} and "endAt" < ${NO_END}`;
  const { rows } = await sql`
    select "code", (select min("endAt") ${closed}) as "first", (select max("endAt") ${closed}) as "last"
    from "factCodes" c where "id" = ${scopeId}`.execute(db);
  return rows[0];
}

function closedBlocks({ first, last }) {
  if (first === null) return [];
  return Array.from({ length: blockOf(last) - blockOf(first) + 1 }, (_, index) => blockOf(first) + index);
}

const endOf = (block) => Math.min(startOfBlock(block + 1) - 1, NO_END);

/** The facts of a block whose records began by the end of the block `begunBy`: all of them, or those of `records`. */
async function readFacts(db, table, { code, block, begunBy }, records) {
  // As an expression, the scope keeps the planner from walking the block in place of looking up the records.
  const isWanted = records
    ? sql`"scope" + 0 = ${code} and ${isAmong(db, 'record', [...records])}`
    : sql`"scope" = ${code}`;
  const { rows } = await sql`
    select ${joinedFacts(db)} as "bytes", min("startAt") as "startAt" from ${sql.table(table)}
    where ${isWanted} and "endAt" between ${startOfBlock(block)} and ${endOf(block)}
      and "startAt" <= ${endOf(begunBy)}`.execute(db);
  return { bytes: rows[0].bytes, startAt: rows[0].startAt ?? Infinity };
}

/** In a busy office the latest blocks change between any two reads, so only what differs from `earlier` is read. */
async function readBlock(db, table, part, earlier) {
  const { counts, records } = await loadChanges(db, table, part.block, earlier?.counts);
  const { bytes, startAt } = await readFacts(db, table, part, records);
  const runs = records
    ? replaceInRuns(earlier.runs, records, bytes, READERS[table])
    : splitIntoRuns(bytes, READERS[table]);
  const life = { startAt: Math.min(startAt, records ? earlier.life.startAt : Infinity), endAt: endOf(part.block) };
  for (const run of runs) livesOfRuns.set(run, life);
  return { counts, runs, life };
}

/** As `loadPacks` for one large scope, but in whole blocks, and so with some facts that bear on other instants. */
export async function loadKeptPack(db, table, scopeId, { start, end }) {
  const [extent, versionOf] = await Promise.all([
    extentOf(db, table, scopeId, start),
    loadVersions(db, table, blockOf(start)),
  ]);
  if (!extent) return [];
  const pack = [];
  for (const block of [...closedBlocks(extent), OPEN_BLOCK]) {
    const part = { code: extent.code, block, begunBy: block === OPEN_BLOCK ? block : Math.min(block, blockOf(end)) };
    const key = [table, scopeId, block, part.begunBy].join();
    let entry = kept.get(key);
    if (entry?.version !== versionOf(block)) {
      entry = { version: versionOf(block), ...(await readBlock(db, table, part, entry)) };
      kept.set(key, entry);
    }
    pack.push(...entry.runs);
  }
  return pack;
}

/** Any pack, less its kept blocks in which nothing bears on the instants from `start` up to `end`. */
export const narrowPack = (pack, { start, end }) =>
  pack.filter((view) => {
    const life = livesOfRuns.get(view);
    return !life || (life.endAt >= start && life.startAt < end);
  });
