import { rename } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { syncToDisk } from '../storage/sync.js';
import { sqliteFile } from './sqlite-file.js';

const WRITE_LOCK_PATIENCE = 30_000;
const CACHED_SQL_LENGTH = 1_000_000;
const ALL_PAGES = 2 ** 31 - 1;
// Each read lane's thread has a cache of its own, and the system's cache lies behind them all.
const LANE_CACHE_KIB = 4000;

/** Making each row's object here takes under half the time that better-sqlite3 takes to make it. */
function prepare(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return statement;
  statement.raw();
  function all(parameters) {
    const rows = statement.all(parameters);
    if (rows.length === 0) return rows;
    // Asked for each time, since a migration may change them.
    const names = statement.columns().map((column) => column.name);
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

function connect(file, { readonly, cacheKib }) {
  const connection = new Database(file, { readonly });
  if (cacheKib) connection.pragma(`cache_size = -${cacheKib}`);
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    // A reopened WAL database falls back to NORMAL, which can lose an acknowledged write in a power cut.
    connection.pragma('synchronous = FULL');
    // SQLite's own wait for the write lock blocks the event loop; WriterDriver waits instead.
    connection.pragma('busy_timeout = 0');
  }
  const statements = new LRUCache({
    max: 500,
    // A statement with a long list of ids holds megabytes.
    maxSize: CACHED_SQL_LENGTH,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => prepare(connection, text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

class WriterDriver extends SqliteDriver {
  async beginTransaction(connection) {
    const deadline = performance.now() + WRITE_LOCK_PATIENCE;
    for (;;) {
      try {
        return await connection.executeQuery(CompiledQuery.raw('begin immediate'));
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
        await sleep(2);
      }
    }
  }

  async rollbackTransaction(connection) {
    // On a full disk SQLite has rolled back already, and this failure would hide that cause.
    await super.rollbackTransaction(connection).catch((error) => {
      if (!/no transaction is active/.test(error.message)) throw error;
    });
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function openWriter(file) {
  const database = connect(file, { readonly: false });
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new WriterDriver({ database });
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return new Kysely({ dialect });
}

/** A consistent copy of a database that may be in use, which appears whole or not at all. */
export async function copySqlite(file, destination) {
  const source = new Database(file, { readonly: true, fileMustExist: true });
  const partial = `${destination}.${process.pid}.partial`;
  try {
    // In one step: a copy made in several starts again whenever another connection writes.
    await source.backup(partial, { progress: () => ALL_PAGES });
    // In WAL mode even reading it would write beside it, which a read-only disk does not allow.
    // A backup of a source that stays locked resolves but leaves no file, which must not become an empty copy.
    new Database(partial, { fileMustExist: true }).exec('pragma journal_mode = delete').close();
    await syncToDisk(partial);
    await rename(partial, destination);
  } finally {
    source.close();
  }
}

/** Readers have a connection of their own, so they neither wait for a write nor see half of one. */
export function openSqlite(dataDir, { readOnly = false }) {
  const file = sqliteFile(dataDir);
  const writer = readOnly ? undefined : openWriter(file);
  const database = async () => connect(file, { readonly: true, cacheKib: readOnly && LANE_CACHE_KIB });
  const read = new Kysely({ dialect: new SqliteDialect({ database }) });
  return {
    dialect: 'sqlite',
    read,
    migrator: writer,
    write: (work) => writer.transaction().execute(work),
    snapshot: (work) => read.transaction().execute(work),
    copyTo: (destination) => copySqlite(file, destination),
    async close() {
      await read.destroy();
      await writer?.destroy();
    },
  };
}
