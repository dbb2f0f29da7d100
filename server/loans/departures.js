// What becomes of loans when their document goes.
import { Problem } from '../errors.js';
import { loanActions } from './actions.js';
import { hasStatus, openLoans } from './store.js';

/** Rejects the requests for a document that is no longer lent. A loan that has been approved runs its course. */
export async function closeQueue(trx, actor, documentId) {
  const queue = await openLoans(trx)
    .selectAll()
    .where('documentId', '=', documentId)
    .where(hasStatus('requested'))
    .execute();
  for (const request of queue) await loanActions.reject(trx, actor, request, request.note);
}

export function assertNotHeld(document) {
  if (document.loanStatus !== 'available') throw new Problem('document_on_loan');
}
