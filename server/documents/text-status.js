import { LIMITS } from '../../domain/limits.js';

/** Replaces all that a document's record says about the text of its current version. */
export async function recordText(trx, documentId, { textStatus, textProblem = null, textExcerpt, pageCount = null }) {
  await trx.updateTable('documents').set({ textStatus, textProblem, pageCount }).where('id', '=', documentId).execute();
  await trx.deleteFrom('documentExcerpts').where('documentId', '=', documentId).execute();
  if (!textExcerpt) return;
  await trx
    .insertInto('documentExcerpts')
    .values({ documentId, textExcerpt: textExcerpt.slice(0, LIMITS.textExcerpt).toWellFormed() })
    .execute();
}
