// A goal in words. `wording` is `{ t, format }`.
import { GOAL_METRICS, periodOfGoal } from '../../../../domain/goals';
import { formatRate } from '../reports/figures';
import { periodName } from '../reports/periods';

export const STATUS_LOOKS = {
  at_risk: { tone: 'amber', icon: 'alert-outline' },
  on_track: { tone: 'blue', icon: 'trending-up' },
  no_data: { tone: 'slate', icon: 'minus' },
  met: { tone: 'green', icon: 'check' },
  missed: { tone: 'red', icon: 'close' },
  not_started: { tone: 'slate', icon: 'clock-outline' },
};

export const isRate = (metric) => GOAL_METRICS[metric].isRate;
export const isRunning = (goal) => goal.status !== 'not_started' && goal.daysLeft > 0;

export const formatAmount = (metric, value, format) =>
  isRate(metric) ? formatRate(value, format) : format.number(value);

export const goalPeriodName = (goal, wording) => periodName(periodOfGoal(goal), wording);

/** What it takes from here, or how it ended. */
export function outlookOf(goal, { t, format }) {
  const { status, needed, daysLeft, metric } = goal;
  if (status === 'not_started') return t('outlook.starts', { date: format.date(goal.periodStart) });
  if (daysLeft === 0) return t('outlook.ended', { date: format.date(goal.periodEnd) });
  if (needed === null) return t('outlook.outOfReach');

  const time = t('outlook.days', { count: daysLeft });
  if (!isRate(metric)) return needed > 0 ? t('outlook.more', { needed, time }) : t('outlook.reached', { time });
  if (needed > 0) return t('outlook.moreOnTime', { needed, time });
  return t(goal.actual === null ? 'outlook.noRateYet' : 'outlook.hold', { time });
}

export const madeMessage = ({ created, skipped }, t) =>
  [t('made.created', { count: created }), skipped > 0 && t('made.skipped', { count: skipped })]
    .filter(Boolean)
    .join(' ');
