import { resolve } from 'node:path';
import { CommandError } from '../command-error.js';
import { readConfig } from '../config.js';
import { copyInstall } from '../operations/copy-install.js';
import { failOnFaults } from './fail-on-faults.js';

export async function run(path) {
  const config = readConfig();
  if (config.DATABASE_URL) throw new CommandError('A backup restores to SQLite: unset DATABASE_URL.');
  const { fileCount, faults } = await copyInstall({ DATA_DIR: resolve(path) }, config);
  failOnFaults(faults, `All that could be was restored to ${config.DATA_DIR}, but the backup is not whole:`);
  console.log(`Restored the database and ${fileCount} files to ${config.DATA_DIR}.`);
}
