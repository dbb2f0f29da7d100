import { dayOf } from '../../domain/calendar.js';
import { defaultInterval, intervalsOf, previousPeriod } from '../../domain/periods.js';
import { OVERDUE_AGES } from '../../domain/reports.js';
import { OPEN_STATUSES } from '../../domain/tasks.js';
import { isWithin } from '../figures/definitions.js';
import { measureLoans, measureTasks, totalOfLoans, totalOfTasks } from '../figures/measure.js';
import { maySetGoals } from '../figures/policy.js';
import { loadPack, openScope } from '../figures/scopes.js';
import { reachOfSpans, sameStretchOf, spanOf, withStarts } from '../figures/spans.js';
import { goalsOverlapping, presentFromPacks } from '../goals/standings.js';
import { toInstant } from '../http/reply-values.js';
import { presentBreakdowns } from './breakdowns.js';
import { mostBorrowed } from './most-borrowed.js';

async function loadPacks(db, scope, spans) {
  const reach = reachOfSpans(spans);
  const [tasks, loans] = await Promise.all(['tasks', 'loans'].map((records) => loadPack(db, records, scope, reach)));
  return { tasks, loans };
}

function presentSeries(steps, tasks, loans, now) {
  return steps.map(({ from, to, start }, index) => {
    const { assigned, completed, onTime, onTimeRate } = tasks.series[index].figures();
    const { borrowed, returned, returnedOnTime } = loans.series[index];
    const future = start > now;
    return {
      start: from,
      end: to,
      future,
      assigned,
      completed,
      onTime,
      onTimeRate,
      borrowed,
      returned,
      returnedOnTime,
    };
  });
}

function earlierFigures(packs, scope, period, clock) {
  const earlier = previousPeriod(period);
  const totalsOver = (span, to) => ({
    from: earlier.from,
    to,
    tasks: totalOfTasks(packs.tasks, scope.type, span),
    loans: totalOfLoans(packs.loans, span),
  });
  const previous = totalsOver(spanOf(earlier, clock), earlier.to);
  if (!isWithin(clock.now, spanOf(period, clock))) return { previous, comparison: previous };
  const stretch = sameStretchOf(earlier, period, clock);
  return { previous, comparison: totalsOver(stretch, dayOf(stretch.end - 1, clock.timeZone)) };
}

export async function readReport(db, { actor, clock, query }) {
  const { viewer, scope } = await openScope(db, actor, query);
  const period = { from: query.from, to: query.to };
  const interval = query.interval ?? defaultInterval(period);
  const span = spanOf(period, clock);
  const goals = await goalsOverlapping(db, scope, period, clock);

  const spans = [span, spanOf(previousPeriod(period), clock), ...goals.map((goal) => goal.span)];
  const packs = await loadPacks(db, scope, spans);
  const steps = withStarts(intervalsOf(period, interval), span);
  const starts = steps.map((step) => step.start);
  const tasks = measureTasks(packs.tasks, scope.type, span, starts);
  const loans = measureLoans(packs.loans, span, starts);
  const [breakdowns, borrowed] = await Promise.all([
    presentBreakdowns(db, viewer, tasks, loans),
    mostBorrowed(db, actor, loans.timesBorrowed),
  ]);

  return {
    scope: { type: scope.type, id: scope.id, name: scope.name, loansGroupName: scope.loansGroupName },
    ...period,
    interval,
    timeZone: clock.timeZone,
    cutOff: toInstant(span.cutOff),
    running: isWithin(clock.now, span),
    tasks: tasks.total.figures(),
    loans: loans.total.figures(),
    ...earlierFigures(packs, scope, period, clock),
    series: presentSeries(steps, tasks, loans, clock.now),
    openByStatus: OPEN_STATUSES.map((status, index) => ({ status, count: tasks.openByStatus[index] })),
    overdueByAge: OVERDUE_AGES.map(({ age }, index) => ({ age, count: tasks.overdueByAge[index] })),
    edits: tasks.edits,
    ...breakdowns,
    mostBorrowed: borrowed,
    goals: presentFromPacks(viewer, goals, packs, dayOf(clock.now, clock.timeZone)),
    can: { setGoals: maySetGoals(viewer, scope.type, scope.id) && !scope.isDeleted },
  };
}

export const reportJson = async (db, input) => JSON.stringify(await readReport(db, input));
