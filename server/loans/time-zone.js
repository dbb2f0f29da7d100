import { dayOf, endOfDay, startOfDay } from '../../domain/calendar.js';
import { remindBeforeDue } from './actions.js';
import { changeLoan, openLoans, termFrom } from './store.js';

/** Open loans store midnights of the workspace. One that is yet to start keeps its day, and any other its due time. */
export async function moveLoansToTimeZone(trx, workspace, timeZone) {
  const now = Date.now();
  for (const loan of await openLoans(trx).selectAll().where('workspaceId', '=', workspace.id).execute()) {
    if (loan.startAt <= now) {
      await changeLoan(trx, loan, { lateAt: endOfDay(dayOf(loan.dueAt, timeZone), timeZone) });
      continue;
    }
    const startAt = Math.max(startOfDay(dayOf(loan.startAt, workspace.timeZone), timeZone), now);
    const moved = await changeLoan(trx, loan, termFrom(startAt, loan.days, timeZone));
    if (moved.status === 'approved') await remindBeforeDue(trx, moved, timeZone);
  }
}
