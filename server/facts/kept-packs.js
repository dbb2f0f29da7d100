// Reading a workspace's facts costs many times more than counting them, so a thread keeps the blocks that it has read.
// It uses one again only if its own snapshot shows the same version, whichever process has written meanwhile.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { blockOf, loadVersions, startOfBlock } from './blocks.js';
import { joinedFacts } from './dialect.js';
import { NO_END, viewOf } from './packs.js';

const KEPT_BYTES = 64 * 2 ** 20;
const BYTES_PER_ENTRY = 200;
const OPEN_BLOCK = blockOf(NO_END);

const kept = new LRUCache({
  maxSize: KEPT_BYTES,
  sizeCalculation: ({ view }) => BYTES_PER_ENTRY + (view?.byteLength ?? 0),
});

const livesOfViews = new WeakMap();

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

/** The facts of a block whose records began by the end of the block `begunBy`. */
async function readBlock(db, table, { code, block, begunBy }) {
  const endOf = (someBlock) => Math.min(startOfBlock(someBlock + 1) - 1, NO_END);
  const { rows } = await sql`
    select ${joinedFacts(db)} as "bytes", min("startAt") as "startAt" from ${sql.table(table)}
    where "scope" = ${code} and "endAt" between ${startOfBlock(block)} and ${endOf(block)}
      and "startAt" <= ${endOf(begunBy)}`.execute(db);
  const [{ bytes, startAt }] = rows;
  if (!bytes) return null;
  const view = viewOf(bytes);
  livesOfViews.set(view, { startAt, endAt: endOf(block) });
  return view;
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
      entry = { version: versionOf(block), view: await readBlock(db, table, part) };
      kept.set(key, entry);
    }
    if (entry.view) pack.push(entry.view);
  }
  return pack;
}

/** Any pack, less its kept blocks in which nothing bears on the instants from `start` up to `end`. */
export const narrowPack = (pack, { start, end }) =>
  pack.filter((view) => {
    const life = livesOfViews.get(view);
    return !life || (life.endAt >= start && life.startAt < end);
  });
