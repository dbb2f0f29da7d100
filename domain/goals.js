// How a goal stands. `counts` are the report's task or loan figures for the goal's scope and period.
import { daysBetween } from './calendar.js';
import { daysIn } from './periods.js';

export const GOAL_SCOPES = ['user', 'group', 'project'];

/** In the order of the overview. */
export const GOAL_STATUSES = ['at_risk', 'on_track', 'no_data', 'met', 'missed', 'not_started'];

/** Each metric is a figure of the report; `figure` also names the list behind it. */
export const GOAL_METRICS = {
  tasks_done: { records: 'tasks', value: 'completed', figure: 'completed', isRate: false },
  on_time_rate: { records: 'tasks', value: 'onTimeRate', figure: 'onTime', isRate: true },
  loans_returned_on_time: { records: 'loans', value: 'returnedOnTime', figure: 'returnedOnTime', isRate: false },
};

const COUNTS = { tasks: ['assigned', 'completed', 'overdue'], loans: ['borrowed', 'returned', 'overdue'] };

/** A forecast needs this many records, and this share of the period over. */
const FORECAST_NEEDS = { records: 3, share: 0.2 };

export const periodOfGoal = ({ periodStart, periodEnd }) => ({ from: periodStart, to: periodEnd });

/** A rate's target is a fraction above 0 and up to 1; a count's is above 0. */
export const isValidTarget = (metric, target) => target > 0 && (!GOAL_METRICS[metric].isRate || target <= 1);

/** The period's length, and how many of its whole days are over. */
export function goalDays(goal, today) {
  const days = daysIn(periodOfGoal(goal));
  return { days, daysOver: Math.min(Math.max(daysBetween(goal.periodStart, today), 0), days) };
}

/** Where the actual should be once `daysOver` of the period's `days` are over. */
export const expectedOf = ({ metric, target }, { days, daysOver }) =>
  GOAL_METRICS[metric].isRate ? target : Math.floor((target * daysOver) / days);

/** The rate with the overdue tasks counted as late; null while there is nothing to divide. */
const cautiousRate = ({ onTime, completed, overdue }) => (completed + overdue ? onTime / (completed + overdue) : null);

function statusOf(goal, counts, { actual, expected, isEmpty, isOver, today }) {
  const { isRate } = GOAL_METRICS[goal.metric];
  if (today < goal.periodStart) return 'not_started';
  if (isEmpty) return 'no_data';
  if (actual !== null && actual >= goal.target && (isOver || !isRate)) return 'met';
  if (isOver) return 'missed';
  const pace = isRate ? (cautiousRate(counts) ?? expected) : actual;
  return pace >= expected ? 'on_track' : 'at_risk';
}

function forecastOf(goal, counts, { actual, days, daysOver }) {
  const { isRate } = GOAL_METRICS[goal.metric];
  const records = isRate ? counts.completed : actual;
  if (records < FORECAST_NEEDS.records || daysOver < days * FORECAST_NEEDS.share) return null;
  // The actual includes today's work, so today counts as a day worked.
  return isRate ? cautiousRate(counts) : Math.round((actual * days) / (daysOver + 1));
}

/** How many more must be completed on time, with the overdue ones counted as late; null if no number is enough. */
function onTimeNeeded(target, { onTime, completed, overdue }) {
  const late = completed + overdue - onTime;
  if (late === 0) return 0;
  if (target === 1) return null;
  const reaches = (more) => (onTime + more) / (onTime + more + late) >= target;
  // The estimate can be one too many or too few in floating point, so the rate itself decides.
  const estimate = Math.max(0, Math.ceil((target * late) / (1 - target)) - onTime);
  return [estimate - 1, estimate].find((more) => more >= 0 && reaches(more)) ?? estimate + 1;
}

export const isEmptyPeriod = (metric, counts) =>
  COUNTS[GOAL_METRICS[metric].records].every((figure) => counts[figure] === 0);

export function assessGoal(goal, counts, today) {
  const { value, isRate } = GOAL_METRICS[goal.metric];
  const actual = counts[value];
  const isEmpty = isEmptyPeriod(goal.metric, counts);
  const { days, daysOver } = goalDays(goal, today);
  const isOver = daysOver === days;
  const expected = expectedOf(goal, { days, daysOver });
  const needed = isRate ? onTimeNeeded(goal.target, counts) : Math.max(0, Math.ceil(goal.target - actual));
  return {
    actual,
    progress: actual === null || isEmpty ? null : actual / goal.target,
    status: statusOf(goal, counts, { actual, expected, isEmpty, isOver, today }),
    expected,
    daysLeft: days - daysOver,
    forecast: isOver ? null : forecastOf(goal, counts, { actual, days, daysOver }),
    needed: isOver ? null : needed,
  };
}
