// What happens to a loan once it has been asked for.
import { addCalendarDays } from '../../domain/calendar.js';
import { actorOfUser } from '../accounts/actor.js';
import { exists } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';
import { Problem } from '../errors.js';
import { cancelReminders, notify, setReminders } from '../notifications/send.js';
import { changeLoan, termFrom } from './store.js';

function tellBorrower(trx, actor, loan, reason) {
  const news = { kind: 'loan_decision', reason, refId: loan.id };
  return notify(trx, { ...news, principalIds: [loan.borrowerId], exceptUserId: actor.id });
}

// The request may have waited long enough for either of these to change.
async function assertMayLend(trx, { documentId, borrowerId }) {
  const isFree = await exists(
    trx.selectFrom('documents').where('id', '=', documentId).where('loanStatus', '=', 'available'),
  );
  if (!isFree) throw new Problem('document_unavailable');
  const borrower = await actorOfUser(trx, borrowerId);
  const mayRead = borrower && (await exists(readableDocuments(trx, borrower).where('documents.id', '=', documentId)));
  if (!mayRead) throw new Problem('borrower_lost_access');
}

export function remindBeforeDue(trx, loan, timeZone) {
  const sendAt = addCalendarDays(loan.dueAt, -1, timeZone);
  return setReminders(trx, loan.id, [{ kind: 'loan_due', reason: 'soon', principalIds: [loan.borrowerId], sendAt }]);
}

async function approve(trx, actor, request, note) {
  await assertMayLend(trx, request);
  const now = Date.now();
  const term = termFrom(Math.max(request.startAt, now), request.days, actor.timeZone);
  const status = term.startAt > now ? 'approved' : 'active';
  const loan = await changeLoan(trx, request, { status, approverId: actor.id, note, ...term });
  await tellBorrower(trx, actor, loan, 'approved');
  await remindBeforeDue(trx, loan, actor.timeZone);
  return loan;
}

async function close(trx, loan, changes) {
  await cancelReminders(trx, [loan.id]);
  return changeLoan(trx, loan, { ...changes, closedAt: Date.now() });
}

async function reject(trx, actor, loan, note) {
  await tellBorrower(trx, actor, loan, 'rejected');
  return close(trx, loan, { status: 'rejected', approverId: actor.id, note });
}

/** Each takes `(trx, actor, loan, note)` and gives the changed loan. */
export const loanActions = {
  approve,
  reject,
  withdraw: (trx, actor, loan, note) => close(trx, loan, { status: 'withdrawn', note }),
  return: (trx, actor, loan, note) => close(trx, loan, { status: 'returned', note }),
};
