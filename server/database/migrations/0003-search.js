import { sql } from 'kysely';
import { createIndex, ownedBy, primary, references, required } from '../columns.js';

const count = (column) => column.notNull().defaultTo(0);

const fts5 = (table, detail) =>
  `create virtual table "${table}" using fts5("tokens", content = '', contentless_delete = 1, detail = ${detail},
    tokenize = "ascii tokenchars '_.^|'")`;

const tokenRows = (table) => [
  `create table "${table}" ("key" bigint not null, "tokens" text collate "C" not null)`,
  `create index "${table}_key" on "${table}" ("key")`,
];

// Every search reads through the whole pending list, so it is kept short.
const gin = (table) => [
  `create index "${table}_tokens" on "${table}" using gin (array_to_tsvector(string_to_array("tokens", ' ')))
    with (gin_pending_list_limit = 512)`,
  `alter index "${table}_tokens" alter column 1 set statistics 0`,
];

const COUNT_FOLDER_CHANGE = 'update "searchFolderChanges" set "count" = "count" + 1';

const STATEMENTS = {
  sqlite: [
    fts5('searchDetails', 'full'),
    fts5('searchFrequencies', 'none'),
    fts5('searchSequences', 'full'),
    `create table "searchBlocks" ("aclId" text primary key, "next" integer not null, "end" integer not null,
      "size" integer not null) without rowid`,
    ...['insert', 'update', 'delete'].map(
      (change) => `create trigger "folders_${change}" after ${change} on "folders" begin ${COUNT_FOLDER_CHANGE}; end`,
    ),
  ],
  postgres: [
    ...['searchDetails', 'searchFrequencies', 'searchSequences'].flatMap(tokenRows),
    ...['searchDetails', 'searchFrequencies'].flatMap(gin),
    `create function "countFolderChange"() returns trigger language plpgsql
      as $$ begin ${COUNT_FOLDER_CHANGE}; return null; end $$`,
    `create trigger "folders_change" after insert or update or delete on "folders"
      for each statement execute function "countFolderChange"()`,
  ],
};

export async function up(db, { dialect, key }) {
  // The extracted text, from which all the rest of the index can be made again.
  await db.schema
    .createTable('searchTexts')
    .addColumn('documentId', key, ownedBy('documents.id'))
    .addColumn('part', 'integer', required)
    .addColumn('firstPage', 'integer', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('searchTexts_key', ['documentId', 'part'])
    .execute();

  // The index knows a document by `number`. `stamp` orders changes, so that a server can ask what is new to it.
  await db.schema
    .createTable('searchEntries')
    .addColumn('number', dialect === 'postgres' ? 'bigserial' : 'integer', (column) => column.primaryKey())
    .addColumn('documentId', key, (column) => column.unique())
    .addColumn('stamp', 'bigint', required)
    .addColumn('detailsHash', 'text')
    .addColumn('titleWords', 'integer', count)
    .addColumn('textWords', 'integer', count)
    .addColumn('partCount', 'integer', count)
    .execute();
  await createIndex(db, 'searchEntries', ['stamp', 'number']).execute();

  await db.schema
    .createTable('searchWords')
    .addColumn('word', key, primary)
    .addColumn('stamp', 'bigint', required)
    .modifyEnd(sql.raw(dialect === 'sqlite' ? 'without rowid' : ''))
    .execute();
  await createIndex(db, 'searchWords', ['stamp', 'word']).execute();

  // Triggers keep this count, so no change of a folder can escape the searches that hold the tree in memory.
  await db.schema.createTable('searchFolderChanges').addColumn('count', 'bigint', required).execute();
  await db.insertInto('searchFolderChanges').values({ count: 0 }).execute();

  for (const statement of STATEMENTS[dialect]) await sql.raw(statement).execute(db);

  await db.schema
    .createTable('synonyms')
    .addColumn('id', key, primary)
    .addColumn('workspaceId', key, references('workspaces.id'))
    .addColumn('terms', 'text', required)
    .addColumn('sortKey', key, required)
    .execute();
  await createIndex(db, 'synonyms', ['workspaceId', 'sortKey', 'id']).execute();

  // A recent search has no name. `sameKey` is what makes two the same: the name, or else the query and filters.
  await db.schema
    .createTable('keptSearches')
    .addColumn('id', key, primary)
    .addColumn('userId', key, references('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('sameKey', key, required)
    .addColumn('name', 'text')
    .addColumn('q', 'text', required)
    .addColumn('filters', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await createIndex(db, 'keptSearches', ['userId', 'kind', 'sameKey']).unique().execute();
}
