import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTeamOffice, setStatus } from '../testing/team.js';

const MARCH = { periodStart: '2027-03-01', periodEnd: '2027-03-31' };
const APRIL = { periodStart: '2027-04-01', periodEnd: '2027-04-30' };
const goalOn = (scopeType, { id }, more) => ({
  scopeType,
  scopeId: id,
  metric: 'tasks_done',
  target: 10,
  ...MARCH,
  ...more,
});
const idsOf = (goals) => goals.map((goal) => goal.id);

test('goals are set by those who manage goals and see the report, but not on themselves, and are seen by their subjects', async (t) => {
  const { admin, lead, ann, bob, outsider, group, project, addWorkspace } = await openTeamOffice(t);
  assert.equal(await ann.status('POST', '/goals', goalOn('user', ann)), 403);
  assert.equal(await lead.status('POST', '/goals', goalOn('user', lead)), 403);
  assert.equal(await lead.status('POST', '/goals', goalOn('user', outsider)), 403);
  assert.equal(await admin.status('POST', '/goals', goalOn('user', admin)), 201);
  assert.equal(await lead.refusal('POST', '/goals', goalOn('user', group)), 'unknown_reference');
  const stranger = await addWorkspace('Stranger');
  assert.equal(await stranger.refusal('POST', '/goals', goalOn('user', ann)), 'unknown_reference');

  const goals = [];
  for (const subject of [
    ['user', ann],
    ['group', group],
    ['project', project],
  ])
    goals.push(await lead.post('/goals', goalOn(...subject)));
  for (const [person, seen] of [
    [lead, goals],
    [ann, goals],
    [bob, goals.slice(1)],
    [outsider, []],
    [stranger, []],
  ]) {
    assert.deepEqual(idsOf(await person.all('/goals')).sort(), idsOf(seen).sort(), person.displayName);
    for (const goal of goals)
      assert.equal(await person.status('GET', `/goals/${goal.id}`), seen.includes(goal) ? 200 : 404);
  }
  assert.deepEqual(idsOf(await lead.all('/goals', { mine: true })).sort(), idsOf(goals.slice(1)).sort());
  assert.deepEqual((await bob.get(`/goals/${goals[1].id}`)).can, {
    edit: false,
    delete: false,
    copy: false,
    viewReport: false,
  });
  assert.equal(await ann.status('PATCH', `/goals/${goals[0].id}`, { target: 1 }), 403);
  assert.equal(await ann.status('DELETE', `/goals/${goals[0].id}`), 403);
  await lead.delete(`/goals/${goals[0].id}`);
  assert.equal(await lead.status('GET', `/goals/${goals[0].id}`), 404);
});

test('terms are checked, and are fixed once the period is over', async (t) => {
  const { lead, ann, setTime } = await openTeamOffice(t);
  const refusal = (more) => lead.refusal('POST', '/goals', goalOn('user', ann, more));
  assert.equal(await refusal({ metric: 'on_time_rate', target: 90 }), 'rate_above_one');
  assert.equal(await refusal({ target: 0 }), 'invalid');
  assert.equal(await refusal({ periodEnd: '2027-02-28' }), 'period_reversed');
  assert.equal(await refusal({ periodEnd: '2037-02-28' }), 'period_too_long');

  const path = `/goals/${(await lead.post('/goals', goalOn('user', ann))).id}`;
  assert.equal(await lead.refusal('PATCH', path, { metric: 'on_time_rate' }), 'rate_above_one');
  assert.equal((await lead.patch(path, { target: 12 })).target, 12);
  assert.equal(await lead.refusal('PATCH', path, { target: 14, expected: { target: 10 } }), 'edit_conflict');
  setTime('2027-04-01T00:00Z');
  assert.equal(await lead.refusal('PATCH', path, { target: 1 }), 'goal_over');
  assert.equal(await lead.refusal('PATCH', path, { periodEnd: '2027-04-30' }), 'goal_over');
});

