import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sqliteFile } from './sqlite-file.js';
import { connectToWrite, writerDialect } from './sqlite-writer.js';

const CACHED_SQL_LENGTH = 1_000_000;
// Each thread has a cache of its own, and the system's cache lies behind them all.
const READ_CACHE_KIB = 4000;

/** Making each row's object here takes under half the time that better-sqlite3 takes to make it. */
function prepare(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return statement;
  statement.raw();
  // A migration may change which columns a star stands for.
  const hasStar = text.includes('*');
  let names;
  function all(parameters) {
    const rows = statement.all(parameters);
    if (rows.length === 0) return rows;
    if (!names || hasStar) names = statement.columns().map((column) => column.name);
    const blank = {};
    for (const name of names) blank[name] = null;
    return rows.map((values) => {
      const row = { ...blank };
      for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
      return row;
    });
  }
  return { reader: true, all };
}

function withKeptStatements(connection) {
  const statements = new LRUCache({
    max: 500,
    // A statement with a long list of ids holds megabytes.
    maxSize: CACHED_SQL_LENGTH,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => prepare(connection, text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

function connectToRead(file) {
  const connection = new Database(file, { readonly: true });
  connection.pragma(`cache_size = -${READ_CACHE_KIB}`);
  return connection;
}

/** Readers have a connection of their own, so they neither wait for a write nor see half of one. */
export function openSqlite(dataDir, { readOnly = false }) {
  const file = sqliteFile(dataDir);
  const writer = readOnly
    ? undefined
    : new Kysely({ dialect: writerDialect({ database: async () => withKeptStatements(await connectToWrite(file)) }) });
  const database = async () => withKeptStatements(connectToRead(file));
  const read = new Kysely({ dialect: new SqliteDialect({ database }) });
  return {
    dialect: 'sqlite',
    read,
    migrator: writer,
    write: (work) => writer.transaction().execute(work),
    snapshot: (work) => read.transaction().execute(work),
    async close() {
      await read.destroy();
      await writer?.destroy();
    },
  };
}
