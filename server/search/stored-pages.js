import { PAGE_BREAK } from './prepare-text.js';

/** A document's extracted text, as it was given to `prepareText`. */
export async function storedPages(db, documentId) {
  const parts = await db
    .selectFrom('searchTexts')
    .select('text')
    .where('documentId', '=', documentId)
    .orderBy('part')
    .execute();
  return parts
    .map(({ text }) => text)
    .join('')
    .split(PAGE_BREAK);
}
