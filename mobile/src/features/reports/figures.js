// How each figure is shown. `better` is the direction of good news, and `list` the records behind the figure.
const RATE_DECIMALS = 1;

export const TASK_FIGURES = {
  completed: { tone: 'green', better: 1 },
  assigned: { tone: 'blue' },
  onTimeRate: { tone: 'violet', better: 1, unit: 'rate', list: 'completed' },
  overdue: { tone: 'red', better: -1 },
  averageDays: { tone: 'slate', better: -1, unit: 'days', list: 'completed' },
};

export const LOAN_FIGURES = {
  borrowed: { tone: 'blue' },
  returnedOnTime: { tone: 'green', better: 1 },
  overdue: { tone: 'red', better: -1 },
};

// With a decimal, 89.6% does not pass for a target of 90%.
export const formatRate = (rate, format) => format.percent(rate, RATE_DECIMALS);

export function formatFigure(value, unit, { t, format }) {
  if (unit === 'rate') return formatRate(value, format);
  return unit === 'days' && value !== null ? t('reports:days', { days: format.number(value) }) : format.number(value);
}

/** The change since `before`, as it will be shown; null if either has nothing to divide. A rate changes by points. */
export function changeOf(value, before, { unit, better = 0 }) {
  if (value === null || before === null) return null;
  const difference = (value - before) * (unit === 'rate' ? 100 : 1);
  const amount = Math.round(Math.abs(difference) * 10) / 10;
  const sign = amount === 0 ? 0 : Math.sign(difference);
  return {
    amount,
    direction: ['down', 'level', 'up'][sign + 1],
    tone: ['error', 'muted', 'success'][sign * better + 1],
  };
}
