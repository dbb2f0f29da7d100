// The report's tables, for the workbook and the PDF alike. A column is `{ header, kind?, field?, value(row) }`.
import { GOAL_METRICS } from '../../../domain/goals.js';

export const kindOfFigure = (figure) =>
  ({ onTimeRate: 'rate', averageDays: 'days', plannedDays: 'days' })[figure] ?? 'count';
export const kindOfMetric = (metric) => (GOAL_METRICS[metric].isRate ? 'rate' : 'count');

const TASK_FIELDS = ['assigned', 'completed', 'onTime', 'onTimeRate', 'overdue', 'averageDays', 'open'];

const figureColumns = (labels, fields) =>
  fields.map((field) => ({ header: labels[field], field, kind: kindOfFigure(field), value: (row) => row[field] }));

const textColumn = (header, value) => ({ header, width: 30, value });
const dayColumn = (header, field) => ({ header, kind: 'day', value: (row) => new Date(row[field]) });

/** `total` is a row of the report's own totals. */
export function breakdownTables(report, words) {
  const open = report.openByStatus.reduce((sum, { count }) => sum + count, 0);
  const table = (name, nameHeader, columns, total) => ({
    name,
    rows: report[name],
    total: { ...total, name: words.total },
    columns: [textColumn(nameHeader, (row) => row.name ?? words.unnamed[name]), ...columns],
  });
  const tasksBy = (name, nameHeader, fields = TASK_FIELDS) =>
    table(name, nameHeader, figureColumns(words.tasks, fields), { ...report.tasks, open });
  return {
    byPerson: tasksBy('byPerson', words.scopes.user),
    byProject: tasksBy('byProject', words.scopes.project),
    byGroup: tasksBy('byGroup', words.scopes.group),
    byStep: tasksBy('byStep', words.columns.step, TASK_FIELDS.toSpliced(-1, 0, 'plannedDays')),
    loansByPerson: table(
      'loansByPerson',
      words.scopes.user,
      figureColumns(words.loans, Object.keys(words.loans)),
      report.loans,
    ),
    mostBorrowed: {
      name: 'mostBorrowed',
      rows: report.mostBorrowed,
      columns: [textColumn(words.columns.document, (row) => row.title), ...figureColumns(words.loans, ['borrowed'])],
    },
  };
}

export function stepTable(table, words) {
  const process = textColumn(words.columns.process, (row) => row.processName);
  const bottleneck = {
    header: words.columns.bottleneck,
    width: 14,
    value: (row) => (row.bottleneck ? words.yes : null),
  };
  return { ...table, columns: [...table.columns.toSpliced(1, 0, process), bottleneck] };
}

export const trendTable = (report, words) => ({
  name: 'trend',
  rows: report.series,
  columns: [
    dayColumn(words.columns.from, 'start'),
    dayColumn(words.columns.to, 'end'),
    ...figureColumns(words.tasks, ['assigned', 'completed', 'onTime', 'onTimeRate']),
    ...figureColumns(words.loans, ['borrowed', 'returned', 'returnedOnTime']),
  ],
});

export const goalTable = (report, words) => ({
  name: 'goals',
  rows: report.goals,
  columns: [
    textColumn(words.columns.metric, (goal) => words.metrics[goal.metric]),
    dayColumn(words.columns.from, 'periodStart'),
    dayColumn(words.columns.to, 'periodEnd'),
    ...['target', 'actual', 'forecast'].map((field) => ({
      header: words.columns[field],
      kind: 'count',
      kindIn: (goal) => kindOfMetric(goal.metric),
      value: (goal) => goal[field],
    })),
    { header: words.columns.progress, kind: 'rate', value: (goal) => goal.progress },
    textColumn(words.columns.status, (goal) => words.goalStatuses[goal.status]),
  ],
});
