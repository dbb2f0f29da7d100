// Every figure is defined here and nowhere else. Totals, series, breakdowns, lists, goals and exports all ask these
// functions which figures a record counts in, and get a set of bits.
import { DAY } from '../../domain/calendar.js';
import { EDIT_FIGURES, LOAN_FIGURES, OVERDUE_AGES, TASK_FIGURES } from '../../domain/reports.js';
import { TASK_STATUSES } from '../../domain/tasks.js';

const bitsOf = (figures) => Object.fromEntries(figures.map((figure, index) => [figure, 1 << index]));

export const TASK = bitsOf(TASK_FIGURES);
export const LOAN = bitsOf(LOAN_FIGURES);

const EDIT_BITS = EDIT_FIGURES.map((figure) => TASK[figure]);
const DONE = TASK_STATUSES.indexOf('done');
const CANCELLED = TASK_STATUSES.indexOf('cancelled');

export const isWithin = (instant, span) => instant >= span.start && instant < span.end;

/** A person or group is given a task when it is assigned to them; a project or workspace, when it is created. */
export const countsFromCreation = (scopeType) => scopeType === 'project' || scopeType === 'workspace';

export const givenAt = (task, fromCreation) => (fromCreation ? task.createdAt : task.assignedAt);

export function figuresOfTask(task, span, fromCreation) {
  const { status, dueAt, completedAt } = task;
  let figures = 0;
  for (let index = 0; index < task.editCount; index++) {
    if (isWithin(task.editAt(index), span)) figures |= EDIT_BITS[task.editKind(index)];
  }
  if (status === CANCELLED) return figures;
  if (status !== DONE) figures |= TASK.open;
  if (isWithin(givenAt(task, fromCreation), span)) figures |= TASK.assigned;
  if (isWithin(completedAt, span)) figures |= TASK.completed | (completedAt <= dueAt ? TASK.onTime : TASK.late);
  if (task.createdAt < span.knownEnd && dueAt < span.cutOff && completedAt >= span.knownEnd) figures |= TASK.overdue;
  return figures;
}

/** The index in OVERDUE_AGES of a task that is overdue at the span's cut-off. */
export const ageOf = ({ dueAt }, span) => OVERDUE_AGES.findIndex(({ days }) => span.cutOff - dueAt <= days * DAY);

export function figuresOfLoan({ startAt, dueAt, returnedAt }, span) {
  // A loan may be returned at any time of its due day, which is why the time zone matters here.
  const lateAt = returnedAt <= dueAt ? Infinity : span.midnights.after(dueAt);
  let figures = 0;
  if (startAt >= span.start && startAt < span.knownEnd) figures |= LOAN.borrowed;
  if (isWithin(returnedAt, span)) {
    figures |= LOAN.returned | (returnedAt < lateAt ? LOAN.returnedOnTime : LOAN.returnedLate);
  }
  if (lateAt <= span.cutOff && returnedAt >= span.knownEnd) figures |= LOAN.overdue;
  return figures;
}
