// On SQLite, documents that start under one ACL are numbered in blocks. Someone who reads few ACLs then has their
// documents in a few ranges of keys, and FTS5 can skip the rest. A document that moves keeps its number, which costs
// only some of that speed.
import { sql } from 'kysely';
import { compiledOnce } from '../../database/compiled-once.js';

const FIRST_SIZE = 16;
const LARGEST_SIZE = 4096;
const NARROWEST_GAP = 500;
const MOST_RANGES = 32;
const MOST_COVERED = 0.05;

async function nextBlock(trx, lastSize) {
  const size = lastSize ? Math.min(2 * lastSize, LARGEST_SIZE) : FIRST_SIZE;
  const { rows } = await sql`select coalesce(max("end"), 1) as "start" from "searchBlocks"`.execute(trx);
  return { next: rows[0].start, end: rows[0].start + size, size };
}

const selectBlock = compiledOnce(
  (_, { aclId }) => sql`select "next", "end", "size" from "searchBlocks" where "aclId" = ${aclId}`,
);

const replaceBlock = compiledOnce(
  (_, { aclId, next, end, size }) => sql`replace into "searchBlocks" values (${aclId}, ${next}, ${end}, ${size})`,
);

export async function numberInBlock(trx, aclId) {
  const [current = {}] = await selectBlock(trx, { aclId });
  const { next, end, size } = current.next < current.end ? current : await nextBlock(trx, current.size);
  await replaceBlock(trx, { aclId, next: next + 1, end, size });
  return next;
}

/** A few `[from, to)` ranges of numbers that hold all that is readable, or null if they would leave out too little. */
export function rangesOf({ readable, count }) {
  if (count > MOST_COVERED * readable.length) return null;
  const ranges = [];
  for (let number = readable.indexOf(1); number >= 0; number = readable.indexOf(1, number + 1)) {
    const last = ranges.at(-1);
    if (last && number - last[1] < NARROWEST_GAP) last[1] = number + 1;
    else if (ranges.push([number, number + 1]) > MOST_RANGES) return null;
  }
  const covered = ranges.reduce((sum, [from, to]) => sum + to - from, 0);
  return covered <= MOST_COVERED * readable.length ? ranges : null;
}
