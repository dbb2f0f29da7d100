import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import pino from 'pino';
import { CommandError } from './commands/command-error.js';
import { migrate } from './database/migrate.js';
import { openDatabase } from './database/open.js';
import { createReadLanes } from './database/read-lanes.js';
import { openStorage } from './storage/open.js';

/** What routes, jobs and commands share. */
export async function openContext(config) {
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new CommandError(`Cannot use DATA_DIR: ${error.message}`);
  });
  const db = await openDatabase(config);
  await migrate(db);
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
