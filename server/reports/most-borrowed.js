import { isAmong } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';
import { idsOfCodes } from '../facts/codes.js';

const SHOWN = 10;

/** The most borrowed of the documents that the actor can read. Ties go to the one that was first lent. */
export async function mostBorrowed(db, actor, timesBorrowed) {
  const ranked = [...timesBorrowed].sort(
    ([code, times], [otherCode, otherTimes]) => otherTimes - times || code - otherCode,
  );
  const shown = [];
  // Most readers fill the list from its head, so access is asked about in growing batches.
  for (let size = SHOWN; ranked.length > 0 && shown.length < SHOWN; size *= 4) {
    const batch = ranked.splice(0, size);
    const ids = await idsOfCodes(
      db,
      batch.map(([code]) => code),
    );
    const documents = await readableDocuments(db, actor)
      .select(['documents.id', 'title'])
      .where(isAmong(db, 'documents.id', [...ids.values()]))
      .execute();
    const titles = new Map(documents.map(({ id, title }) => [id, title]));
    for (const [code, borrowed] of batch) {
      const id = ids.get(code);
      if (titles.has(id)) shown.push({ id, title: titles.get(id), borrowed });
    }
  }
  return shown.slice(0, SHOWN);
}
