// A file is stored before the row that names it, and outlives the row at a purge. Either way its key is first noted as
// loose, so that after any crash a sweep finds it, and removes it unless some version uses it.
import { MINUTE } from '../../domain/calendar.js';
import { exists, isOneOf } from '../database/rows.js';
import { Problem } from '../errors.js';

const GRACE = 10 * MINUTE;
const SWEEP_BATCH = 100;

export async function markLoose(trx, keys) {
  if (keys.length === 0) return;
  const since = Date.now();
  await trx
    .insertInto('looseFiles')
    .values([...new Set(keys)].map((storageKey) => ({ storageKey, since })))
    .onConflict((conflict) => conflict.column('storageKey').doUpdateSet({ since }))
    .execute();
}

/** Stores staged files durably, ready for the transaction that adds their versions. */
export async function keepFiles({ db, storage }, stagedFiles) {
  await db.write((trx) =>
    markLoose(
      trx,
      stagedFiles.map((file) => file.key),
    ),
  );
  await Promise.all(stagedFiles.map((file) => storage.keep(file)));
}

/** In the transaction that adds versions: a sweep that got to a file first must not go unnoticed. */
export async function claimFiles(trx, keys) {
  if (keys.length === 0) return;
  const claimed = await trx
    .updateTable('looseFiles')
    .set({ since: Date.now() })
    .where(isOneOf('storageKey', keys))
    .returning('storageKey')
    .execute();
  if (claimed.length < new Set(keys).size) throw new Problem('unavailable');
}

async function sweepBatch(trx, storage, before) {
  const stale = trx.selectFrom('looseFiles').select('storageKey').where('since', '<', before).limit(SWEEP_BATCH);
  const rows = await trx.deleteFrom('looseFiles').where('storageKey', 'in', stale).returning('storageKey').execute();
  const keys = rows.map((row) => row.storageKey);
  const used = await trx
    .selectFrom('documentVersions')
    .select('storageKey')
    .where(isOneOf('storageKey', keys))
    .execute();
  const unused = keys.filter((key) => !used.some((version) => version.storageKey === key));
  // Inside the transaction, whose locks make a new upload of the same content wait. Removing twice does no harm.
  await Promise.all(unused.map((key) => storage.remove(key)));
}

export const looseFileSweep = {
  name: 'loose file sweep',
  every: MINUTE,
  async run({ db, storage }) {
    const before = Date.now() - GRACE;
    await storage.clearAbandoned();
    while (await exists(db.read.selectFrom('looseFiles').where('since', '<', before))) {
      await db.write((trx) => sweepBatch(trx, storage, before));
    }
  },
};
