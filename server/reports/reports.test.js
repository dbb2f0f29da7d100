import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACT_TABLES } from '../facts/rebuild.js';
import { grant } from '../testing/person.js';
import { ewms } from '../testing/processes.js';
import { openTeamOffice, principalOf, setStatus } from '../testing/team.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const queryOf = (scope, record, more) => ({ scope, ...(record && { scopeId: record.id }), ...MARCH, ...more });
const pathOf = (path, query) => `${path}?${new URLSearchParams(query)}`;

test('each scope is seen by its own people, on every route, and the picker offers exactly those', async (t) => {
  const { admin, lead, ann, bob, outsider, group, project, addWorkspace } = await openTeamOffice(t);
  const scopes = {
    ann: ['user', ann],
    outsider: ['user', outsider],
    group: ['group', group],
    project: ['project', project],
    workspace: ['workspace'],
  };
  const routes = [
    ['/reports'],
    ['/reports/tasks', { figure: 'open' }],
    ['/reports/loans', { figure: 'overdue' }],
    ['/reports/export', { format: 'csv' }],
  ];
  const allowed = [
    [admin, Object.keys(scopes)],
    [lead, ['ann', 'group', 'project']],
    [ann, ['ann']],
    [bob, []],
  ];
  for (const [person, names] of allowed) {
    for (const [name, [scope, record]] of Object.entries(scopes)) {
      for (const [path, more] of routes) {
        const status = await person.status('GET', pathOf(path, queryOf(scope, record, more)));
        assert.equal(status, names.includes(name) ? 200 : 403, `${person.displayName}: ${path} of ${name}`);
      }
    }
  }
  const stranger = await addWorkspace('Stranger');
  for (const [scope, record] of [scopes.ann, scopes.group, scopes.project]) {
    assert.equal(await stranger.status('GET', pathOf('/reports', queryOf(scope, record))), 404);
  }

  assert.deepEqual(await ann.get('/reports/scopes'), { types: ['me'], goalTypes: [] });
  assert.deepEqual(await lead.get('/reports/scopes'), {
    types: ['me', 'user', 'group', 'project'],
    goalTypes: ['user', 'group', 'project'],
  });
  const offered = async (query) => (await lead.all('/reports/scopes/user', query)).map(({ name }) => name);
  assert.deepEqual(await offered({ limit: 1 }), ['Ann', 'Bob', 'Lead']);
  assert.deepEqual(await offered({ forGoal: true }), ['Ann', 'Bob']);
  assert.deepEqual(await offered({ q: 'BO' }), ['Bob']);
});

test('a record that the viewer may not open is counted, and listed without its title', async (t) => {
  const { admin, lead, ann, group, assign, addPerson } = await openTeamOffice(t);
  const colleague = await addPerson('Colleague', 'manager');
  await admin.patch(`/users/${colleague.id}`, { groupIds: [group.id] });
  const secret = await admin.post('/projects', { name: 'Board', groupId: null, managerIds: [admin.id] });
  await assign(ann, { projectId: secret.id, title: 'MARKER task' }, admin);
  const [binder, manual] = [
    await admin.document('MARKER binder', { lendable: true, acl: [grant('user', ann)] }),
    await admin.document('Manual', { lendable: true }),
  ];
  for (const { id: documentId } of [binder, manual]) {
    const loan = await ann.post('/loans', { documentId, startDate: MARCH.from, days: 3 });
    await admin.post(`/loans/${loan.id}/approve`);
  }

  const query = queryOf('group', group);
  const report = await colleague.get('/reports', query);
  assert.deepEqual(
    [report.tasks.assigned, report.loans.borrowed, report.mostBorrowed.map(({ title }) => title)],
    [1, 2, ['Manual']],
  );
  const titles = async (person, path, more) =>
    (await person.all(path, more)).map(({ title, canOpen }) => [title, canOpen]);
  assert.deepEqual(await titles(colleague, '/reports/tasks', { ...query, figure: 'assigned' }), [[null, false]]);
  assert.deepEqual(await titles(lead, '/reports/tasks', { ...query, figure: 'assigned' }), [['MARKER task', true]]);
  assert.deepEqual(await titles(lead, '/reports/loans', { ...query, figure: 'borrowed' }), [
    [null, false],
    [null, false],
  ]);
  assert.deepEqual(await titles(ann, '/reports/loans', queryOf('me', null, { figure: 'borrowed' })), [
    ['MARKER binder', true],
    ['Manual', true],
  ]);
  assert.equal(
    await lead.status('GET', pathOf('/reports/loans', { ...query, figure: 'borrowed', documentId: binder.id })),
    404,
  );
  const csv = String((await colleague.send('GET', pathOf('/reports/export', { ...query, format: 'csv' }))).bytes);
  assert.ok(csv.includes('Restricted task') && !csv.includes('MARKER'), csv);
});

