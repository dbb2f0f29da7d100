import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from '../command-error.js';

export const sqliteFile = (dataDir) => join(dataDir, 'ewms.sqlite');

export function assertSqliteExists(dataDir) {
  if (!existsSync(sqliteFile(dataDir))) throw new CommandError(`There is no EWMS database in ${dataDir}.`);
}
