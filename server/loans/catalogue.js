import { sql } from 'kysely';
import { typeOfFormat } from '../../domain/formats.js';
import { HOLDING_STATUSES } from '../../domain/loans.js';
import { containsWords, sortKeyOf } from '../database/name-keys.js';
import { isOneOf } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';
import { paginate } from '../http/paging.js';
import { toInstant } from '../http/reply-values.js';
import { queuesFor } from './presenters.js';
import { hasStatus } from './store.js';

async function holdersOf(db, documentIds) {
  const loans = await db
    .selectFrom('loans')
    .innerJoin('users', 'users.id', 'loans.borrowerId')
    .select(['loans.id', 'documentId', 'status', 'borrowerId', 'displayName as borrowerName', 'dueAt'])
    .where(isOneOf('documentId', documentIds))
    .where(hasStatus(...HOLDING_STATUSES))
    .execute();
  return new Map(loans.map(({ documentId, dueAt, ...loan }) => [documentId, { ...loan, dueAt: toInstant(dueAt) }]));
}

async function presentEntries(db, documents) {
  const ids = documents.map((document) => document.id);
  const [holders, queues] = await Promise.all([holdersOf(db, ids), queuesFor(db, ids)]);
  return documents.map(({ id, title, format, loanStatus }) => ({
    id,
    title,
    type: typeOfFormat(format),
    loanStatus,
    loan: holders.get(id) ?? null,
    queueLength: queues.get(id)?.length ?? 0,
  }));
}

/** The lendable documents that the actor can read, by title. */
export function listCatalogue(db, actor, { q, ...page }) {
  const documents = readableDocuments(db, actor)
    .select(['documents.id', 'documents.sortKey', 'title', 'format', 'loanStatus'])
    .where('lendable', '=', sql.lit(1))
    .where(containsWords('documents.sortKey', sortKeyOf(q)));
  return paginate(documents, page, {
    keys: { 'documents.sortKey': 'string', 'documents.id': 'string' },
    present: (rows) => presentEntries(db, rows),
  });
}
