import { LOAN_ACTIONS } from '../../domain/loans.js';
import { hasPermission } from '../../domain/permissions.js';

export const isLibrarian = (actor) => hasPermission(actor, 'loans.approve');

/** A loan is seen by its borrower and by Librarians, whether or not they can read its document. */
export function visibleLoans(db, actor) {
  const loans = db.selectFrom('loans');
  return isLibrarian(actor)
    ? loans.where('workspaceId', '=', actor.workspaceId)
    : loans.where('borrowerId', '=', actor.id);
}

export const mayTake = (actor, action, loan) =>
  action === 'withdraw' ? loan.borrowerId === actor.id : isLibrarian(actor);

export const suitsStatus = (action, loan) => LOAN_ACTIONS[action].includes(loan.status);
