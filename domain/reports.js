export const REPORT_SCOPES = ['me', 'user', 'group', 'project', 'workspace'];
export const EXPORT_FORMATS = ['xlsx', 'csv', 'pdf'];

/** The edits that flatter a figure. Facts store a place in this list, so a new one goes last. */
export const EDIT_FIGURES = ['dueMoved', 'cancelledOverdue', 'reopened', 'cancelledDone'];

/** The figures that have a list of records behind them. */
export const TASK_FIGURES = ['assigned', 'completed', 'onTime', 'late', 'overdue', 'open', ...EDIT_FIGURES];
export const LOAN_FIGURES = ['borrowed', 'returned', 'returnedOnTime', 'returnedLate', 'overdue'];

/** Bands of how long a task has been overdue, each up to and including `days` × 24 hours. */
export const OVERDUE_AGES = [
  { age: 'up_to_3_days', days: 3 },
  { age: 'up_to_7_days', days: 7 },
  { age: 'up_to_30_days', days: 30 },
  { age: 'over_30_days', days: Infinity },
];

/** In a list's query, names the breakdown row whose `id` is null. */
export const NO_ID = 'none';
