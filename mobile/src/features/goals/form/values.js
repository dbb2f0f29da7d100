// Between the goal form's values and the server's. A rate is typed as a percentage and sent as a fraction.
import round from 'lodash/round';
import { PERIOD_PRESETS, stepPeriod } from '../../../../../domain/periods';
import { isRate } from '../wording';

/** In place of a scope's type: one goal for each member of a group. */
export const EACH_MEMBER = 'members';

export const scopeTypeOf = (subject) => (subject === EACH_MEMBER ? 'group' : subject);

export function periodChoices(today) {
  const units = ['week', 'month', 'quarter', 'year'];
  return units.flatMap((unit) => {
    const period = PERIOD_PRESETS[`this_${unit}`](today);
    return [
      { name: `this_${unit}`, period },
      { name: `next_${unit}`, period: stepPeriod(period, 1) },
    ];
  });
}

export const valuesOf = ({ scopeType, scopeId, metric, target, periodStart, periodEnd }) => ({
  subject: scopeType,
  scopeId,
  metric,
  target: target !== null && isRate(metric) ? round(target * 100, 10) : target,
  periodStart,
  periodEnd,
});

export const termsOf = ({ metric, target, periodStart, periodEnd }) => ({
  metric,
  target: isRate(metric) ? round(target / 100, 12) : target,
  periodStart,
  periodEnd,
});
