#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { CommandError } from './command-error.js';

const { version, description } = createRequire(import.meta.url)('../package.json');

// A command's code loads only when it runs, so that the server does not carry the rest in memory.
const load =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`)).run(...args);

program.name('ewms').description(description).version(version);
program.command('serve').description('serve the API and the web app').action(load('serve'));
program.command('demo').description('serve a fictional office that touches no real data').action(load('demo'));
program.command('worker').description('only extract text, for servers that share this database').action(load('worker'));
program
  .command('reset-password <email>')
  .description('print a link with which this user can choose a new password')
  .action(load('reset-password'));
program
  .command('import <folder>')
  .description('bring in a shared drive with its tree; running it again adds only what is new or changed')
  .requiredOption('--owner <email>', 'the user who will own the documents')
  .option('--into <path>', 'the folder to fill, such as "Archive/2026", created if it is missing', '/')
  .action(load('import'));
program
  .command('backup <path>')
  .description('copy a SQLite install, even a running one, into a new folder')
  .action(load('backup'));
program.command('restore <path>').description('fill an empty DATA_DIR from a backup').action(load('restore'));
program.command('reindex').description('rebuild the search index and the reports’ facts').action(load('reindex'));
program
  .command('check')
  .description('verify the files against their hashes, and the index against the records')
  .action(load('check'));
program
  .command('move-to-postgres')
  .description('copy the SQLite install in DATA_DIR to DATABASE_URL (and S3, if set), and verify the copy')
  .action(load('move-to-postgres'));

try {
  await program.parseAsync();
} catch (error) {
  // The operator can also mend a failed system call, such as on a full disk, and storage that is away.
  if (!(error instanceof CommandError || error.syscall || error.code === 'unavailable')) throw error;
  console.error(`ewms: ${error.message}`);
  process.exit(1);
}
