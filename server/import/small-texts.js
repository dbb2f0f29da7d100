// Small texts come faster than a server can index them between its requests, so an import saves them already read.
import pLimit from 'p-limit';
import { NO_READER, isSmallText } from '../extraction/queue.js';
import { createSandbox } from '../extraction/sandbox/sandbox.js';
import { readFiles, storeReadings } from '../workflows/readings.js';

const jobOf = ({ entry, file }) => ({ entry, documentId: entry.id, storageKey: file.key, format: file.format });

export function openTextReader(context) {
  // Its jobs begin and end in one transaction, so it needs no lease.
  const reader = { id: NO_READER, lane: 'text', sandbox: createSandbox() };
  const inTurn = pLimit(1);
  // So that it starts while the first files are being stored.
  inTurn(readFiles, context, reader, []);
  return {
    /** Takes what `storeFiles` gave. */
    async read(stored) {
      const jobs = stored.filter(({ file }) => isSmallText(file)).map(jobOf);
      return jobs.length > 0 ? inTurn(readFiles, context, reader, jobs) : [];
    },
    /** Follows `saveDocuments`, which may have refused some. */
    save: (trx, readings) =>
      storeReadings(
        trx,
        reader,
        readings.filter(({ job }) => job.entry.outcome),
      ),
    close: reader.sandbox.close,
  };
}
