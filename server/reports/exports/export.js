// Runs in the exports lane. Each format's library is loaded when it is first asked for.
import { open } from 'node:fs/promises';
import { readReport } from '../report.js';
import { taskTableOf } from './task-table.js';
import { WORDS } from './words/index.js';

const WRITERS = { csv: () => import('./csv.js'), xlsx: () => import('./xlsx.js'), pdf: () => import('./pdf/index.js') };

/** Fills the file at `path`, unless it has gone because nobody waits for it any more. */
export async function writeExport(db, input) {
  const { format, language } = input.query;
  const words = WORDS[language];
  const file = await open(input.path, 'r+');
  try {
    const report = await readReport(db, input);
    const { write } = await WRITERS[format]();
    await write(file.createWriteStream(), { report, words, loadTaskTable: () => taskTableOf(db, input, words) });
  } finally {
    await file.close();
  }
}
