import { required } from '../columns.js';

// Counts the changes to each block of facts. A block without rows has not changed since this migration.
export async function up(db) {
  await db.schema
    .createTable('factVersions')
    .addColumn('facts', 'text', required)
    .addColumn('block', 'integer', required)
    .addColumn('share', 'integer', required)
    .addColumn('changes', 'bigint', required)
    .addPrimaryKeyConstraint('factVersions_key', ['facts', 'block', 'share'])
    .execute();
}
