import { readConfig } from '../config.js';
import { withInstall } from '../context.js';
import { checkInstall } from '../operations/check-install.js';
import { stopAtDamage } from '../operations/database-faults.js';
import { failOnFaults } from './fail-on-faults.js';

export async function run() {
  const { fileCount, faults } = await withInstall(readConfig(), checkInstall).catch(stopAtDamage);
  failOnFaults(faults, '`ewms reindex` mends faults of the index, and a backup the others. The check found:');
  console.log(`All is well: ${fileCount} files match their hashes, and the index matches the records.`);
}
