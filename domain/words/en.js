// The names that the app and the exported reports share.

export const TASK_STATUS_NAMES = {
  todo: 'To do',
  in_progress: 'In progress',
  review: 'In review',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const OVERDUE_AGE_NAMES = {
  up_to_3_days: 'Up to 3 days',
  up_to_7_days: '3 to 7 days',
  up_to_30_days: '7 to 30 days',
  over_30_days: 'Over 30 days',
};

export const GOAL_METRIC_NAMES = {
  tasks_done: 'Tasks done',
  on_time_rate: 'On-time rate',
  loans_returned_on_time: 'Loans returned on time',
};

export const GOAL_STATUS_NAMES = {
  at_risk: 'At risk',
  on_track: 'On track',
  no_data: 'No data',
  met: 'Met',
  missed: 'Missed',
  not_started: 'Not started',
};