test('steps show the time taken against the plan, and a late move of a due date is listed', async (t) => {
  const { lead, ann, project, assign, setTime } = await openTeamOffice(t);
  const steps = [
    ['Draft', 2],
    ['Review', 1],
  ].map(([name, durationDays]) => ({ name, durationDays, defaultAssignee: principalOf('user', ann) }));
  const process = await lead.post('/processes', { name: 'Contract', steps });
  const draft = await assign(ann, { processId: process.id, stepId: process.steps[0].id });
  setTime('2027-03-02T09:00Z');
  await setStatus(ann, draft, 'done');
  const [review] = await ann.all('/reports/tasks', queryOf('me', null, { figure: 'open' }));
  setTime('2027-03-06T09:00Z');
  await lead.patch(`/tasks/${review.id}`, { dueAt: '2027-03-07T09:00Z' });
  await setStatus(ann, review, 'done');

  const { byStep } = await lead.get('/reports', queryOf('project', project));
  assert.deepEqual(
    byStep.map(({ name, averageDays, plannedDays, bottleneck }) => [name, averageDays, plannedDays, bottleneck]),
    [
      ['Draft', 1, 2, false],
      ['Review', 4, 1, true],
    ],
  );
  const [moved] = await lead.all('/reports/tasks', queryOf('project', project, { figure: 'dueMoved' }));
  assert.deepEqual(moved.edits, [
    {
      at: '2027-03-06T09:00:00.000Z',
      byName: 'Lead',
      oldDueAt: '2027-03-03T09:00:00.000Z',
      newDueAt: '2027-03-07T09:00:00.000Z',
    },
  ]);
});

test('cancelling a done task takes it out of the rate, so it is listed, though not as reopened', async (t) => {
  const { admin, ann, assign } = await openTeamOffice(t);
  for (const status of ['cancelled', 'in_progress']) {
    const task = await assign(ann);
    await setStatus(ann, task, 'done');
    await setStatus(admin, task, status);
  }
  const { edits } = await admin.get('/reports', queryOf('workspace'));
  assert.deepEqual(edits, { dueMoved: 0, cancelledOverdue: 0, reopened: 1, cancelledDone: 1 });
});

test('facts that `ewms reindex` makes again from nothing give the same report', async (t) => {
  const { admin, ann, group, assign, context, env } = await openTeamOffice(t);
  await setStatus(ann, await assign(group), 'done');
  await assign(ann);
  const before = await admin.get('/reports', queryOf('workspace'));
  for (const table of FACT_TABLES) await context.db.write((trx) => trx.deleteFrom(table).execute());
  assert.equal((await admin.get('/reports', queryOf('workspace'))).tasks.assigned, 0);
  assert.equal((await ewms(['reindex'], env)).exitCode, 0);
  assert.deepEqual(await admin.get('/reports', queryOf('workspace')), before);
});

test("a workspace's report shows at once a change to a task of long ago", async (t) => {
  const { admin, ann, assign, setTime } = await openTeamOffice(t);
  const task = await assign(ann);
  await setStatus(ann, task, 'done');
  setTime('2027-09-01T00:00Z');
  const completed = async () => (await admin.get('/reports', queryOf('workspace'))).tasks.completed;
  assert.equal(await completed(), 1);
  await setStatus(admin, task, 'todo');
  assert.equal(await completed(), 0);
});

test('a bad query is refused with its cause, and the edges of the calendar are not', async (t) => {
  const { ann } = await openTeamOffice(t, { timeZone: 'Africa/Monrovia' });
  const refusal = (more, path = '/reports') => ann.refusal('GET', pathOf(path, queryOf('me', null, more)));
  assert.equal(await refusal({ scope: 'group' }), 'scope_id_missing');
  assert.equal(await refusal({ to: '2027-02-28' }), 'period_reversed');
  assert.equal(await refusal({ to: '2027-04-31' }), 'invalid');
  assert.equal(await refusal({ from: '2020-01-01', interval: 'day' }), 'too_many_intervals');
  assert.equal(await refusal({ from: '1970-01-01', to: '2999-12-31' }), 'too_many_intervals');
  assert.equal(await refusal({ figure: 'open', cursor: 'WzEsIngiXQ' }, '/reports/tasks'), 'bad_cursor');
  assert.equal(await refusal({ from: '1970-01-01', to: '2050-12-31' }), undefined);
  assert.equal(await refusal({ from: '2999-12-31', to: '2999-12-31' }), undefined);
});
