import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, describe, test } from 'node:test';
import { unzipSync } from 'fflate';
import { listRoutes, requestsTo } from '../testing/generated-requests.js';
import { openOffice } from '../testing/office.js';
import { serve } from '../testing/processes.js';
import { seededRuns } from '../testing/property-runs.js';
import { DOCUMENT_MARKER, WORK_MARKER, fillSecretively } from '../testing/secretive-office.js';

const MARKERS = new RegExp(`${DOCUMENT_MARKER}|${WORK_MARKER}`, 'i');
const PUBLIC_PATHS = [
  '/health',
  '/workspaces',
  '/auth/signin',
  '/auth/refresh',
  '/auth/signout',
  '/auth/reset-password',
  '/invites/preview',
  '/invites/accept',
];

/** All that a reply says, inside an exported workbook or (where pdftotext is installed) a PDF too. */
function textOf({ headers, bytes }) {
  const type = headers.get('content-type') ?? '';
  let content = bytes;
  if (type.includes('spreadsheetml')) content = Buffer.concat(Object.values(unzipSync(bytes)));
  if (type.includes('pdf')) content = spawnSync('pdftotext', ['-', '-'], { input: bytes }).stdout ?? bytes;
  return `${[...headers.values()]} ${content}`;
}

describe('every route, with the ids of private records', () => {
  let office, world, logged, routes;
  before(async () => {
    office = await openOffice();
    world = await fillSecretively(office);
    logged = await serve({ ...office.env, LOG_LEVEL: 'debug' });
    routes = await listRoutes(logged.url);
  });
  after(async () => {
    await logged?.stop();
    await office.close();
  });

  async function* sweep(person, runs, isSwept = () => true) {
    const { seed, numRuns } = seededRuns(11, runs);
    for (const [index, route] of routes.filter((some) => !some.isPublic && isSwept(some)).entries()) {
      for (const request of requestsTo(route, { count: numRuns, seed: seed + index, valuesFor: world.valuesFor })) {
        const reply = await person.at(logged).send(...request);
        yield {
          ...reply,
          text: textOf(reply),
          what: `${person.displayName}: ${request[0]} ${request[1]} ${JSON.stringify(request[2])}`,
        };
      }
    }
  }

  const readAll = (person, paths) => Promise.all(paths.map((path) => person.get(path)));
  async function protectedState() {
    // A Librarian rightly closes loans of a document that they cannot read. Anyone changes their own name, and may
    // invite a colleague to a meeting that clashes with a private one.
    const omitted = (key, value) =>
      ['loanStatus', 'displayName', 'leadName', 'conflicts'].includes(key) ? undefined : value;
    const { target, periodStart, periodEnd } = await world.insider.get(`/goals/${world.goal.id}`);
    const users = (await office.admin.all('/users')).toSorted((a, b) => a.id.localeCompare(b.id));
    const records = [
      await readAll(world.insider, [...world.privatePaths, ...world.insiderPaths]),
      await readAll(office.admin, ['/roles', '/groups', '/invites', '/workspace', '/synonyms']),
    ];
    return JSON.parse(JSON.stringify([records, users, target, periodStart, periodEnd], omitted));
  }

  test('only the ways in are public', () => {
    assert.deepEqual(
      routes
        .filter((route) => route.isPublic)
        .map((route) => route.path)
        .sort(),
      PUBLIC_PATHS.toSorted(),
    );
  });

  test('the sweep does find the markers, as someone who may see them', async () => {
    const seenIn = new Set();
    for await (const { text, what } of sweep(world.insider, 8, (route) => route.method === 'GET')) {
      if (MARKERS.test(text)) seenIn.add(/GET \/(\w+)/.exec(what)[1]);
    }
    for (const area of ['documents', 'folders', 'search', 'tasks', 'meetings', 'bin'])
      assert.ok(seenIn.has(area), area);
  });

  test('nobody, and a deactivated Administrator, get 401', async () => {
    const leaver = await office.addPerson('leaver', 'administrator');
    await office.admin.patch(`/users/${leaver.id}`, { active: false });
    for (const person of [office.nobody, leaver]) {
      for await (const { status, what } of sweep(person, 1)) assert.equal(status, 401, what);
    }
  });

  test("another workspace's Administrator finds and changes nothing", async () => {
    const stranger = await office.addWorkspace('stranger');
    const before = await protectedState();
    for await (const { status, text, what } of sweep(stranger, 5)) {
      assert.ok(status < 500, what);
      assert.doesNotMatch(text, new RegExp(`${MARKERS.source}|insider|confidant|Staff|Board`), what);
    }
    assert.deepEqual(await protectedState(), before);
  });

  test('no role sees, changes or gains a way into what is private', async () => {
    const before = await protectedState();
    const root = await office.admin.get(`/folders/${office.admin.rootFolderId}`);
    for (const person of world.outsiders) {
      for await (const { status, text, what } of sweep(person, 6)) {
        assert.ok(status < 500, what);
        assert.doesNotMatch(text, MARKERS, what);
      }
    }
    for (const person of world.outsiders) {
      for (const path of world.privatePaths)
        assert.equal(await person.status('GET', path), 404, `${person.displayName}: ${path}`);
    }
    // The auditor's docs.manage covers the root, which they can read, so its ACL was theirs to change.
    await office.admin.patch(`/folders/${root.id}`, { acl: root.acl });
    assert.deepEqual(await protectedState(), before);
  });

  test('the log holds no marker, search word or token', () => {
    assert.match(logged.output, /listening/);
    assert.doesNotMatch(logged.output, new RegExp(`${MARKERS.source}|zanzib|token-`));
  });
});
