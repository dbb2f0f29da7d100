import { DAY } from './calendar.js';

export const OPEN_STATUSES = ['todo', 'in_progress', 'review'];
export const TASK_STATUSES = [...OPEN_STATUSES, 'done', 'cancelled'];
export const PRIORITIES = ['low', 'normal', 'high'];
export const ASSIGNEE_TYPES = ['user', 'group'];

export const DEFAULT_TASK_REMINDER_MINUTES = 1440;

/** Counts of tasks stop here. */
export const TASK_COUNT_LIMIT = 100;

/** How long after completing a task its assignee may still reopen it. */
export const REOPEN_WINDOW = DAY;

export const isOpen = (status) => OPEN_STATUSES.includes(status);

/** `dueAt` is in milliseconds or ISO 8601. */
export const isOverdue = ({ status, dueAt }, now = Date.now()) => isOpen(status) && now > new Date(dueAt).getTime();
