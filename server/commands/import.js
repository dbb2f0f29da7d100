import { realpath } from 'node:fs/promises';
import { relative, sep } from 'node:path';
import cliProgress from 'cli-progress';
import { CommandError } from '../command-error.js';
import { readConfig } from '../config.js';
import { withInstall } from '../context.js';
import { Problem } from '../errors.js';
import { folderAtPath } from '../import/folders.js';
import { importDrive } from '../import/import-drive.js';
import { walk } from '../import/walk.js';
import { userByEmail } from './user-by-email.js';

function report(entries) {
  const skipped = entries.filter((entry) => entry.skipped);
  // As JSON, so that no character of a name can command the terminal.
  for (const { label, skipped: reason } of skipped) console.log(`Skipped ${JSON.stringify(label)}: ${reason}`);
  const count = (outcome) => entries.filter((entry) => entry.outcome === outcome).length;
  console.log(
    `${count('added')} added, ${count('updated')} updated, ${count('unchanged')} unchanged, ${skipped.length} skipped.`,
  );
}

/** Its private files would come in under other permissions, and closing one of SQLite's would drop this process's locks. */
async function assertLacksDataDir(path, entries, dataDir) {
  const label = relative(await realpath(path), await realpath(dataDir)).replaceAll(sep, '/');
  if (label === '' || entries.some((entry) => entry.label === label && !entry.skipped))
    throw new CommandError(`${path} holds DATA_DIR. Import the folders beside it, one at a time.`);
}

export async function run(path, { owner: email, into }) {
  const entries = await walk(path).catch((error) => {
    throw new CommandError(`Cannot read the folder ${path} (${error.code}).`);
  });
  await withInstall(readConfig(), async (context) => {
    await assertLacksDataDir(path, entries, context.config.DATA_DIR);
    const owner = await userByEmail(context.db.read, email);
    const folderId = await context.db
      .write((trx) => folderAtPath(trx, owner, into))
      .catch((error) => {
        throw error instanceof Problem
          ? new CommandError(`Cannot create ${into} as ${email}: ${error.message}`)
          : error;
      });
    const bar = new cliProgress.SingleBar({ noTTYOutput: true, notTTYSchedule: 10_000 });
    const showProgress = (done, total) => (done === 0 ? bar.start(total, 0) : bar.update(done));
    await importDrive(context, owner, folderId, entries, showProgress).finally(() => bar.stop());
  });
  report(entries);
}
