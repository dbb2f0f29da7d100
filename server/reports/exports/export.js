// Runs in the exports lane. Each format's library is loaded when it is first asked for.
import { access, open } from 'node:fs/promises';
import { readReport } from '../report.js';
import { taskTableOf } from './task-table.js';
import { WORDS } from './words/index.js';

const WRITERS = { csv: () => import('./csv.js'), xlsx: () => import('./xlsx.js'), pdf: () => import('./pdf/index.js') };

/** Fills the file at `path`. It goes when nobody waits for it any more, which frees the lane for the next export. */
export async function writeExport(db, input) {
  const { format, language } = input.query;
  const words = WORDS[language];
  const file = await open(input.path, 'r+');
  try {
    const report = await readReport(db, input);
    const { write } = await WRITERS[format]();
    const loadTaskTable = () => taskTableOf(db, input, words, () => access(input.path));
    await write(file.createWriteStream(), { report, words, loadTaskTable });
  } finally {
    await file.close();
  }
}
