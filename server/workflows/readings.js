// Reads the files of extraction jobs, and stores what they say. A reader is `{ id, lane, sandbox, languages?, signal? }`.
import { FORMATS, TEXT_PROBLEMS } from '../../domain/formats.js';
import { recordText } from '../documents/text-status.js';
import { enqueueExtractions, finishJobs } from '../extraction/queue.js';
import { Unreadable } from '../extraction/unreadable.js';
import { indexTexts } from '../search/indexing.js';

const TASK = new URL('read-for-index.js', import.meta.url);

/** Lends `work` the jobs, each with the `path` of its file. */
function withLocalFiles(storage, [job, ...rest], work, lent = []) {
  if (!job) return work(lent);
  return storage.withLocalFile(job.storageKey, (path) =>
    withLocalFiles(storage, rest, work, [...lent, { ...job, path }]),
  );
}

/** A run of files goes to the sandbox at once, so that it reads on while this thread indexes. */
export async function readFiles(context, reader, jobs) {
  if (reader.signal?.aborted) return [];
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

export async function storeReadings(trx, reader, readings) {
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
