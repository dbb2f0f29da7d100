import { daysBetween } from '../../domain/calendar.js';
import { GOAL_METRICS, expectedOf, periodOfGoal } from '../../domain/goals.js';
import { daysIn, defaultInterval } from '../../domain/periods.js';
import { measureLoans, measureTasks } from '../figures/measure.js';
import { loadPack } from '../figures/scopes.js';
import { reachOfSpans, spanOf, stepsOf } from '../figures/spans.js';

/** The goal's actual so far, and where it should be, at the end of each interval of its period. */
export async function paceOf(db, goal, clock) {
  const { records, value } = GOAL_METRICS[goal.metric];
  const period = periodOfGoal(goal);
  const span = spanOf(period, clock);
  const steps = stepsOf(period, defaultInterval(period), span);
  const starts = steps.map((step) => step.start);
  const pack = await loadPack(db, records, goal.scope, reachOfSpans([span]));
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
