import assert from 'node:assert/strict';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sqliteFile } from '../database/sqlite-file.js';
import { filesBelow, openInstall, scratchFolder } from '../testing/install.js';
import { openOffice } from '../testing/office.js';
import { signUp } from '../testing/people.js';
import { ewms } from '../testing/processes.js';

const ON_SQLITE = { postgresUrl: '' };

test('a backup taken during uploads restores everything acknowledged before it', async (t) => {
  const { admin, env } = await openOffice(t, ON_SQLITE);
  const before = await admin.upload('Lease.txt', 'The lease of the warehouse');
  const backup = join(await scratchFolder(t), 'backup');
  let result;
  const backingUp = ewms(['backup', backup], env).then((finished) => (result = finished));
  for (let n = 0; !result; n++) await admin.submit(`Note ${n}.txt`, `note ${n}`);
  await backingUp;
  assert.equal(result.exitCode, 0, result.stderr);

  const restored = await openInstall(t, ON_SQLITE);
  const entries = await readdir(backup);
  assert.equal((await ewms(['restore', backup], restored.env)).exitCode, 0);
  assert.deepEqual(await readdir(backup), entries, 'a restore writes nothing in the backup');
  assert.match((await ewms(['check'], restored.env)).stdout, /All is well/);
  const again = admin.at(await restored.serve());
  assert.equal((await again.get('/search', { q: 'warehouse' })).items[0].id, before.id);
  assert.equal(
    String((await again.send('GET', `/documents/${before.id}/files/1`)).bytes),
    'The lease of the warehouse',
  );

  for (const args of [
    ['restore', backup],
    ['backup', backup],
  ])
    assert.match((await ewms(args, env)).stderr, /is not empty/);
});

test('a backup of a locked database fails and says so, and works in the same folder once the lock is gone', async (t) => {
  const install = await openInstall(t, ON_SQLITE);
  await (await install.serve()).stop();
  const rival = new Database(sqliteFile(install.env.DATA_DIR)).exec('pragma locking_mode = exclusive; begin exclusive');
  const backup = await scratchFolder(t);
  const { exitCode, stderr } = await ewms(['backup', backup], install.env);
  assert.deepEqual([exitCode, await readdir(backup)], [1, []]);
  assert.match(stderr, /^ewms: Cannot copy the database: .*locked\n$/);
  rival.close();
  assert.equal((await ewms(['backup', backup], install.env)).exitCode, 0);
});

test('check names a damaged, a missing and a stray file and a gap in the index, and a backup saves the rest', async (t) => {
  const { admin, env, context } = await openOffice(t, ON_SQLITE);
  for (const word of ['one', 'two', 'three']) await admin.upload(`${word}.txt`, word);
  const [damaged, missing] = await filesBelow(env.DATA_DIR, 'files');
  await writeFile(damaged, 'rot');
  await rm(missing);
  await writeFile(join(dirname(missing), 'stray'), 'stray');
  await context.db.write((trx) =>
    trx.updateTable('documents').set({ title: 'Changed' }).where('title', '=', 'one').execute(),
  );

  const { exitCode, stderr } = await ewms(['check'], env);
  assert.equal(exitCode, 1);
  for (const fault of [/is damaged/, /is missing/, /belongs to no document/, /earlier title/])
    assert.match(stderr, fault);

  const backup = await scratchFolder(t);
  assert.equal((await ewms(['backup', backup], env)).exitCode, 1);
  assert.equal((await filesBelow(backup, 'files')).length, 1);
});

async function damageTable(dataDir, table) {
  const file = sqliteFile(dataDir);
  const database = new Database(file);
  const page = database.prepare('select pgoffset, pgsize from dbstat where name = ?').get(table);
  database.close();
  await writeFile(file, (await readFile(file)).fill('rot', page.pgoffset, page.pgoffset + page.pgsize));
}

test('neither check nor backup passes a damaged database, and a backup saves the files that it can list', async (t) => {
  const install = await openInstall(t, ON_SQLITE);
  const server = await install.serve();
  await (await signUp(server.url)).upload('Lease.txt', 'lease');
  await server.stop();
  for (const [table, savedCount] of Object.entries({ tasks: 2, documentVersions: 0 })) {
    await damageTable(install.env.DATA_DIR, table);
    const backup = await scratchFolder(t);
    for (const args of [['check'], ['backup', backup]]) {
      const { exitCode, stderr } = await ewms(args, install.env);
      assert.equal(exitCode, 1);
      assert.match(stderr, /^ewms: [^]*The database is damaged/);
    }
    assert.equal((await filesBelow(backup)).length, savedCount);
  }
});
