import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { withContext } from '../context.js';
import { scratchFolder } from '../testing/install.js';
import { openOffice } from '../testing/office.js';
import { sqliteFile } from './sqlite-file.js';

const ON_SQLITE = { postgresUrl: '' };

test('each commit is synced through to the disk, in a database that is opened again too', async (t) => {
  const { env } = await openOffice(t, ON_SQLITE);
  const settings = sql`select * from pragma_synchronous, pragma_fullfsync, pragma_journal_mode, pragma_foreign_keys`;
  const { rows } = await withContext(readConfig(env), ({ db }) => db.write((trx) => settings.execute(trx)));
  const FULL = 2;
  assert.deepEqual(rows, [{ synchronous: FULL, fullfsync: 1, journal_mode: 'wal', foreign_keys: 1 }]);
});

test("a write waits for another process's lock, and reads are answered meanwhile", async (t) => {
  const { admin, env } = await openOffice(t, ON_SQLITE);
  const rival = new Database(sqliteFile(env.DATA_DIR)).exec('begin immediate');
  const created = admin.folder('Patient');
  await sleep(100);
  assert.deepEqual(await admin.all('/folders'), []);
  rival.exec('commit').close();
  assert.equal((await created).name, 'Patient');
});

for (const mode of ['delete', 'wal']) {
  test(`a first start waits for another process that is setting the database up (${mode})`, async (t) => {
    const DATA_DIR = await scratchFolder(t);
    const rival = new Database(sqliteFile(DATA_DIR)).exec(`pragma journal_mode = ${mode}; begin immediate`);
    const workspaces = ({ db }) => db.read.selectFrom('workspaces').selectAll().execute();
    const [rows] = await Promise.all([
      withContext(readConfig({ DATA_DIR }), workspaces),
      sleep(1000).then(() => rival.exec('commit').close()),
    ]);
    assert.deepEqual(rows, []);
  });
}

test('the log gives back the room that a large transaction took', async (t) => {
  const DATA_DIR = await scratchFolder(t);
  const LARGE = 80 * 2 ** 20;
  await withContext(readConfig({ DATA_DIR }), async ({ db }) => {
    await db.write((trx) => sql`create table "large" as select zeroblob(${sql.lit(LARGE)})`.execute(trx));
    await db.write((trx) => sql`create table "small" as select 1`.execute(trx));
    assert.ok((await stat(`${sqliteFile(DATA_DIR)}-wal`)).size < LARGE);
  });
});
