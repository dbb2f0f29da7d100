import { i18n } from '../../i18n';
import { formatsFor } from '../../i18n/format';
import { termsOf, valuesOf } from './form/values';
import { outlookOf } from './wording';

const count = {
  metric: 'tasks_done',
  status: 'at_risk',
  periodStart: '2027-03-01',
  periodEnd: '2027-03-31',
  daysLeft: 9,
  needed: 6,
  actual: 4,
};
const rate = { ...count, metric: 'on_time_rate', actual: 0.5 };

test.each(
  [
    ['6 more in 9 days', count],
    ['6 more in 1 day', { ...count, daysLeft: 1 }],
    ['Reached with 9 days to spare', { ...count, needed: 0 }],
    ['6 more on time in 9 days', rate],
    ['Hold this rate for 9 days', { ...rate, needed: 0 }],
    ['Nothing completed yet, 9 days left', { ...rate, needed: 0, actual: null }],
    ['Out of reach, as a task is already late', { ...rate, needed: null }],
    ['Starts on Mar 1, 2027', { ...count, status: 'not_started' }],
    ['Ended on Mar 31, 2027', { ...count, daysLeft: 0, needed: null }],
    ['Ещё 6 за 22 дня', { ...count, daysLeft: 22 }, 'ru'],
  ].map(([text, goal, language = 'en']) => [text, goal, language]),
)('a goal says "%s"', (text, goal, language) => {
  expect(outlookOf(goal, { t: i18n.getFixedT(language, 'goals'), format: formatsFor(language) })).toBe(text);
});

test('a percentage is sent as the exact fraction, and comes back as it was typed', () => {
  for (let tenths = 1; tenths <= 1000; tenths++) {
    const terms = termsOf({ metric: 'on_time_rate', target: tenths / 10 });
    expect(terms.target).toBe(tenths / 1000);
    expect(valuesOf(terms).target).toBe(tenths / 10);
  }
});
