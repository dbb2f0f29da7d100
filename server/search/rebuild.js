import { setTimeout as sleep } from 'node:timers/promises';
import { compactIndex } from './compaction.js';
import { engineOf } from './index/engine.js';
import { TOKEN_TABLES } from './index/layout.js';
import { strayNumbers } from './index-faults.js';
import { clearEntry, indexDetails, indexText } from './indexing.js';
import { prepareText } from './prepare-text.js';
import { storedPages } from './stored-pages.js';

/** `rebuildIndex` makes these from `documents` and `searchTexts`, so a move to another database leaves them behind. */
export const DERIVED_TABLES = [...TOKEN_TABLES, 'searchEntries', 'searchWords', 'searchFolderChanges'];

const DOCUMENTS_PER_COMMIT = 50;
const LONGEST_COMMIT = 100;
// Lets a running server's writes in.
const PAUSE = 10;

async function reindexDocument(trx, documentId) {
  const pages = await storedPages(trx, documentId);
  await clearEntry(trx, documentId);
  await indexDetails(trx, documentId);
  await indexText(trx, documentId, prepareText(pages));
}

/** Gives the ids that it got through. */
async function reindexAfter(trx, lastId) {
  const documents = await trx
    .selectFrom('documents')
    .select('id')
    .where('id', '>', lastId)
    .orderBy('id')
    .limit(DOCUMENTS_PER_COMMIT)
    .execute();
  const deadline = performance.now() + LONGEST_COMMIT;
  const done = [];
  for (const { id } of documents) {
    await reindexDocument(trx, id);
    done.push(id);
    if (performance.now() > deadline) break;
  }
  return done;
}

async function removeStrays(db) {
  for (const number of await db.snapshot((trx) => strayNumbers(trx))) {
    await db.write(async (trx) => {
      for (const table of TOKEN_TABLES) await engineOf(trx).remove(trx, table, number);
    });
  }
}

/**
 * Indexes every document again from its stored text, a few at a time, so a server can go on searching and writing.
 * Gives their number, and tells `onProgress` the number so far.
 */
export async function rebuildIndex({ db }, onProgress = () => {}) {
  await removeStrays(db);
  let count = 0;
  for (let lastId = ''; ; await sleep(PAUSE)) {
    const done = await db.write((trx) => reindexAfter(trx, lastId));
    if (done.length === 0) break;
    lastId = done.at(-1);
    onProgress((count += done.length));
  }
  await compactIndex(db);
  return count;
}
