#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { CommandError } from './commands/command-error.js';

const { version, description } = createRequire(import.meta.url)('../package.json');

// A command's code loads only when it runs, so that the server does not carry the rest in memory.
const load =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`)).run(...args);

program.name('ewms').description(description).version(version);
program.command('serve').description('serve the API and the web app').action(load('serve'));
program
  .command('reset-password <email>')
  .description('print a link with which this user can choose a new password')
  .action(load('reset-password'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(`ewms: ${error.message}`);
  process.exit(1);
}
