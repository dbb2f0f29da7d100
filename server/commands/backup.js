import { resolve } from 'node:path';
import { CommandError } from '../command-error.js';
import { readConfig } from '../config.js';
import { copyInstall } from '../operations/copy-install.js';
import { failOnFaults } from './fail-on-faults.js';

export async function run(path) {
  const config = readConfig();
  if (config.DATABASE_URL) throw new CommandError('Back up PostgreSQL with pg_dump, and then the files.');
  const { fileCount, faults } = await copyInstall(config, { DATA_DIR: resolve(path) });
  failOnFaults(faults, `The backup in ${path} holds all that could be copied, but is not whole:`);
  console.log(`Backed up the database and ${fileCount} files to ${path}.`);
}
