import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from './calendar.js';
import {
  INTERVALS,
  PERIOD_PRESETS,
  countIntervals,
  intervalsOf,
  likePeriodsBefore,
  presetOf,
  previousPeriod,
  stepPeriod,
} from './periods.js';

const period = (from, to) => ({ from, to });
const anyDay = fc.nat(4000).map((days) => shiftDay('2020-01-01', days));
const anyPeriod = fc.oneof(
  fc.tuple(anyDay, fc.nat(500)).map(([from, days]) => period(from, shiftDay(from, days))),
  fc.tuple(anyDay, fc.constantFrom(...Object.values(PERIOD_PRESETS))).map(([today, preset]) => preset(today)),
);
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 5 });

test('presets are the calendar periods around today, with weeks from Monday', () => {
  const expected = {
    this_week: period('2026-12-28', '2027-01-03'),
    last_week: period('2026-12-21', '2026-12-27'),
    last_month: period('2026-12-01', '2026-12-31'),
    this_quarter: period('2027-01-01', '2027-03-31'),
    last_quarter: period('2026-10-01', '2026-12-31'),
    last_year: period('2026-01-01', '2026-12-31'),
    last_30_days: period('2026-12-05', '2027-01-03'),
  };
  for (const [name, days] of Object.entries(expected)) assert.equal(presetOf(days, '2027-01-03'), name);
});

test('the previous period is as many whole months before, or else as many days', () => {
  assert.deepEqual(previousPeriod(period('2028-03-01', '2028-03-31')), period('2028-02-01', '2028-02-29'));
  assert.deepEqual(previousPeriod(period('2027-02-01', '2027-03-31')), period('2026-12-01', '2027-01-31'));
  assert.deepEqual(previousPeriod(period('2027-03-01', '2027-03-30')), period('2027-01-30', '2027-02-28'));
});

test('like periods follow one another with no gap', () =>
  check(anyPeriod, (days) => {
    assert.equal(shiftDay(previousPeriod(days).to, 1), days.from);
    assert.equal(stepPeriod(days, 1).from, shiftDay(days.to, 1));
  }));

test('intervals cover a period exactly, and are as many as counted', () =>
  check(anyPeriod, fc.constantFrom(...INTERVALS), (days, interval) => {
    const parts = intervalsOf(days, interval);
    assert.equal(parts.length, countIntervals(days, interval));
    assert.deepEqual(
      [...parts.map(({ from }) => from), shiftDay(days.to, 1)],
      [days.from, ...parts.map(({ to }) => shiftDay(to, 1))],
    );
  }));

test('the evidence for a goal is the last like periods that are over', () => {
  const starts = (days, today) => likePeriodsBefore(days, today, 3).map(({ from }) => from);
  const may = period('2027-05-01', '2027-05-31');
  assert.deepEqual(starts(may, '2027-03-31'), ['2026-12-01', '2027-01-01', '2027-02-01']);
  assert.deepEqual(starts(may, '2027-09-10'), ['2027-02-01', '2027-03-01', '2027-04-01']);
  assert.deepEqual(starts(period('2027-03-08', '2027-03-14'), '2027-03-03'), [
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
  ]);
});
