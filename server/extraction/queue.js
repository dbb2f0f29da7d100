// The files that wait to be read. A reader holds its jobs on a short lease, which lapses if its process dies.
import { isOneOf } from '../database/rows.js';

export const LEASE = 10_000;
export const SMALL_TEXT_BYTES = 64 * 1024;
const BATCH_BYTES = 256 * 1024;
const BATCH_SIZE = 50;

const jobs = (trx) => trx.updateTable('extractionJobs');
export const NO_READER = '';
const FREE = { leasedBy: NO_READER, leaseUntil: 0 };

/** Each of `files` is `{ documentId, version }`. It replaces any job for an earlier version, whose result is dropped. */
export async function enqueueExtractions(trx, files, lane = 'text') {
  if (files.length === 0) return;
  const job = { lane, queuedAt: Date.now(), ...FREE };
  await trx
    .insertInto('extractionJobs')
    .values(files.map(({ documentId, version }) => ({ documentId, version, ...job })))
    .onConflict((conflict) =>
      conflict.column('documentId').doUpdateSet((eb) => ({ ...job, version: eb.ref('excluded.version') })),
    )
    .execute();
}

export const isSmallText = (job) => job.format === 'txt' && job.sizeBytes <= SMALL_TEXT_BYTES;

/** One file, or a run of small texts, for which a commit each would cost more than the reading. */
async function nextJobs(db, lane) {
  const waiting = await db
    .selectFrom('extractionJobs as job')
    .innerJoin('documentVersions as file', (join) =>
      join.onRef('file.documentId', '=', 'job.documentId').onRef('file.version', '=', 'job.version'),
    )
    .select(['job.documentId', 'job.version', 'storageKey', 'format', 'sizeBytes'])
    .where('lane', '=', lane)
    .where('leaseUntil', '<', Date.now())
    .orderBy('queuedAt')
    .limit(BATCH_SIZE)
    .execute();
  if (waiting.length === 0 || !isSmallText(waiting[0])) return waiting.slice(0, 1);
  let bytes = 0;
  return waiting.filter((job) => isSmallText(job) && (bytes += job.sizeBytes) <= BATCH_BYTES);
}

const idsOf = (someJobs) =>
  isOneOf(
    'documentId',
    someJobs.map((job) => job.documentId),
  );

export const hasWaitingJobs = async (db, lane) => (await nextJobs(db, lane)).length > 0;

export async function claimJobs(trx, lane, reader) {
  const claimed = await nextJobs(trx, lane);
  await jobs(trx)
    .set({ leasedBy: reader, leaseUntil: Date.now() + LEASE })
    .where(idsOf(claimed))
    .execute();
  return claimed;
}

const heldBy = (trx, reader, someJobs) => jobs(trx).where(idsOf(someJobs)).where('leasedBy', '=', reader);

export const renewLeases = (trx, reader, someJobs) =>
  heldBy(trx, reader, someJobs)
    .set({ leaseUntil: Date.now() + LEASE })
    .execute();

export const releaseJobs = (trx, reader, someJobs) => heldBy(trx, reader, someJobs).set(FREE).execute();

/**
 * A SQLite install usually has one server, so the leases found at its start are those of the run that died. If a
 * worker does hold one, its file is merely read twice.
 */
export async function freeAbandonedJobs(db) {
  if (db.dialect === 'sqlite')
    await db.write((trx) => jobs(trx).set(FREE).where('leasedBy', '!=', NO_READER).execute());
}

/** Removes the jobs that are still this reader's, and gives their documents' ids. The rest were replaced or taken over. */
export async function finishJobs(trx, reader, someJobs) {
  const rows = await trx
    .deleteFrom('extractionJobs')
    .where(idsOf(someJobs))
    .where('leasedBy', '=', reader)
    .returning('documentId')
    .execute();
  return new Set(rows.map((row) => row.documentId));
}
