// What becomes of loans when their document or their borrower goes.
import { Problem } from '../http/errors.js';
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

/** Gives up a deleted user's places in queues and their reservations. What they have out stays, for the Librarian. */
export async function withdrawRequestsOf(trx, actor, userId) {
  const loans = await openLoans(trx)
    .selectAll()
    .where('borrowerId', '=', userId)
    .where(hasStatus('requested', 'approved'))
    .execute();
  for (const loan of loans) await loanActions.withdraw(trx, actor, loan, loan.note);
}
