import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import pino from 'pino';
import { CommandError } from './command-error.js';
import { loadMigrations, migrate } from './database/migrate.js';
import { openDatabase } from './database/open.js';
import { isOutage } from './database/outage.js';
import { createReadLanes } from './database/read-lanes.js';
import { assertSqliteExists } from './database/sqlite-file.js';
import { openStorage } from './storage/open.js';

async function openMigrated(config) {
  let db;
  try {
    db = await openDatabase(config);
    await migrate(db, await loadMigrations(db.dialect), config.DATA_DIR);
    return db;
  } catch (error) {
    await db?.close();
    // Errors with a code come from the database or the network, and the operator can mend their cause.
    throw error.code || isOutage(error)
      ? new CommandError(`Cannot open the database: ${error.message || error.code}`)
      : error;
  }
}

/** What routes, jobs and commands share. */
export async function openContext(config) {
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new CommandError(`Cannot use DATA_DIR: ${error.message}`);
  });
  const db = await openMigrated(config);
  const lanes = createReadLanes(config);
  return {
    config,
    db,
    lanes,
    storage: await openStorage(config),
    events: new EventEmitter(),
    log: pino({ level: config.LOG_LEVEL }),
    async close() {
      await lanes.close();
      await db.close();
    },
  };
}

export async function withContext(config, work) {
  const context = await openContext(config);
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}

/** For a command on an existing install: a mistyped DATA_DIR must not pass for an empty one. */
export function withInstall(config, work) {
  if (!config.DATABASE_URL) assertSqliteExists(config.DATA_DIR);
  return withContext(config, work);
}
