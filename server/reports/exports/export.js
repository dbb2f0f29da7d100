// Runs in the exports lane. Each format's library is loaded when it is first asked for.
import { stat } from 'node:fs/promises';
import { FORMATS } from '../../../domain/formats.js';
import { readReport } from '../report.js';
import { taskTableOf } from './task-table.js';
import en from './words/en.js';
import ru from './words/ru.js';

const WORDS = { en, ru };
const NAME_LENGTH = 60;

const WRITERS = {
  csv: { mimeType: 'text/csv; charset=utf-8', load: () => import('./csv.js') },
  xlsx: { mimeType: FORMATS.xlsx.mimeType, load: () => import('./xlsx.js') },
  pdf: { mimeType: FORMATS.pdf.mimeType, load: () => import('./pdf/index.js') },
};

function fileNameOf({ scope, from, to }, words, format) {
  const name = scope.name
    .replace(/[\p{C}\\/:*?"<>|]+/gu, ' ')
    .slice(0, NAME_LENGTH)
    .trim()
    .toWellFormed();
  return `${words.report} ${name} ${from} ${to}.${format}`;
}

export async function writeExport(db, input) {
  const { format, language } = input.query;
  const words = WORDS[language];
  const report = await readReport(db, input);
  const { write } = await WRITERS[format].load();
  await write(input.path, { report, words, loadTaskTable: () => taskTableOf(db, input, words) });
  const { size } = await stat(input.path);
  return { fileName: fileNameOf(report, words, format), mimeType: WRITERS[format].mimeType, sizeBytes: size };
}
