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

/** For a second try at the same version: what was read stays until it is replaced. */
export const markPending = (trx, documentId) =>
  trx.updateTable('documents').set({ textStatus: 'pending', textProblem: null }).where('id', '=', documentId).execute();
