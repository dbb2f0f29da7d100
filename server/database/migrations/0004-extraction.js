import { ownedBy, required } from '../columns.js';

export async function up(db, { key }) {
  await db.schema
    .createTable('extractionJobs')
    .addColumn('documentId', key, (column) => ownedBy('documents.id')(column).primaryKey())
    .addColumn('version', 'integer', required)
    .execute();
}
