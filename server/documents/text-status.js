import { LIMITS } from '../../domain/limits.js';
import { compiledOnce } from '../database/compiled-once.js';

const setStatus = compiledOnce((trx, { documentId, ...columns }) =>
  trx.updateTable('documents').set(columns).where('id', '=', documentId),
);
const deleteExcerpt = compiledOnce((trx, { documentId }) =>
  trx.deleteFrom('documentExcerpts').where('documentId', '=', documentId),
);
const insertExcerpt = compiledOnce((trx, excerpt) => trx.insertInto('documentExcerpts').values(excerpt));

/** Replaces all that a document's record says about the text of its current version. */
export async function recordText(trx, documentId, { textStatus, textProblem = null, textExcerpt, pageCount = null }) {
  await setStatus(trx, { documentId, textStatus, textProblem, pageCount });
  await deleteExcerpt(trx, { documentId });
  if (!textExcerpt) return;
  await insertExcerpt(trx, { documentId, textExcerpt: textExcerpt.slice(0, LIMITS.textExcerpt).toWellFormed() });
}

/** For a second try at the same version: what was read stays until it is replaced. */
export const markPending = (trx, documentId) =>
  trx.updateTable('documents').set({ textStatus: 'pending', textProblem: null }).where('id', '=', documentId).execute();
