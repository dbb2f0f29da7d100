import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessGoal } from './goals.js';

const APRIL = { periodStart: '2027-04-01', periodEnd: '2027-04-30' };
const tasks = (completed, onTime = completed, overdue = 0, assigned = 1) => ({
  assigned,
  completed,
  onTime,
  overdue,
  onTimeRate: completed ? onTime / completed : null,
});
const count = (target, counts, today) => assessGoal({ ...APRIL, metric: 'tasks_done', target }, counts, today);
const rate = (target, counts, today) => assessGoal({ ...APRIL, metric: 'on_time_rate', target }, counts, today);

test('a count is held to the share of whole days that are over, rounded down', () => {
  assert.equal(count(20, tasks(0), '2027-03-31').status, 'not_started');
  assert.equal(count(20, tasks(0), '2027-04-02').status, 'on_track');
  assert.equal(count(20, tasks(6), '2027-04-11').status, 'on_track');
  assert.equal(count(20, tasks(5), '2027-04-11').status, 'at_risk');
  assert.equal(count(20, tasks(20), '2027-04-11').status, 'met');
  assert.equal(count(20, tasks(19), '2027-04-30').status, 'on_track');
  assert.equal(count(20, tasks(19), '2027-05-01').status, 'missed');
});

test('a rate counts overdue tasks as late while it runs, and is met only once it is over', () => {
  assert.equal(rate(0.75, tasks(0), '2027-04-11').status, 'on_track');
  assert.equal(rate(0.75, tasks(3, 3, 1), '2027-04-11').status, 'on_track');
  assert.equal(rate(0.75, tasks(3, 3, 2), '2027-04-11').status, 'at_risk');
  assert.equal(rate(0.75, tasks(0, 0, 1), '2027-04-11').status, 'at_risk');
  assert.equal(rate(0.75, tasks(4, 3, 9), '2027-05-01').status, 'met');
  assert.equal(rate(0.75, tasks(0), '2027-05-01').status, 'missed');
});

test('an empty period has no progress, where a period with work but no result has none of it', () => {
  const { status, progress } = count(5, tasks(0, 0, 0, 0), '2027-05-01');
  assert.deepEqual([status, progress], ['no_data', null]);
  assert.equal(count(5, tasks(0), '2027-05-01').progress, 0);
  assert.equal(count(2, tasks(5), '2027-05-01').progress, 2.5);
});

test('a forecast needs three records and a fifth of the period', () => {
  const { forecast, needed, daysLeft } = count(20, tasks(5), '2027-04-10');
  assert.deepEqual([forecast, needed, daysLeft], [15, 15, 21]);
  assert.equal(count(20, tasks(2), '2027-04-20').forecast, null);
  assert.equal(count(20, tasks(9), '2027-04-06').forecast, null);
  assert.equal(rate(0.9, tasks(4, 3, 1), '2027-04-20').forecast, 0.6);
});

test('what a rate needs is the fewest more on time that put it on track', () => {
  const small = fc.nat(60);
  const property = fc.property(
    fc.integer({ min: 1, max: 99 }),
    small,
    small,
    small,
    (percent, onTime, late, overdue) => {
      const after = (more) => rate(percent / 100, tasks(onTime + late + more, onTime + more, overdue), '2027-04-11');
      const { needed } = after(0);
      assert.equal(after(needed).status, 'on_track');
      if (needed > 0) assert.equal(after(needed - 1).status, 'at_risk');
    },
  );
  fc.assert(property, { seed: 5, numRuns: 2000 });
  assert.equal(rate(1, tasks(4, 3), '2027-04-11').needed, null);
});
