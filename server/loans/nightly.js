// A reservation starts, and a due day ends, at a midnight of the workspace that is stored with the loan. So this job
// keeps no record of its runs: it acts on whichever midnights have passed, however long the server was down.
import { exists } from '../database/rows.js';
import { notify } from '../notifications/send.js';
import { changeLoan, hasStatus } from './store.js';

const LOANS_PER_TRANSACTION = 20;

async function advance(db, { status, timeColumn }, step) {
  const due = (source) => source.selectFrom('loans').where(hasStatus(status)).where(timeColumn, '<=', Date.now());
  while (await exists(due(db.read))) {
    await db.write(async (trx) => {
      const loans = await due(trx).selectAll().orderBy(timeColumn).limit(LOANS_PER_TRANSACTION).execute();
      for (const loan of loans) await step(trx, loan);
    });
    await new Promise(setImmediate);
  }
}

const startReservation = (trx, loan) => changeLoan(trx, loan, { status: 'active' });

async function markOverdue(trx, loan) {
  await changeLoan(trx, loan, { status: 'overdue' });
  await notify(trx, { kind: 'loan_due', reason: 'overdue', refId: loan.id, principalIds: [loan.borrowerId] });
}

async function advanceLoans({ db }) {
  await advance(db, { status: 'approved', timeColumn: 'startAt' }, startReservation);
  await advance(db, { status: 'active', timeColumn: 'lateAt' }, markOverdue);
}

export const nightlyLoanJob = { name: 'loans', every: 500, run: advanceLoans };
