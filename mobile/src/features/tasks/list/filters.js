import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { OPEN_STATUSES, TASK_STATUSES } from '../../../../../domain/tasks.js';

/** The address's parameters as the screen uses them. What a mistyped link holds is passed over. */
export const readFilters = ({ view, mine, due, status, groupId, projectId }) => ({
  isBoard: view === 'board',
  mine: mine === 'true',
  due: ['today', 'overdue'].includes(due) ? due : undefined,
  status: TASK_STATUSES.includes(status) ? status : undefined,
  groupId: groupId || undefined,
  projectId: projectId || undefined,
});

/** The server's filters, status aside. Today is the device's day. */
export function toQuery({ mine, due, groupId, projectId }, now = new Date()) {
  const today = startOfDay(now);
  return {
    groupId,
    projectId,
    ...(mine && { mine }),
    ...(due === 'overdue' && { overdue: true }),
    ...(due === 'today' && { dueFrom: today.toISOString(), dueBefore: addDays(today, 1).toISOString() }),
  };
}

export const listedStatuses = ({ status }) => (status ? [status] : OPEN_STATUSES);

export const isFiltered = ({ mine, due, status, groupId, projectId }) =>
  Boolean(mine || due || status || groupId || projectId);
