// The one connection of a process that writes to SQLite: how it syncs, and how it waits for other processes.
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const LOCK_PATIENCE = 30_000;
const KEPT_LOG_BYTES = 64 * 2 ** 20;

/** SQLite's own wait for a lock would block the event loop. Only a statement that has done nothing is told it is busy. */
async function whenUnlocked(attempt) {
  for (let deadline; ; await sleep(2)) {
    try {
      return await attempt();
    } catch (error) {
      deadline ??= performance.now() + LOCK_PATIENCE;
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
    }
  }
}

export async function connectToWrite(file) {
  const connection = new Database(file, { timeout: 0 });
  await whenUnlocked(() => connection.pragma('journal_mode = WAL'));
  // A reopened WAL database falls back to NORMAL, which can lose an acknowledged write in a power cut.
  await whenUnlocked(() => connection.pragma('synchronous = FULL'));
  // On macOS a plain sync leaves the data in the drive's cache.
  connection.pragma('fullfsync = ON');
  // Otherwise the log stays for good at the size of the largest transaction.
  connection.pragma(`journal_size_limit = ${KEPT_LOG_BYTES}`);
  return connection;
}

class WriterDriver extends SqliteDriver {
  // Every statement waits, since the migrator runs some outside a transaction.
  async acquireConnection() {
    const connection = await super.acquireConnection();
    return { executeQuery: (query) => whenUnlocked(() => connection.executeQuery(query)) };
  }

  // A transaction that began by reading could not wait for the lock: what it had read would be stale by then.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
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

export function writerDialect(config) {
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new WriterDriver(config);
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return dialect;
}
