// Every change of a loan passes through here, which keeps what follows from its status in step with it.
import { sql } from 'kysely';
import { addCalendarDays, dayOf, endOfDay } from '../../domain/calendar.js';
import { HOLDING_STATUSES, OUT_STATUSES } from '../../domain/loans.js';
import { insertRows } from '../database/rows.js';
import { found } from '../errors.js';
import { recordLoans } from '../facts/record.js';
import { visibleLoans } from './policy.js';

/** A condition on `loans`. The statuses are written out, since a parameter cannot match a partial index. */
export function hasStatus(...statuses) {
  const literals = sql.join(statuses.map((status) => sql.lit(status)));
  return statuses.length === 1 ? sql`"status" = ${literals}` : sql`"status" in (${literals})`;
}

export const loadLoan = async (db, actor, id) =>
  found(await visibleLoans(db, actor).selectAll().where('id', '=', id).executeTakeFirst());

export const openLoans = (db) => db.selectFrom('loans').where('closedAt', 'is', null);

/** The dates of a loan that starts at `startAt`. */
export function termFrom(startAt, days, timeZone) {
  const dueAt = addCalendarDays(startAt, days, timeZone);
  return { startAt, dueAt, lateAt: endOfDay(dayOf(dueAt, timeZone), timeZone) };
}

function documentStatusUnder({ status }) {
  if (status === 'approved') return 'reserved';
  return OUT_STATUSES.includes(status) ? 'on_loan' : 'available';
}

async function countForScopes(trx, { id: loanId, workspaceId, borrowerId, startAt, lateAt }) {
  const groups = await trx.selectFrom('groupMembers').select('groupId').where('userId', '=', borrowerId).execute();
  const scopeIds = [workspaceId, borrowerId, ...groups.map((row) => row.groupId)];
  const rows = scopeIds.map((scopeId) => ({ loanId, scopeId, startAt, lateAt }));
  await insertRows(trx, 'loanScopes', rows);
}

async function stopHolding(trx, { id, status, closedAt }) {
  const scopes =
    status === 'returned' ? trx.updateTable('loanScopes').set({ returnedAt: closedAt }) : trx.deleteFrom('loanScopes');
  await scopes.where('loanId', '=', id).execute();
}

export async function changeLoan(trx, before, changes) {
  const loan = { ...before, ...changes };
  await trx.updateTable('loans').set(changes).where('id', '=', loan.id).execute();

  const [held, holds] = [before, loan].map(({ status }) => HOLDING_STATUSES.includes(status));
  if (holds && !held) await countForScopes(trx, loan);
  if (held && !holds) await stopHolding(trx, loan);
  if (held && changes.lateAt) {
    const { startAt, lateAt } = loan;
    await trx.updateTable('loanScopes').set({ startAt, lateAt }).where('loanId', '=', loan.id).execute();
  }
  if (held || holds) await recordLoans(trx, [loan.id]);

  const loanStatus = documentStatusUnder(loan);
  if (loanStatus !== documentStatusUnder(before)) {
    await trx.updateTable('documents').set({ loanStatus }).where('id', '=', loan.documentId).execute();
  }
  return loan;
}