test('a goal shows its pace and what earlier periods achieved, and the overview puts those at risk first', async (t) => {
  const { lead, ann, bob, group, assign, setTime } = await openTeamOffice(t);
  for (const day of ['03-05', '04-02', '04-02', '04-04']) {
    setTime(`2027-${day}T09:00Z`);
    await setStatus(ann, await assign(ann), 'done');
  }
  setTime('2027-04-10T09:00Z');
  const met = await lead.post('/goals', goalOn('group', group, { ...APRIL, target: 3 }));
  const empty = await lead.post('/goals', goalOn('user', bob, APRIL));
  const behind = await lead.post('/goals', goalOn('user', ann, { ...APRIL, target: 30 }));
  const past = await lead.post('/goals', goalOn('user', ann));
  assert.deepEqual([behind.expected, behind.forecast, behind.needed, behind.daysLeft], [9, 9, 27, 21]);
  assert.deepEqual(
    behind.pace.slice(0, 11).map(({ actual }) => actual),
    [0, 2, 2, 3, 3, 3, 3, 3, 3, 3, null],
  );
  assert.deepEqual(behind.pace.at(-1), { day: '2027-04-30', actual: null, expected: 30 });

  assert.deepEqual(idsOf(await lead.all('/goals', { limit: 1 })), idsOf([behind, empty, met]));
  assert.deepEqual((await lead.get('/goals', { limit: 1 })).statusCounts, {
    at_risk: 1,
    on_track: 0,
    no_data: 1,
    met: 1,
    missed: 0,
    not_started: 0,
  });
  assert.deepEqual(idsOf(await lead.all('/goals', { when: 'past' })), [past.id]);
  const history = await lead.get('/goals/history', goalOn('user', ann, APRIL));
  assert.deepEqual(
    history.items.map(({ from, actual }) => [from, actual]),
    [
      ['2027-01-01', null],
      ['2027-02-01', null],
      ['2027-03-01', 1],
    ],
  );
  assert.equal(await bob.status('GET', `/goals/history?${new URLSearchParams(goalOn('user', ann))}`), 403);

  const yearly = await lead.post(
    '/goals',
    goalOn('user', ann, { periodStart: '2027-01-01', periodEnd: '2027-12-31', target: 365 }),
  );
  assert.deepEqual(
    yearly.pace.findLast(({ actual }) => actual !== null),
    { day: '2027-04-10', actual: 4, expected: 100 },
  );
});

test('one goal is set for every member, goals are copied into the next period, and a repeat adds nothing', async (t) => {
  const { lead, group } = await openTeamOffice(t);
  const forMembers = () =>
    lead.post('/goals/for-members', { groupId: group.id, metric: 'on_time_rate', target: 0.9, ...MARCH });
  assert.deepEqual(await forMembers(), { created: 2, skipped: 1 });
  assert.deepEqual(await forMembers(), { created: 0, skipped: 3 });

  const goalIds = idsOf(await lead.all('/goals'));
  assert.deepEqual(await lead.post('/goals/copy', { goalIds }), { created: 2, skipped: 0 });
  assert.deepEqual(await lead.post('/goals/copy', { goalIds }), { created: 0, skipped: 2 });
  const copies = (await lead.all('/goals', { when: 'upcoming' })).map((goal) => [
    goal.scopeName,
    goal.target,
    goal.periodStart,
    goal.periodEnd,
  ]);
  assert.deepEqual(
    copies.sort(),
    ['Ann', 'Bob'].map((name) => [name, 0.9, '2027-04-01', '2027-04-30']),
  );
});

test('a finished goal cannot be deleted to set it again, except by an Administrator', async (t) => {
  const { admin, lead, ann, setTime } = await openTeamOffice(t);
  const path = `/goals/${(await lead.post('/goals', goalOn('user', ann))).id}`;
  const isOffered = async (person) => (await person.get(path)).can.delete;
  setTime('2027-03-31T23:59Z');
  assert.equal(await isOffered(lead), true);
  setTime('2027-04-01T00:00Z');
  assert.deepEqual([await isOffered(lead), await lead.refusal('DELETE', path)], [false, 'goal_over']);
  assert.deepEqual([await isOffered(admin), await admin.status('DELETE', path)], [true, 204]);
});
