// The rules of docs/reports.md, written as plainly as possible over a history's record. It compares local dates as
// text where the server compares instants, and shares no code with it.
import { groupIdsNow } from './history.js';

const DAY = 86_400_000;
const formats = {};

/** As in "2027-03-08 11:00:00,000". */
function localTime(instant, timeZone) {
  const twoDigits = Object.fromEntries(['month', 'day', 'hour', 'minute', 'second'].map((part) => [part, '2-digit']));
  formats[timeZone] ??= new Intl.DateTimeFormat('sv', {
    timeZone,
    year: 'numeric',
    ...twoDigits,
    fractionalSecondDigits: 3,
  });
  return formats[timeZone].format(instant);
}

const localDay = (instant, timeZone) => localTime(instant, timeZone).slice(0, 10);
const plusDays = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

/** Where an instant falls in a period, as seen now. */
export function viewOf({ timeZone }, { from, to }) {
  const now = Date.now();
  const dayOf = (instant) => localDay(instant, timeZone);
  return {
    dayOf,
    isIn: (instant) => instant !== null && dayOf(instant) >= from && dayOf(instant) <= to,
    isByCutOff: (instant) => instant !== null && dayOf(instant) <= to && instant <= now,
    isBeforeCutOff: (instant) => dayOf(instant) <= to && instant < now,
    isDayOver: (day) => day <= to && day < dayOf(now),
  };
}

/** The same for `earlier`, up to the day and time of day that `period` has reached. */
export function stretchViewOf(world, earlier, period) {
  const [today, time] = localTime(Date.now(), world.timeZone).split(' ');
  const day = plusDays(earlier.from, (Date.parse(today) - Date.parse(period.from)) / DAY);
  const whole = viewOf(world, earlier);
  const timeOf = (instant) => localTime(instant, world.timeZone);
  const isReached = (instant) =>
    instant !== null && whole.dayOf(instant) <= earlier.to && timeOf(instant) <= `${day} ${time}`;
  return {
    dayOf: whole.dayOf,
    isIn: (instant) => whole.isIn(instant) && isReached(instant),
    isByCutOff: isReached,
    isBeforeCutOff: (instant) => isReached(instant) && timeOf(instant) < `${day} ${time}`,
    isDayOver: (dueDay) => dueDay <= earlier.to && dueDay < day,
  };
}

const isOpen = (task) => !['done', 'cancelled'].includes(task.status);
const orNone = (ids) => (ids.length > 0 ? ids : [null]);

/** The rows of each breakdown that a task is in. */
export const ROWS = {
  personId: (world, task) => [task.assigneeType === 'user' ? task.assigneeId : (task.claimedBy ?? null)],
  projectId: (world, task) => [task.projectId],
  groupId: (world, task) => orNone(isOpen(task) ? groupIdsNow(world, task) : task.groupIdsWhenClosed),
  stepId: (world, task) => [task.stepId],
};

export function tasksOf(world, { scope, scopeId }) {
  const rowsOf = { user: ROWS.personId, group: ROWS.groupId, project: ROWS.projectId }[scope];
  return world.tasks.filter((task) => !rowsOf || rowsOf(world, task).includes(scopeId));
}

export function loansOf(world, { scope, scopeId }) {
  const id = scope === 'project' ? world.projects.find((project) => project.id === scopeId).groupId : scopeId;
  return world.loans.filter(
    (loan) => loan.isApproved && (scope === 'workspace' || [loan.borrowerId, ...loan.groupIds].includes(id)),
  );
}

export function tasksBehind(all, scope, { isIn, isByCutOff, isBeforeCutOff }) {
  const tasks = all.filter((task) => task.status !== 'cancelled');
  const completed = tasks.filter((task) => isIn(task.completedAt));
  const edited = (figure) => all.filter((task) => task.edits.some((edit) => edit.figure === figure && isIn(edit.at)));
  return {
    assigned: tasks.filter((task) => isIn(['user', 'group'].includes(scope) ? task.assignedAt : task.createdAt)),
    completed,
    onTime: completed.filter((task) => task.completedAt <= task.dueAt),
    late: completed.filter((task) => task.completedAt > task.dueAt),
    overdue: tasks.filter(
      (task) => isByCutOff(task.createdAt) && isBeforeCutOff(task.dueAt) && !isByCutOff(task.completedAt),
    ),
    open: tasks.filter(isOpen),
    dueMoved: edited('dueMoved'),
    cancelledOverdue: edited('cancelledOverdue'),
    reopened: edited('reopened'),
    cancelledDone: edited('cancelledDone'),
  };
}

export function loansBehind(loans, { dayOf, isIn, isByCutOff, isDayOver }) {
  const returned = loans.filter((loan) => isIn(loan.returnedAt));
  return {
    borrowed: loans.filter((loan) => isIn(loan.startAt) && isByCutOff(loan.startAt)),
    returned,
    returnedOnTime: returned.filter((loan) => dayOf(loan.returnedAt) <= dayOf(loan.dueAt)),
    returnedLate: returned.filter((loan) => dayOf(loan.returnedAt) > dayOf(loan.dueAt)),
    overdue: loans.filter((loan) => isDayOver(dayOf(loan.dueAt)) && !isByCutOff(loan.returnedAt)),
  };
}

export function taskFigures({ assigned, completed, onTime, overdue }) {
  const time = completed.reduce((sum, task) => sum + (task.completedAt - task.createdAt), 0);
  return {
    assigned: assigned.length,
    completed: completed.length,
    onTime: onTime.length,
    onTimeRate: completed.length ? onTime.length / completed.length : null,
    overdue: overdue.length,
    averageDays: completed.length ? time / DAY / completed.length : null,
  };
}

export const loanFigures = ({ borrowed, returned, returnedOnTime, overdue }) => ({
  borrowed: borrowed.length,
  returned: returned.length,
  returnedOnTime: returnedOnTime.length,
  overdue: overdue.length,
});

export function ageOf(task, cutOff) {
  const days = (cutOff - task.dueAt) / DAY;
  const limit = [3, 7, 30].find((most) => days <= most);
  return limit ? `up_to_${limit}_days` : 'over_30_days';
}
