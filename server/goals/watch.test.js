import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTeamOffice, setStatus } from '../testing/team.js';
import { goalWatch } from './watch.js';

async function openWatch(t) {
  const office = await openTeamOffice(t);
  const setGoal = (scopeType, { id }, more) =>
    office.admin.post('/goals', {
      scopeType,
      scopeId: id,
      metric: 'tasks_done',
      periodStart: '2027-03-01',
      periodEnd: '2027-03-20',
      ...more,
    });
  // Two runs at once stand for two servers.
  async function newsFor(...people) {
    await Promise.all([goalWatch.run(office.context), goalWatch.run(office.context)]);
    const lists = await Promise.all(people.map((person) => person.all('/notifications')));
    return lists.map((list) =>
      list.filter(({ kind }) => kind.startsWith('goal_')).map(({ kind, subject }) => `${kind} ${subject.title}`),
    );
  }
  return { ...office, setGoal, newsFor };
}

test('its setter and its subject are told once that a goal is at risk, after a quarter of its period, and once that it is met', async (t) => {
  const { admin, ann, bob, assign, setTime, setGoal, newsFor } = await openWatch(t);
  const goal = await setGoal('user', ann, { target: 5 });
  const tasks = await Promise.all(Array.from({ length: 5 }, () => assign(ann)));
  setTime('2027-03-05T23:59Z');
  assert.equal((await ann.get('/goals')).items[0].status, 'at_risk');
  assert.deepEqual(await newsFor(admin, ann), [[], []]);
  setTime('2027-03-06T00:00Z');
  assert.deepEqual(await newsFor(admin, ann, bob), [['goal_at_risk Ann'], ['goal_at_risk Ann'], []]);

  setTime('2027-03-07T09:00Z');
  for (const task of tasks) await setStatus(ann, task, 'done');
  assert.deepEqual(await newsFor(ann), [['goal_met Ann', 'goal_at_risk Ann']]);
  for (const status of ['todo', 'done']) {
    await setStatus(ann, tasks[0], status);
    assert.deepEqual(await newsFor(admin), [['goal_met Ann', 'goal_at_risk Ann']]);
  }

  setTime('2027-03-08T09:00Z');
  await admin.patch(`/goals/${goal.id}`, { target: 50 });
  assert.deepEqual(await newsFor(ann), [['goal_at_risk Ann', 'goal_met Ann', 'goal_at_risk Ann']]);
});

test('a group hears that its rate was met when the period ends, and nobody hears of a goal set for the past', async (t) => {
  const { lead, ann, bob, outsider, group, assign, setTime, setGoal, newsFor } = await openWatch(t);
  await setGoal('group', group, { metric: 'on_time_rate', target: 0.9 });
  await setStatus(ann, await assign(ann), 'done');
  assert.deepEqual(await newsFor(bob), [[]]);
  setTime('2027-03-25T09:00Z');
  await setGoal('user', ann, { target: 1 });
  assert.deepEqual(await newsFor(lead, ann, bob, outsider), [
    ['goal_met Buyers'],
    ['goal_met Buyers'],
    ['goal_met Buyers'],
    [],
  ]);
});
