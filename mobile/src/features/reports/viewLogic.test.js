import fc from 'fast-check';
import { PERIOD_PRESETS } from '../../../../domain/periods';
import { i18n } from '../../i18n';
import { formatsFor } from '../../i18n/format';
import { periodParams, queryFrom } from './address';
import { filterRows, nextOrder, sortRows } from './breakdowns/rows';
import { countAxis, placeLabels } from './charts/axes';
import { changeOf, formatFigure, TASK_FIGURES } from './figures';
import { periodName } from './periods';

const TODAY = '2027-03-17';
const wordingIn = (language) => ({ t: i18n.getFixedT(language), format: formatsFor(language) });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 5 });

describe('the URL', () => {
  test('falls back to me and this month when it is empty or garbled', () => {
    const garbled = [
      {},
      { scope: 'group' },
      { scope: 'x', period: 'constructor' },
      { from: '2027-02-30', to: '2027-03-05' },
      { from: '2027-03-05', to: '2027-03-01' },
    ];
    for (const params of garbled)
      expect(queryFrom(params, TODAY)).toEqual({ scope: 'me', from: '2027-03-01', to: '2027-03-31' });
  });

  test('gives back the period that was put in it', () => {
    const periods = [
      ...Object.values(PERIOD_PRESETS).map((preset) => preset(TODAY)),
      { from: '2025-01-03', to: '2025-02-11' },
    ];
    for (const period of periods) expect(queryFrom(periodParams(period, TODAY), TODAY)).toMatchObject(period);
  });

  test('drops an interval that would make an unreadable chart', () => {
    const intervalOf = (period, interval) => queryFrom({ period, interval }, TODAY).interval;
    expect(intervalOf('this_month', 'week')).toBe('week');
    expect(intervalOf('this_year', 'day')).toBeUndefined();
    expect(intervalOf('this_week', 'month')).toBeUndefined();
  });

  test('keeps a bookmark of this month current', () => {
    expect(queryFrom(periodParams({ from: '2027-03-01', to: '2027-03-31' }, TODAY), '2027-04-02').from).toBe(
      '2027-04-01',
    );
  });
});

test.each([
  ['2027-03-01', '2027-03-31', 'en', 'March 2027'],
  ['2027-04-01', '2027-06-30', 'en', 'Q2 2027'],
  ['2027-10-01', '2027-12-31', 'ru', '4-й квартал 2027'],
  ['2027-01-01', '2027-12-31', 'en', '2027'],
  ['2027-02-01', '2027-04-30', 'en', 'Feb – Apr 2027'],
  ['2026-12-01', '2027-02-28', 'en', 'Dec 2026 – Feb 2027'],
  ['2027-02-02', '2027-04-30', 'en', 'Feb 2 – Apr 30, 2027'],
  ['2026-12-28', '2027-01-03', 'en', 'Dec 28, 2026 – Jan 3, 2027'],
  ['2027-03-17', '2027-03-17', 'en', 'Mar 17, 2027'],
])('the period from %s to %s is named in %s "%s"', (from, to, language, name) => {
  expect(periodName({ from, to }, wordingIn(language))).toBe(name);
});

describe('a tile', () => {
  const { completed, assigned, overdue, onTimeRate } = TASK_FIGURES;

  test('judges a change by what is good news for its figure', () => {
    expect(changeOf(5, 3, completed)).toEqual({ amount: 2, direction: 'up', tone: 'success' });
    expect(changeOf(5, 3, overdue)).toEqual({ amount: 2, direction: 'up', tone: 'error' });
    expect(changeOf(3, 5, assigned)).toEqual({ amount: 2, direction: 'down', tone: 'muted' });
    expect(changeOf(0.75, 0.9, onTimeRate)).toEqual({ amount: 15, direction: 'down', tone: 'error' });
  });

  test('shows no arrow for a change that rounds to nothing, and no change from a blank', () => {
    expect(changeOf(0.7501, 0.75, onTimeRate)).toEqual({ amount: 0, direction: 'level', tone: 'muted' });
    expect(changeOf(0.75, null, onTimeRate)).toBeNull();
  });

  test('tells a blank from zero', () => {
    const shown = [
      [null, 'rate'],
      [0, 'rate'],
      [0.896, 'rate'],
      [null, 'days'],
    ].map((figure) => formatFigure(...figure, wordingIn('en')));
    expect(shown).toEqual(['—', '0%', '89.6%', '—']);
  });
});

describe('a chart', () => {
  test('has an axis of whole steps that covers its values without dwarfing them', () => {
    holds(fc.nat(5_000_000), (largest) => {
      const { top, sections } = countAxis(largest);
      expect(Number.isInteger(top / sections)).toBe(true);
      expect(sections).toBeLessThanOrEqual(4);
      expect(top).toBeGreaterThanOrEqual(largest);
      expect(top).toBeLessThanOrEqual(Math.max(1.5 * largest, 1));
    });
  });

  test('has labels, which never overlap', () => {
    holds(
      fc.integer({ min: 1, max: 1100 }),
      fc.integer({ min: 200, max: 1200 }),
      fc.integer({ min: 40, max: 120 }),
      (count, width, labelWidth) => {
        const lefts = placeLabels(count, width, labelWidth).map(({ left }) => left);
        expect(lefts.length).toBeGreaterThan(0);
        lefts.slice(1).forEach((left, index) => expect(left - lefts[index]).toBeGreaterThan(labelWidth - 0.001));
      },
    );
  });
});

describe('a breakdown', () => {
  const rows = [
    { id: null, name: 'Unclaimed', rate: 0.7 },
    { id: 'z', name: 'Zoë', rate: 0 },
    { id: 'b', name: 'bea', rate: null },
    { id: 'e', name: 'Émile', rate: 1 },
  ];
  const names = (some) => some.map((row) => row.name);

  test('sorts blanks and the unclaimed row last in both directions', () => {
    const first = nextOrder({}, 'rate');
    expect(names(sortRows(rows, first, 'en'))).toEqual(['Émile', 'Zoë', 'bea', 'Unclaimed']);
    expect(names(sortRows(rows, nextOrder(first, 'rate'), 'en'))).toEqual(['Zoë', 'Émile', 'bea', 'Unclaimed']);
  });

  test('sorts and finds names whatever their case or accents', () => {
    expect(names(sortRows(rows, nextOrder({}, 'name'), 'en'))).toEqual(['bea', 'Émile', 'Zoë', 'Unclaimed']);
    expect(names(filterRows(rows, ' EMI'))).toEqual(['Émile']);
  });
});
