import { dayOf, daysBetween, startOfDay } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { OVERDUE_LOANS_LIMIT } from '../../domain/loans.js';
import { hasPermission } from '../../domain/permissions.js';
import { readableDocuments } from '../documents/access.js';
import { Problem, fieldProblem, found } from '../errors.js';
import { notify } from '../notifications/send.js';
import { openLoans, termFrom } from './store.js';

function assertStartDate(startDate, timeZone) {
  const daysAhead = daysBetween(dayOf(Date.now(), timeZone), startDate);
  if (daysAhead < 0) throw fieldProblem('startDate', 'starts_in_past');
  if (daysAhead > LIMITS.loanDaysAhead)
    throw fieldProblem('startDate', 'starts_too_late', { limit: LIMITS.loanDaysAhead });
}

async function assertMayQueue(trx, actor, documentId) {
  const document = found(
    await readableDocuments(trx, actor)
      .select(['lendable', 'loanStatus'])
      .where('documents.id', '=', documentId)
      .executeTakeFirst(),
  );
  const own = await openLoans(trx).select(['documentId', 'status']).where('borrowerId', '=', actor.id).execute();
  if (!document.lendable) throw new Problem('not_lendable');
  if (own.some((loan) => loan.documentId === documentId)) throw new Problem('already_requested');
  if (document.loanStatus !== 'available') throw new Problem('document_unavailable');
  if (own.filter((loan) => loan.status === 'overdue').length >= OVERDUE_LOANS_LIMIT) {
    throw new Problem('too_many_overdue', { limit: OVERDUE_LOANS_LIMIT });
  }
}

// Two requests in one millisecond, or on servers whose clocks differ, still keep the order in which they arrived.
async function timeOfArrival(trx, documentId) {
  const { latest } = await openLoans(trx)
    .select((eb) => eb.fn.max('requestedAt').as('latest'))
    .where('documentId', '=', documentId)
    .executeTakeFirstOrThrow();
  return Math.max(Date.now(), latest + 1);
}

/** The roles that approve loans. Administrators are left in peace unless nobody else holds one. */
async function librarianRoleIds(trx, workspaceId) {
  const holders = trx.selectFrom('userRoles').innerJoin('users', 'users.id', 'userId').where('active', '=', 1);
  const rows = await trx
    .selectFrom('roles')
    .select(['id', 'perms'])
    .where('workspaceId', '=', workspaceId)
    .where(({ exists }) => exists(holders.select('userId').whereRef('roleId', '=', 'roles.id')))
    .execute();
  const roles = rows.map(({ id, perms }) => ({ id, perms: JSON.parse(perms) }));
  const approving = roles.filter((role) => hasPermission(role, 'loans.approve'));
  const named = approving.filter((role) => role.perms.includes('loans.approve'));
  return (named.length > 0 ? named : approving).map((role) => role.id);
}

export async function requestLoan(trx, actor, id, { documentId, startDate, days, note }) {
  const { workspaceId, timeZone } = actor;
  assertStartDate(startDate, timeZone);
  await assertMayQueue(trx, actor, documentId);
  const requestedAt = await timeOfArrival(trx, documentId);
  const term = termFrom(Math.max(startOfDay(startDate, timeZone), Date.now()), days, timeZone);
  const request = { status: 'requested', requestedAt, days, requestNote: note, note: '' };
  await trx
    .insertInto('loans')
    .values({ id, workspaceId, documentId, borrowerId: actor.id, ...request, ...term })
    .execute();
  const principalIds = await librarianRoleIds(trx, workspaceId);
  await notify(trx, { kind: 'loan_request', refId: id, principalIds, exceptUserId: actor.id });
}
