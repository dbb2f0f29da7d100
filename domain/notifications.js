/** Each kind of notification, and the type of record that its `refId` names. */
export const NOTIFICATION_SUBJECTS = {
  task_assigned: 'task',
  task_due: 'task',
  meeting_update: 'meeting',
  meeting: 'meeting',
  loan_decision: 'loan',
  loan_due: 'loan',
  loan_request: 'loan',
  goal_met: 'goal',
  goal_at_risk: 'goal',
};

export const NOTIFICATION_KINDS = Object.keys(NOTIFICATION_SUBJECTS);

/** The unread count stops here. */
export const UNREAD_COUNT_LIMIT = 100;
