// The names that the app and the exported reports share.

export const TASK_STATUS_NAMES = {
  todo: 'Не начата',
  in_progress: 'В работе',
  review: 'На проверке',
  done: 'Выполнена',
  cancelled: 'Отменена',
};

export const OVERDUE_AGE_NAMES = {
  up_to_3_days: 'До 3 дней',
  up_to_7_days: 'От 3 до 7 дней',
  up_to_30_days: 'От 7 до 30 дней',
  over_30_days: 'Больше 30 дней',
};

export const GOAL_METRIC_NAMES = {
  tasks_done: 'Выполнено задач',
  on_time_rate: 'Доля в срок',
  loans_returned_on_time: 'Возвраты в срок',
};

export const GOAL_STATUS_NAMES = {
  at_risk: 'Под угрозой',
  on_track: 'По плану',
  no_data: 'Нет данных',
  met: 'Достигнута',
  missed: 'Не достигнута',
  not_started: 'Не начата',
};
