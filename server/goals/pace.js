import { dayOf, daysBetween, shiftDay } from '../../domain/calendar.js';
import { GOAL_METRICS, expectedOf, periodOfGoal } from '../../domain/goals.js';
import { daysIn, intervalsOf } from '../../domain/periods.js';
import { measureLoans, measureTasks } from '../figures/measure.js';
import { withStarts } from '../figures/spans.js';

const DAILY_UP_TO = 186;

/** Days, or the weeks of a long period. The running week is cut at today, so that no point is held to days yet to come. */
function partsOf(period, today) {
  return intervalsOf(period, daysIn(period) <= DAILY_UP_TO ? 'day' : 'week').flatMap(({ from, to }) =>
    from <= today && today < to
      ? [
          { from, to: today },
          { from: shiftDay(today, 1), to },
        ]
      : [{ from, to }],
  );
}

/** The actual so far, and where it should be, at the end of each interval of the period. `pack` reaches over the goal's `span`. */
export function paceOf(goal, pack, clock) {
  const { records, value } = GOAL_METRICS[goal.metric];
  const { span } = goal;
  const period = periodOfGoal(goal);
  const steps = withStarts(partsOf(period, dayOf(clock.now, clock.timeZone)), span);
  const starts = steps.map((step) => step.start);
  const { series } =
    records === 'tasks' ? measureTasks(pack, goal.scopeType, span, starts) : measureLoans(pack, span, starts);

  return steps.map(({ to, start }, index) => {
    const soFar = series[index];
    if (index > 0) for (const count of Object.keys(soFar)) soFar[count] += series[index - 1][count];
    return {
      day: to,
      actual: start > clock.now ? null : soFar.figures()[value],
      expected: expectedOf(goal, { days: daysIn(period), daysOver: daysBetween(period.from, to) + 1 }),
    };
  });
}
