import { sql } from 'kysely';
import { createIndex, mayReference, primary, references, required } from '../columns.js';

const isWaiting = sql`"status" = 'requested'`;
const isHeld = sql`"status" in ('approved', 'active', 'overdue')`;

export async function up(db, { key }) {
  // `documentId` is no foreign key: a person's history outlives the document. Until approval, `startAt` and `dueAt`
  // are those asked for. `lateAt` is the end of the due day, and `closedAt` the time of return, rejection or withdrawal.
  await db.schema
    .createTable('loans')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('documentId', key, required)
    .addColumn('borrowerId', key, references('users.id'))
    .addColumn('status', 'text', required)
    .addColumn('requestedAt', 'bigint', required)
    .addColumn('days', 'integer', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('lateAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('approverId', key, mayReference('users.id'))
    .addColumn('requestNote', 'text', required)
    .addColumn('note', 'text', required)
    .execute();

  const index = (name, columns) => db.schema.createIndex(`loans_${name}`).on('loans').columns(columns);
  await index('one_holder', ['documentId']).unique().where(isHeld).execute();
  await index('one_request_each', ['documentId', 'borrowerId']).unique().where('closedAt', 'is', null).execute();
  await index('waiting', ['workspaceId', 'requestedAt', 'id']).where(isWaiting).execute();
  await index('held', ['workspaceId', 'dueAt', 'id']).where(isHeld).execute();
  await index('open', ['workspaceId', 'dueAt', 'id']).where('closedAt', 'is', null).execute();
  await index('closed', ['workspaceId', 'closedAt', 'id']).where('closedAt', 'is not', null).execute();
  await index('all', ['workspaceId', 'requestedAt', 'id']).execute();
  await index('of_borrower', ['borrowerId', 'requestedAt', 'id']).execute();
  await index('of_document', ['documentId', 'requestedAt', 'id']).execute();
  await index('to_start', ['startAt'])
    .where(sql`"status" = 'approved'`)
    .execute();
  await index('to_mark_overdue', ['lateAt'])
    .where(sql`"status" = 'active'`)
    .execute();

  // An approved loan's dates, once under each id that it counts for: its workspace, its borrower, and the borrower's
  // groups at approval. Any figure of any scope is then one range of one index.
  await db.schema
    .createTable('loanScopes')
    .addColumn('loanId', key, references('loans.id'))
    .addColumn('scopeId', key, required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('lateAt', 'bigint', required)
    .addColumn('returnedAt', 'bigint')
    .addPrimaryKeyConstraint('loanScopes_key', ['loanId', 'scopeId'])
    .execute();
  await createIndex(db, 'loanScopes', ['scopeId', 'startAt']).execute();
  await createIndex(db, 'loanScopes', ['scopeId', 'returnedAt', 'lateAt']).execute();

  await db.schema
    .createIndex('documents_catalogue')
    .on('documents')
    .columns(['workspaceId', 'sortKey', 'id'])
    .where(sql`"lendable" = 1 and "deletedAt" is null`)
    .execute();
}
