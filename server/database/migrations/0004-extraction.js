import { createIndex, ownedBy, required } from '../columns.js';

export async function up(db, { key }) {
  await db.schema
    .createTable('extractionJobs')
    .addColumn('documentId', key, (column) => ownedBy('documents.id')(column).primaryKey())
    .addColumn('version', 'integer', required)
    .addColumn('lane', 'text', required)
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('leasedBy', key, required)
    .addColumn('leaseUntil', 'bigint', required)
    .execute();
  await createIndex(db, 'extractionJobs', ['lane', 'queuedAt']).execute();
  await createIndex(db, 'documents', ['workspaceId', 'textStatus', 'createdAt', 'id'])
    .where('textStatus', '!=', 'ready')
    .execute();
}
