import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { openOffice } from '../testing/office.js';
import { ewms } from '../testing/processes.js';
import { openTeamOffice, setStatus } from '../testing/team.js';
import { loadMigrations, migrate } from './migrate.js';

const upgrade = async ({ db, config }, up) =>
  migrate(db, { ...(await loadMigrations(db.dialect)), '9999-future': { up } }, config.DATA_DIR);

const renameWorkspace = (db) => db.updateTable('workspaces').set({ name: 'Migrated' }).execute();

test('SQLite is copied before a migration, and the earlier release then refuses the database', async (t) => {
  const { context, env } = await openOffice(t, { postgresUrl: '' });
  await upgrade(context, renameWorkspace);
  const copy = new Database(join(env.DATA_DIR, 'before-upgrade/9999-future.sqlite'));
  assert.equal(copy.prepare('select name from workspaces').pluck().get(), 'Test office');
  copy.close();
  const { exitCode, stderr } = await ewms(['serve'], env);
  assert.deepEqual([exitCode, /newer release/.test(stderr)], [1, true]);
});

test('a migration that fails halfway changes nothing', async (t) => {
  const { context, admin } = await openOffice(t);
  async function up(db) {
    await renameWorkspace(db);
    await sql`select * from "missing"`.execute(db);
  }
  await assert.rejects(upgrade(context, up), /missing/);
  assert.equal((await admin.get('/workspace')).name, 'Test office');
});

test('facts in which a cancelled done task counted as reopened become those that are made today', async (t) => {
  const { admin, ann, assign, context, setTime } = await openTeamOffice(t);
  const { db } = context;
  const task = await assign(ann);
  for (const [day, status] of ['done', 'todo', 'done', 'cancelled'].entries()) {
    setTime(`2027-03-0${day + 2}T09:00Z`);
    await setStatus(admin, task, status);
  }
  const facts = () => db.read.selectFrom('taskFacts').selectAll().orderBy('scope').execute();
  const today = await facts();
  const fact = Buffer.from(today[0].fact);
  const [EDIT_BYTES, REOPENED] = [9, 2];
  fact[fact.length - EDIT_BYTES] = REOPENED;
  await db.write((trx) => trx.updateTable('taskFacts').set({ fact }).execute());
  assert.notDeepEqual(await facts(), today);

  await db.write((await loadMigrations(db.dialect))['0012-cancelled-done'].up);
  assert.deepEqual(await facts(), today);
});
