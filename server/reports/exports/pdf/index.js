import { pipeline } from 'node:stream/promises';
import { breakdownTables } from '../tables.js';
import { CHART_HEIGHT, COUNT_ROW_HEIGHT, drawBars, drawCounts, drawRateLine } from './charts.js';
import { formatsOf } from './formats.js';
import { drawGoals } from './goals.js';
import { COLOURS, LEFT, Page, WIDTH } from './page.js';
import { drawTable } from './table.js';
import { drawTiles } from './tiles.js';

const COLUMN_GAP = 20;

function drawTitle(page, report, { words, formats }) {
  const { scope, comparison } = report;
  page.text(`${words.report} · ${words.scopes[scope.type]}`, LEFT, page.y, {
    size: 9,
    bold: true,
    colour: COLOURS.primary,
  });
  page.text(scope.name, LEFT, page.y + 14, { size: 20, bold: true });
  page.text(formats.period(report.from, report.to), LEFT, page.y + 41, { size: 11 });
  page.y += 59;
  page.note(
    (report.running ? words.comparedSoFar : words.comparedWith)(formats.period(comparison.from, comparison.to)),
  );
  if (scope.loansGroupName) page.note(words.groupLoans(scope.loansGroupName));
}

/** Gives the function that draws one chart over time: bars for two `fields` of `records`, or a line for one rate. */
function trendDrawer(page, { series, interval }, { words, formats }) {
  const labels = series.map((point) => formats.tick(point.start, interval));
  return (section, records, fields) => {
    const drawn = fields.map((field) => ({
      label: words[records][field],
      values: series.map((point) => point[field]),
    }));
    const isRate = fields.length === 1;
    const isEmpty = drawn.every(({ values }) => values.every((value) => value === (isRate ? null : 0)));
    page.section(`${words.sections[section]}, ${words.intervals[interval]}`, isEmpty ? 12 : CHART_HEIGHT);
    if (isEmpty) page.note(words.nothing);
    else if (isRate) drawRateLine(page, labels, drawn[0].values, formats.rate);
    else drawBars(page, labels, drawn, formats.count);
  };
}

function drawBacklog(page, report, { words, formats }) {
  const lists = [
    [
      'openByStatus',
      COLOURS.primary,
      report.openByStatus.map(({ status, count }) => ({ label: words.statuses[status], count })),
    ],
    ['overdueByAge', COLOURS.error, report.overdueByAge.map(({ age, count }) => ({ label: words.ages[age], count }))],
    [
      'edits',
      COLOURS.warning,
      Object.entries(report.edits).map(([edit, count]) => ({ label: words.edits[edit], count })),
    ],
  ];
  const height = 14 + COUNT_ROW_HEIGHT * report.overdueByAge.length;
  const width = (WIDTH - COLUMN_GAP * (lists.length - 1)) / lists.length;
  page.y += 20;
  page.makeRoom(height);
  lists.forEach(([section, colour, rows], index) => {
    const place = { x: LEFT + index * (width + COLUMN_GAP), width };
    drawCounts(page, { title: words.sections[section], rows, colour }, place, formats.count);
  });
  page.y += height;
}

/** Steps under their process's name, the processes that are furthest behind plan first. */
function withProcesses(table) {
  const steps = table.rows.filter((step) => step.id !== null);
  if (steps.length === 0) return { ...table, rows: [] };
  const delays = new Map(
    steps.filter((step) => step.bottleneck).map((step) => [step.processId, step.averageDays - step.plannedDays]),
  );
  const delayOf = (step) => delays.get(step.processId) ?? 0;
  const rows = table.rows
    .toSorted((one, other) => delayOf(other) - delayOf(one))
    .map((step) => ({ ...step, name: step.id && `${step.processName}: ${step.name}` }));
  return { ...table, rows, columns: table.columns.filter(({ field }) => !['assigned', 'onTime'].includes(field)) };
}

export async function write(file, { report, words }) {
  const formats = formatsOf(words.locale, report.timeZone);
  const language = { words, formats };
  const title = `${words.report}: ${report.scope.name}`;
  const page = new Page({ Title: title, Creator: 'EWMS' }, words.locale);
  const drawTrend = trendDrawer(page, report, language);
  const tables = breakdownTables(report, words);
  const isPerson = report.scope.type === 'user';

  drawTitle(page, report, language);
  drawTiles(page, report, language);
  drawGoals(page, report.goals, language);
  drawTrend('work', 'tasks', ['assigned', 'completed']);
  drawTrend('rate', 'tasks', ['onTimeRate']);
  drawBacklog(page, report, language);
  if (!isPerson) drawTable(page, tables.byPerson, language);
  if (report.scope.type !== 'project') drawTable(page, tables.byProject, language);
  if (!isPerson) drawTable(page, tables.byGroup, language);
  drawTable(page, withProcesses(tables.byStep), language);
  drawTrend('loansTrend', 'loans', ['borrowed', 'returned']);
  if (!isPerson) drawTable(page, tables.loansByPerson, language);
  drawTable(page, tables.mostBorrowed, language);

  page.finish(`${title} · ${words.cutOff}: ${formats.time(report.cutOff)} (${report.timeZone})`, words.page);
  await pipeline(page.doc, file);
}
