// Passes over a scope's packs, which turn its facts into figures.
import { EDIT_FIGURES, OVERDUE_AGES } from '../../domain/reports.js';
import { OPEN_STATUSES } from '../../domain/tasks.js';
import { narrowPack } from '../facts/kept-packs.js';
import { LoanReader } from '../facts/loan-packing.js';
import { TaskReader } from '../facts/task-packing.js';
import { LOAN, TASK, ageOf, countsFromCreation, figuresOfLoan, figuresOfTask, givenAt } from './definitions.js';
import { indexAt, reachOfSpans } from './spans.js';
import { Breakdown, LoanTally, TaskTally } from './tallies.js';

const COMPLETION = TASK.completed | TASK.onTime;
const TALLIED = TASK.assigned | COMPLETION | TASK.overdue | TASK.open;
const EDITED = EDIT_FIGURES.reduce((bits, figure) => bits | TASK[figure], 0);
const RETURN = LOAN.returned | LOAN.returnedOnTime;

/** One pack serves all of a report's spans, and each needs only a part of it. */
const partFor = (pack, span) => narrowPack(pack, reachOfSpans([span]));

export function totalOfTasks(pack, scopeType, span) {
  const fromCreation = countsFromCreation(scopeType);
  const total = new TaskTally();
  for (const task = new TaskReader(partFor(pack, span)); task.next();)
    total.add(task, figuresOfTask(task, span, fromCreation));
  return total.figures();
}

export function totalOfLoans(pack, span) {
  const total = new LoanTally();
  for (const loan = new LoanReader(partFor(pack, span)); loan.next();) total.add(figuresOfLoan(loan, span));
  return total.figures();
}

function addToBreakdowns({ byPerson, byProject, byGroup, byStep, processes }, task, figures) {
  byPerson.rowOf(task.person).add(task, figures);
  byProject.rowOf(task.project).add(task, figures);
  if (task.process) processes.add(task.process);
  byStep.rowOf(task.step).add(task, figures);
  if (task.groupCount === 0) byGroup.rowOf(0).add(task, figures);
  for (let index = 0; index < task.groupCount; index++) byGroup.rowOf(task.group(index)).add(task, figures);
}

/** Everything that a report says of tasks in one span. `starts` are the first instants of its intervals. */
export function measureTasks(pack, scopeType, span, starts) {
  const fromCreation = countsFromCreation(scopeType);
  const measures = {
    total: new TaskTally(),
    series: starts.map(() => new TaskTally()),
    openByStatus: OPEN_STATUSES.map(() => 0),
    overdueByAge: OVERDUE_AGES.map(() => 0),
    edits: Object.fromEntries(EDIT_FIGURES.map((figure) => [figure, 0])),
    byPerson: new Breakdown(TaskTally),
    byProject: new Breakdown(TaskTally),
    byGroup: new Breakdown(TaskTally),
    byStep: new Breakdown(TaskTally),
    processes: new Set(),
  };
  const { total, series, openByStatus, overdueByAge, edits } = measures;
  for (const task = new TaskReader(partFor(pack, span)); task.next();) {
    const figures = figuresOfTask(task, span, fromCreation);
    if (figures & EDITED) for (const figure of EDIT_FIGURES) if (figures & TASK[figure]) edits[figure]++;
    if (!(figures & TALLIED)) continue;
    total.add(task, figures);
    if (figures & TASK.assigned) series[indexAt(starts, givenAt(task, fromCreation))].add(task, TASK.assigned);
    if (figures & TASK.completed) series[indexAt(starts, task.completedAt)].add(task, figures & COMPLETION);
    if (figures & TASK.open) openByStatus[task.status]++;
    if (figures & TASK.overdue) overdueByAge[ageOf(task, span)]++;
    addToBreakdowns(measures, task, figures);
  }
  return measures;
}

/** Everything that a report says of loans in one span. */
export function measureLoans(pack, span, starts) {
  const total = new LoanTally();
  const series = starts.map(() => new LoanTally());
  const byPerson = new Breakdown(LoanTally);
  const timesBorrowed = new Map();
  for (const loan = new LoanReader(partFor(pack, span)); loan.next();) {
    const figures = figuresOfLoan(loan, span);
    if (!figures) continue;
    total.add(figures);
    byPerson.rowOf(loan.person).add(figures);
    if (figures & LOAN.returned) series[indexAt(starts, loan.returnedAt)].add(figures & RETURN);
    if (figures & LOAN.borrowed) {
      series[indexAt(starts, loan.startAt)].add(LOAN.borrowed);
      timesBorrowed.set(loan.document, (timesBorrowed.get(loan.document) ?? 0) + 1);
    }
  }
  return { total, series, byPerson, timesBorrowed };
}
