import { typeOfFormat } from '../../domain/formats.js';
import { LOAN_ACTIONS } from '../../domain/loans.js';
import { namesOf } from '../accounts/principals.js';
import { groupBy, isOneOf } from '../database/rows.js';
import { documentAclId, mayRead } from '../documents/access.js';
import { toInstant } from '../http/reply-values.js';
import { mayTake, suitsStatus } from './policy.js';
import { hasStatus, openLoans } from './store.js';

const PURGED = { documentTitle: null, documentType: null, documentState: 'deleted' };
const RESTRICTED = { ...PURGED, documentState: 'restricted' };

function describeDocument(document) {
  if (!document) return PURGED;
  if (!document.isReadable) return RESTRICTED;
  if (document.deletedAt) return PURGED;
  return {
    documentTitle: document.title,
    documentType: typeOfFormat(document.format),
    documentState: 'readable',
  };
}

async function documentsOf(db, actor, loans) {
  const documents = await db
    .selectFrom('documents')
    .innerJoin('folders', 'folders.id', 'documents.folderId')
    .select([
      'documents.id',
      'title',
      'format',
      'deletedAt',
      'loanStatus',
      mayRead(actor, documentAclId).as('isReadable'),
    ])
    .where(
      isOneOf(
        'documents.id',
        loans.map((loan) => loan.documentId),
      ),
    )
    .execute();
  return new Map(documents.map((document) => [document.id, document]));
}

/** A Map from each document's id to the ids of the requests that wait for it, in order of arrival. */
export async function queuesFor(db, documentIds) {
  if (documentIds.length === 0) return new Map();
  const requests = await openLoans(db)
    .select(['id', 'documentId'])
    .where(isOneOf('documentId', documentIds))
    .where(hasStatus('requested'))
    .orderBy('requestedAt')
    .execute();
  return groupBy(requests, 'documentId', (request) => request.id);
}

function actionsOn(actor, loan, isWaitingForReturn) {
  const can = Object.fromEntries(
    Object.keys(LOAN_ACTIONS).map((action) => [action, mayTake(actor, action, loan) && suitsStatus(action, loan)]),
  );
  return { ...can, approve: can.approve && !isWaitingForReturn };
}

export async function presentLoans(db, actor, loans) {
  const requests = loans.filter((loan) => loan.status === 'requested');
  const [documents, names, queues] = await Promise.all([
    documentsOf(db, actor, loans),
    namesOf(
      db,
      loans.flatMap((loan) => [loan.borrowerId, loan.approverId]),
    ),
    queuesFor(
      db,
      requests.map((request) => request.documentId),
    ),
  ]);
  return loans.map((loan) => {
    const document = documents.get(loan.documentId);
    const isRequest = loan.status === 'requested';
    const isWaitingForReturn = isRequest && document?.loanStatus !== 'available';
    return {
      id: loan.id,
      documentId: loan.documentId,
      ...describeDocument(document),
      borrowerId: loan.borrowerId,
      borrowerName: names.get(loan.borrowerId),
      approverId: loan.approverId,
      approverName: names.get(loan.approverId) ?? null,
      status: loan.status,
      days: loan.days,
      requestedAt: toInstant(loan.requestedAt),
      startAt: toInstant(loan.startAt),
      dueAt: toInstant(loan.dueAt),
      returnedAt: loan.status === 'returned' ? toInstant(loan.closedAt) : null,
      returnedLate: loan.status === 'returned' && loan.closedAt >= loan.lateAt,
      requestNote: loan.requestNote,
      note: loan.note,
      queuePosition: isRequest ? (queues.get(loan.documentId) ?? []).indexOf(loan.id) + 1 || null : null,
      isWaitingForReturn,
      can: actionsOn(actor, loan, isWaitingForReturn),
    };
  });
}

export const presentLoan = async (db, actor, loan) => (await presentLoans(db, actor, [loan]))[0];
