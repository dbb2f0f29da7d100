import { CommandError } from '../command-error.js';
import { readConfig } from '../config.js';
import { moveToPostgres } from '../operations/move-to-postgres.js';
import { failOnFaults } from './fail-on-faults.js';

export async function run() {
  const config = readConfig();
  if (!config.DATABASE_URL)
    throw new CommandError('Set DATABASE_URL to the PostgreSQL database that will take the records.');
  const { fileCount, faults } = await moveToPostgres(config, console.log);
  failOnFaults(faults, 'The records were moved, but the check of the result found:');
  console.log(`Moved and verified every record and ${fileCount} files. The SQLite install is untouched.`);
}
