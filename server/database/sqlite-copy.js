import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { CommandError } from '../command-error.js';
import { syncToDisk } from '../storage/sync.js';

const ALL_PAGES = 2 ** 31 - 1;

async function copyPages(file, destination) {
  const source = new Database(file, { readonly: true, fileMustExist: true });
  // In one step: a copy made in several starts again whenever another connection writes.
  const { totalPages } = await source.backup(destination, { progress: () => ALL_PAGES }).finally(() => source.close());
  // better-sqlite3 takes a source that stays locked for one with nothing left to copy.
  if (totalPages === 0) throw new Error('another program keeps it locked');
  // In WAL mode even reading it would write beside it, which a read-only disk does not allow.
  new Database(destination, { fileMustExist: true }).exec('pragma journal_mode = delete').close();
}

/** A consistent, durable copy of a database that may be in use, which appears whole or not at all. */
export async function copySqlite(file, destination) {
  const partial = `${destination}.${process.pid}.partial`;
  await copyPages(file, partial).catch((error) => {
    throw new CommandError(`Cannot copy the database: ${error.message}`);
  });
  await syncToDisk(partial);
  await rename(partial, destination);
  await syncToDisk(dirname(destination), { isFolder: true });
}
