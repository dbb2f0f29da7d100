import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { shiftDay } from '../../domain/calendar.js';
import { GOAL_STATUSES } from '../../domain/goals.js';
import { Person } from '../testing/person.js';
import { launchEwms } from '../testing/processes.js';
import { until } from '../testing/until.js';

const SECONDS_TO_START = 240;

async function signInsOf(output) {
  const [url] = /http:\S+/.exec(output);
  const [, password] = /password of each is: (.+)/.exec(output);
  const people = {};
  for (const [, role, email] of output.matchAll(/^ +(\w+) +(\S+@example\.com)/gm)) {
    const { accessToken } = await new Person(url).post('/auth/signin', { email, password });
    people[role] = new Person(url, { token: accessToken });
  }
  return people;
}

test('ewms demo', async (t) => {
  const sandbox = await mkdtemp(join(tmpdir(), 'ewms-test-'));
  const realSettings = { DATA_DIR: join(sandbox, 'real'), DATABASE_URL: 'not an address', HOST: 'not a host' };
  const demo = launchEwms('demo', { ...realSettings, PORT: '0', TMPDIR: sandbox });
  t.after(async () => {
    await demo.stop();
    await rm(sandbox, { recursive: true, force: true });
  });
  await until('the demo', () => demo.output.includes('Ctrl+C') || !demo.isRunning(), SECONDS_TO_START);
  assert.match(demo.output, /running at http:\/\/127\.0\.0\.1:/);
  const people = await signInsOf(demo.output);
  const { Administrator: admin, Member: member, Librarian: librarian } = people;

  await t.test('prints a working sign-in for each role', () => {
    assert.deepEqual(Object.keys(people).sort(), ['Administrator', 'Librarian', 'Manager', 'Member']);
  });

  await t.test('has documents of every type, found by their text and only by those who may read them', async () => {
    await until(
      'the text',
      async () => (await admin.get('/extraction/pending', { status: 'pending' })).items.length === 0,
    );
    const { total, facets } = await admin.get('/search', { facets: true });
    assert.ok(total >= 60, `${total} documents`);
    assert.equal(facets.type.filter(({ value }) => value).length, 6);

    const titles = async (person, q) =>
      (await person.get('/search', { q, asTyped: true })).items.map((hit) => hit.title);
    assert.deepEqual(await titles(member, 'herringbone'), ['Delivery note DN-5531']);
    assert.deepEqual(await titles(admin, 'apprentice'), ['Salary bands']);
    assert.deepEqual(await titles(member, 'apprentice'), []);
  });

  await t.test('has a year of work, with a bottleneck and each kind of flattering edit', async () => {
    const to = new Date().toISOString().slice(0, 10);
    const report = await admin.get('/reports', { scope: 'workspace', from: shiftDay(to, -364), to });
    assert.ok(report.series.slice(1, -1).every(({ completed, borrowed }) => completed > 20 && borrowed > 0));
    assert.ok(report.byStep.find(({ name }) => name === 'Legal review').bottleneck);
    assert.ok(Object.values(report.edits).every((count) => count > 0));
  });

  await t.test('has goals in every status, a queue of loans and meetings', async () => {
    const goals = [...(await admin.all('/goals')), ...(await admin.all('/goals', { when: 'past' }))];
    assert.deepEqual(new Set(goals.map((goal) => goal.status)), new Set(GOAL_STATUSES));
    assert.equal((await librarian.all('/loans')).filter((loan) => loan.status === 'requested').length, 3);
    assert.ok((await member.all('/meetings')).length > 0);
  });

  await t.test('never touches DATA_DIR, and leaves nothing behind', async () => {
    assert.equal(await demo.stop('SIGINT'), 0);
    assert.deepEqual(await readdir(sandbox), []);
  });
});
