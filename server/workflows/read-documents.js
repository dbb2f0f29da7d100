// The service that takes files from the extraction queue, reads them in sandboxes, and indexes their text.
import { setTimeout as sleep } from 'node:timers/promises';
import { newId } from '../database/ids.js';
import { ocrLanguages } from '../extraction/ocr/languages.js';
import { LEASE, claimJobs, freeAbandonedJobs, hasWaitingJobs, releaseJobs, renewLeases } from '../extraction/queue.js';
import { createSandbox } from '../extraction/sandbox/sandbox.js';
import { readFiles, storeReadings } from './readings.js';

// Two, so that one slow file holds up no other, and OCR waits in its own lane. All yield the processor to requests.
const READERS = [
  { lane: 'text', niceness: 5 },
  { lane: 'text', niceness: 5 },
  { lane: 'ocr', niceness: 10 },
];
// Other processes also fill the queue, and one that has just done so, such as an import, will probably go on.
const POLL_INTERVALS = { least: 20, most: 500 };

/** Gives the next jobs. Claimed apart, they would wait behind the other reader's indexing, instead of being read during it. */
async function readJobs(context, reader, jobs) {
  const { db } = context;
  // A renewal that fails costs at worst a second reading.
  const renewal = setInterval(() => db.write((trx) => renewLeases(trx, reader.id, jobs)).catch(() => {}), LEASE / 4);
  try {
    const readings = await readFiles(context, reader, jobs);
    return await db.write(async (trx) => {
      if (reader.signal.aborted) return releaseJobs(trx, reader.id, jobs).then(() => []);
      await storeReadings(trx, reader, readings);
      return claimJobs(trx, reader.lane, reader.id);
    });
  } finally {
    clearInterval(renewal);
  }
}

async function emptyQueue(context, reader) {
  let jobs = await context.db.write((trx) => claimJobs(trx, reader.lane, reader.id));
  while (jobs.length > 0) jobs = await readJobs(context, reader, jobs);
}

async function work(context, reader) {
  const wake = () => reader.nap.abort();
  context.events.on('file-stored', wake);
  reader.signal.addEventListener('abort', wake);
  let interval = POLL_INTERVALS.most;
  while (!reader.signal.aborted) {
    reader.nap = new AbortController();
    try {
      // An idle server takes no write lock.
      if (await hasWaitingJobs(context.db.read, reader.lane)) {
        await emptyQueue(context, reader);
        interval = POLL_INTERVALS.least;
        continue;
      }
    } catch (error) {
      context.log.error({ err: error }, 'text extraction failed, and will be tried again');
    }
    await sleep(interval, undefined, { signal: reader.nap.signal }).catch(() => {});
    interval = Math.min(2 * interval, POLL_INTERVALS.most);
  }
}

export function startReadingDocuments(context) {
  if (!context.config.EXTRACT_TEXT) return async () => {};
  const stopping = new AbortController();
  const languages = ocrLanguages(context.config);
  const readers = READERS.map((options) => ({
    ...options,
    id: newId(),
    sandbox: createSandbox(options),
    languages,
    signal: stopping.signal,
  }));
  // If this fails, the leases lapse by themselves.
  const freed = freeAbandonedJobs(context.db).catch(() => {});
  const loops = readers.map((reader) => freed.then(() => work(context, reader)));
  return async () => {
    const closeSandboxes = () => readers.forEach(({ sandbox }) => sandbox.close());
    stopping.abort();
    closeSandboxes();
    await Promise.all(loops);
    // A reader that was fetching its file has started a new one.
    closeSandboxes();
  };
}
