import { isAmong } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';

const SHOWN = 10;

/** The most borrowed of the documents that the actor can read. Ties go to the one that was first lent. */
export async function mostBorrowed(db, actor, timesBorrowed) {
  const ranked = [...timesBorrowed].sort(
    ([code, times], [otherCode, otherTimes]) => otherTimes - times || code - otherCode,
  );
  const shown = [];
  // Most readers fill the list from its head, so access is asked about in growing batches.
  for (let size = SHOWN; ranked.length > 0 && shown.length < SHOWN; size *= 10) {
    const batch = ranked.splice(0, size);
    const codes = batch.map(([code]) => code);
    const documents = await readableDocuments(db, actor)
      .innerJoin('factCodes', 'factCodes.id', 'documents.id')
      .select(['code', 'documents.id', 'title'])
      .where(isAmong(db, 'code', codes))
      .execute();
    const readable = new Map(documents.map(({ code, ...document }) => [code, document]));
    for (const [code, borrowed] of batch) if (readable.has(code)) shown.push({ ...readable.get(code), borrowed });
  }
  return shown.slice(0, SHOWN);
}
