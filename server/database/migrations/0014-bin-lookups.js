import { sql } from 'kysely';
import { createIndex } from '../columns.js';

export async function up(db, { dialect }) {
  for (const column of ['ownerId', 'folderId']) {
    await createIndex(db, 'documents', [column, 'deletedAt', 'id']).where('deletedAt', 'is not', null).execute();
  }
  if (dialect !== 'postgres') return;
  // Otherwise the planner takes the bin for empty until a tenth of all documents have changed.
  await sql`alter table "documents" set (autovacuum_analyze_scale_factor = 0.005)`.execute(db);
}
