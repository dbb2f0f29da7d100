// A lookup visits every segment of FTS5's index, and its own merging leaves a dozen or more. One is a third quicker.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../domain/calendar.js';
import { engineOf } from './index/engine.js';

// A merge rewrites the whole index, so it waits for many changes, and then for a minute without any.
const CHANGES_WORTH_A_MERGE = 2000;
const LONGEST_RUN = 5000;
// Lets other writes in.
const PAUSE = 10;

/** Merges for up to `milliseconds`, and says whether that finished it. */
export async function compactIndex(db, milliseconds = Infinity) {
  const deadline = performance.now() + milliseconds;
  while (await db.write((trx) => engineOf(trx).compact(trx))) {
    if (performance.now() > deadline) return false;
    await sleep(PAUSE);
  }
  return true;
}

const stampsOf = new WeakMap();

export const indexCompaction = {
  name: 'index compaction',
  every: MINUTE,
  async run({ db }) {
    if (db.dialect !== 'sqlite') return;
    const { stamp } = await db.read
      .selectFrom('searchEntries')
      .select((eb) => eb.fn.max('stamp').as('stamp'))
      .executeTakeFirst();
    const { seen, merged = 0 } = stampsOf.get(db) ?? {};
    const isDue = stamp === seen && stamp - merged >= CHANGES_WORTH_A_MERGE;
    stampsOf.set(db, { seen: stamp, merged: isDue && (await compactIndex(db, LONGEST_RUN)) ? stamp : merged });
  },
};
