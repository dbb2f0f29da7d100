import { dayOf } from '../../domain/calendar.js';
import { defaultInterval, intervalsOf, previousPeriod } from '../../domain/periods.js';
import { OVERDUE_AGES } from '../../domain/reports.js';
import { OPEN_STATUSES } from '../../domain/tasks.js';
import { isWithin } from '../figures/definitions.js';
import { measureLoans, measureTasks, totalOfLoans, totalOfTasks } from '../figures/measure.js';
import { maySetGoals, viewerOf } from '../figures/policy.js';
import { loadPack, loadScope } from '../figures/scopes.js';
import { reachOfSpans, sameStretchOf, spanOf, withStarts } from '../figures/spans.js';
import { goalsOverlapping, presentFromPacks } from '../goals/standings.js';
import { toInstant } from '../http/schemas.js';
import { presentBreakdowns } from './breakdowns.js';
import { mostBorrowed } from './most-borrowed.js';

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

export async function readReport(db, { actor, clock, query }) {
  const viewer = await viewerOf(db, actor);
  const scope = await loadScope(db, viewer, query);
  const period = { from: query.from, to: query.to };
  const interval = query.interval ?? defaultInterval(period);
  const earlier = previousPeriod(period);
  const [span, earlierSpan] = [spanOf(period, clock), spanOf(earlier, clock)];
  const goals = await goalsOverlapping(db, scope, period, clock);

  const reach = reachOfSpans([span, earlierSpan, ...goals.map((goal) => goal.span)]);
  const [taskPack, loanPack] = [await loadPack(db, 'tasks', scope, reach), await loadPack(db, 'loans', scope, reach)];
  const steps = withStarts(intervalsOf(period, interval), span);
  const starts = steps.map((step) => step.start);
  const tasks = measureTasks(taskPack, scope.type, span, starts);
  const loans = measureLoans(loanPack, span, starts);

  const totalsOver = (part, to) => ({
    from: earlier.from,
    to,
    tasks: totalOfTasks(taskPack, scope.type, part),
    loans: totalOfLoans(loanPack, part),
  });
  const previous = totalsOver(earlierSpan, earlier.to);
  const running = isWithin(clock.now, span);
  const stretch = running && sameStretchOf(earlier, period, clock);

  return {
    scope: { type: scope.type, id: scope.id, name: scope.name, loansGroupName: scope.loansGroupName },
    ...period,
    interval,
    timeZone: clock.timeZone,
    cutOff: toInstant(span.cutOff),
    running,
    tasks: tasks.total.figures(),
    loans: loans.total.figures(),
    previous,
    comparison: running ? totalsOver(stretch, dayOf(stretch.end - 1, clock.timeZone)) : previous,
    series: presentSeries(steps, tasks, loans, clock.now),
    openByStatus: OPEN_STATUSES.map((status, index) => ({ status, count: tasks.openByStatus[index] })),
    overdueByAge: OVERDUE_AGES.map(({ age }, index) => ({ age, count: tasks.overdueByAge[index] })),
    edits: tasks.edits,
    ...(await presentBreakdowns(db, viewer, tasks, loans)),
    mostBorrowed: await mostBorrowed(db, actor, loans.timesBorrowed),
    goals: presentFromPacks(viewer, goals, { tasks: taskPack, loans: loanPack }, dayOf(clock.now, clock.timeZone)),
    can: { setGoals: maySetGoals(viewer, scope.type, scope.id) && !scope.isDeleted },
  };
}
