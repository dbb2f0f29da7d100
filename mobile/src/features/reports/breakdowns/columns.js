import { LOAN_FIGURES, TASK_FIGURES } from '../figures';

const FIGURES = { tasks: TASK_FIGURES, loans: LOAN_FIGURES };

/** A Table's columns for these figures of `tasks` or `loans`. */
export const columnsOf = (records, keys, { t, format }) =>
  keys.map((key) => ({
    key,
    label: t(`columns.${key}`),
    short: t(`shortColumns.${key}`),
    show: (value) => (key === 'onTimeRate' ? format.percent(value) : format.number(value)),
    list: key === 'plannedDays' ? null : (FIGURES[records][key]?.list ?? key),
    alarming: key === 'overdue',
  }));
