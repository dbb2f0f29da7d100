// The service that takes files from the extraction queue, reads them in sandboxes, and indexes their text.
import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import { FORMATS, TEXT_PROBLEMS } from '../../domain/formats.js';
import { newId } from '../database/ids.js';
import { recordText } from '../documents/text-status.js';
import { ocrLanguages } from '../extraction/ocr/languages.js';
import {
  LEASE,
  claimJobs,
  enqueueExtractions,
  finishJobs,
  freeAbandonedJobs,
  hasWaitingJobs,
  releaseJobs,
  renewLeases,
} from '../extraction/queue.js';
import { createSandbox } from '../extraction/sandbox/sandbox.js';
import { Unreadable } from '../extraction/unreadable.js';
import { indexTexts } from '../search/indexing.js';

const TASK = new URL('read-for-index.js', import.meta.url);
// Two, so that one slow file holds up no other. OCR waits in its own lane and yields the processor.
const READERS = [{ lane: 'text' }, { lane: 'text' }, { lane: 'ocr', niceness: 10 }];
// Other processes also fill the queue, and one that has just done so, such as an import, will probably go on.
const POLL_INTERVALS = { least: 20, most: 500 };

/** Lends `work` the jobs, each with the `path` of its file. */
function withLocalFiles(storage, [job, ...rest], work, lent = []) {
  if (!job) return work(lent);
  return storage.withLocalFile(job.storageKey, (path) =>
    withLocalFiles(storage, rest, work, [...lent, { ...job, path }]),
  );
}

/** A run of files goes to the sandbox at once, so that it reads on while this thread indexes. */
async function readFiles(context, reader, jobs) {
  if (reader.signal.aborted) return [];
  const languages = reader.lane === 'ocr' ? reader.languages : null;
  try {
    const read = (files) => reader.sandbox.run(TASK, 'readForIndex', { files, ocrLanguages: languages });
    const readings = await withLocalFiles(context.storage, jobs, read);
    return readings.map((reading, index) => ({ job: jobs[index], ...reading }));
  } catch (error) {
    // Any other failure, such as a bucket that is away, leaves the job for another try.
    if (!(error instanceof Unreadable) && error.code !== 'ENOENT') throw error;
    if (jobs.length === 1) return [{ job: jobs[0], textProblem: error.problem ?? 'server_error' }];
    const readings = [];
    for (const job of jobs) readings.push(...(await readFiles(context, reader, [job])));
    return readings;
  }
}

async function recordReading(trx, { lane, languages }, { job, needsOcr, ...text }) {
  const { documentId, format } = job;
  const goesToOcr = needsOcr && languages && lane === 'text';
  if (goesToOcr) await enqueueExtractions(trx, [job], 'ocr');
  await recordText(trx, documentId, {
    ...text,
    textStatus: goesToOcr ? 'pending' : (TEXT_PROBLEMS[text.textProblem] ?? 'ready'),
    textProblem: goesToOcr ? null : text.textProblem,
    pageCount: FORMATS[format].pageUnit ? text.pageCount : null,
  });
}

async function storeReadings(trx, reader, readings) {
  // Requests have been waiting for the commit of the other reader, which this may follow at once.
  await yieldToRequests();
  const stillWanted = await finishJobs(
    trx,
    reader.id,
    readings.map(({ job }) => job),
  );
  const current = readings.filter(({ job }) => stillWanted.has(job.documentId));
  for (const reading of current) await recordReading(trx, reader, reading);
  // When OCR fails, the text that the other pages gave stays searchable.
  const texts = current.filter(({ prepared }) => prepared).map(({ job, prepared }) => [job.documentId, prepared]);
  await indexTexts(trx, texts);
}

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
