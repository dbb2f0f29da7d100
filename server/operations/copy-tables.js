// Copies every record from SQLite into PostgreSQL's empty tables, in one transaction that also reads them back.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { CommandError } from '../command-error.js';
import { insertRows } from '../database/rows.js';
import { DERIVED_TABLES } from '../search/rebuild.js';

const ROWS_AT_ONCE = 1000;

/** A sum of hashes, as the two databases need not give the rows in the same order. */
function createDigest(columns) {
  let sum = 0n;
  return {
    add(rows) {
      for (const row of rows) {
        sum += createHash('sha256')
          .update(JSON.stringify(columns.map((name) => row[name])))
          .digest()
          .readBigUInt64LE();
      }
    },
    value: () => sum,
  };
}

function* sqliteBatches(sqlite, table) {
  let batch = [];
  for (const row of sqlite.prepare(`select * from "${table}"`).iterate()) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

async function* postgresBatches(trx, table) {
  await sql`declare "copied" cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from "copied"`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close "copied"`.execute(trx);
}

async function copyTable(sqlite, trx, { name: table, columns }) {
  const names = columns.map((column) => column.name);
  const [sent, received] = [createDigest(names), createDigest(names)];
  await trx.deleteFrom(table).execute();
  for (const rows of sqliteBatches(sqlite, table)) {
    sent.add(rows);
    await insertRows(trx, table, rows);
  }
  for await (const rows of postgresBatches(trx, table)) received.add(rows);
  if (sent.value() !== received.value())
    throw new CommandError(`The copy of ${table} differs from it, so nothing was moved.`);

  for (const { name } of columns.filter((column) => column.isAutoIncrementing)) {
    await sql`select setval(pg_get_serial_sequence(${`"${table}"`}, ${name}), max(${sql.ref(name)})) from ${sql.table(table)}`.execute(
      trx,
    );
  }
}

/** `sqlite` is a better-sqlite3 connection. Foreign keys are lifted meanwhile, so that any order of rows will do. */
export async function copyTables(sqlite, trx) {
  const { rows: foreignKeys } = await sql`
    select conrelid::regclass::text as "table", conname as "name", pg_get_constraintdef(oid) as "definition"
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(trx);
  const alter = (key, change) => sql`alter table ${sql.raw(key.table)} ${change}`.execute(trx);
  const sourceTables = sqlite.prepare(`select name from sqlite_schema where type = 'table'`).pluck().all();
  const tables = (await trx.introspection.getTables()).filter(
    ({ name }) => sourceTables.includes(name) && !DERIVED_TABLES.includes(name),
  );

  for (const key of foreignKeys) await alter(key, sql`drop constraint ${sql.id(key.name)}`);
  for (const table of tables) await copyTable(sqlite, trx, table);
  for (const key of foreignKeys) await alter(key, sql`add constraint ${sql.id(key.name)} ${sql.raw(key.definition)}`);
  await sql`analyze`.execute(trx);
}
