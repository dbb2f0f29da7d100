import { sql } from 'kysely';
import { createIndex, primary, references, required } from '../columns.js';

export async function up(db, { dialect, key }) {
  await createFacts(db, dialect === 'postgres', key);
  await createGoals(db, key);
}

// All of these are derived from tasks and loans, and can be made again from them.
async function createFacts(db, isPostgres, key) {
  await db.schema
    .createTable('factCodes')
    .addColumn('code', isPostgres ? 'serial' : 'integer', (column) => column.primaryKey())
    .addColumn('id', key, (column) => column.notNull().unique())
    .execute();

  // A record's packed fact, once for each scope that it counts for. It can bear on no period that ends by `startAt` or
  // begins after `endAt`. On SQLite the table is its own index, so the facts of a scope lie side by side.
  for (const table of ['taskFacts', 'loanFacts']) {
    await db.schema
      .createTable(table)
      .addColumn('scope', 'integer', required)
      .addColumn('endAt', 'bigint', required)
      .addColumn('record', 'integer', required)
      .addColumn('startAt', 'bigint', required)
      .addColumn('fact', isPostgres ? 'bytea' : 'blob', required)
      .addPrimaryKeyConstraint(`${table}_key`, ['scope', 'endAt', 'record'])
      .$call((schema) => (isPostgres ? schema : schema.modifyEnd(sql`without rowid`)))
      .execute();
    await createIndex(db, table, ['record']).execute();
  }
}

// The period is days, not instants, so a goal follows a change of time zone.
async function createGoals(db, key) {
  await db.schema
    .createTable('goals')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('scopeType', 'text', required)
    .addColumn('scopeId', key, required)
    .addColumn('metric', 'text', required)
    .addColumn('target', 'double precision', required)
    .addColumn('periodStart', key, required)
    .addColumn('periodEnd', key, required)
    .addColumn('createdBy', key, references('users.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('toldAtRisk', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('watched', 'integer', required)
    .execute();
  await createIndex(db, 'goals', ['scopeId', 'periodEnd']).execute();
  await createIndex(db, 'goals', ['workspaceId', 'periodEnd', 'id']).execute();
  await createIndex(db, 'goals', ['periodStart'])
    .where(sql`"watched" = 1`)
    .execute();
}
