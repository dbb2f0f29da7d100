import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import ExcelJS from 'exceljs';
import { LIMITS } from '../../../domain/limits.js';
import { Problem } from '../../errors.js';
import { breakdownTables, goalTable, kindOfFigure, stepTable, trendTable } from './tables.js';
import { wallClock } from './wall-clock.js';

const BOLD = { name: 'Calibri', size: 11, bold: true };
const HEADER = {
  font: { ...BOLD, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF0F6CBD' } },
};
const TEXT_ALIGNMENT = { horizontal: 'left', indent: 1 };
const PAGE_SETUP = { paperSize: 9, orientation: 'landscape', fitToPage: true, fitToHeight: 0 };

/** One object for each kind of value: ExcelJS knows a style that it has seen by its identity, and is slow otherwise. */
function stylesOf({ dayFormat }) {
  const formats = { count: '#,##0', rate: '0.0%', days: '0.0', day: dayFormat, time: `${dayFormat} hh:mm` };
  const numbers = Object.entries(formats).map(([kind, numFmt]) => [kind, { numFmt }]);
  return { ...Object.fromEntries(numbers), text: { numFmt: '@', alignment: TEXT_ALIGNMENT } };
}

/** `styleAt(index)` gives each cell's style. */
function addRow(sheet, values, styleAt) {
  const row = sheet.addRow(values);
  row.eachCell((cell, number) => (cell.style = styleAt(number - 1)));
  row.commit();
}

function addHeader(sheet, columns) {
  const alignmentOf = ({ kind }) => ({
    ...(kind ? { horizontal: 'right' } : TEXT_ALIGNMENT),
    vertical: 'middle',
    wrapText: true,
  });
  addRow(
    sheet,
    columns.map((column) => column.header),
    (index) => ({ ...HEADER, alignment: alignmentOf(columns[index]) }),
  );
}

function openSheet({ workbook, words }, name, columns, rowCount) {
  const sheet = workbook.addWorksheet(words.sections[name], {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: PAGE_SETUP,
    headerFooter: { oddHeader: '&L&A' },
  });
  sheet.columns = columns.map(({ width = 17 }) => ({ width }));
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: rowCount + 1, column: columns.length } };
  addHeader(sheet, columns);
  return sheet;
}

function addTable(book, { name, columns, rows, total }) {
  const sheet = openSheet(book, name, columns, rows.length);
  const valuesOf = (row) => columns.map((column) => column.value(row));
  const styleOf = (row, { kind = 'text', kindIn }) => book.styles[kindIn?.(row) ?? kind];
  for (const row of rows) addRow(sheet, valuesOf(row), (index) => styleOf(row, columns[index]));
  if (total) {
    // An empty row keeps the total out of sorting and filtering.
    sheet.addRow([]).commit();
    addRow(sheet, valuesOf(total), (index) => ({ ...styleOf(total, columns[index]), font: BOLD }));
  }
  if (name === 'byGroup') sheet.addRow([book.words.notes.byGroup]).commit();
  sheet.commit();
}

function addSummary({ workbook, words, styles }, report) {
  const sheet = workbook.addWorksheet(words.sections.summary, { pageSetup: PAGE_SETUP });
  const periods = [
    [words.thisPeriod, report],
    [words.previousPeriod, report.previous],
  ];
  if (report.running) periods.push([words.sameStretch, report.comparison]);
  sheet.columns = [34, ...periods.map(() => 20), 52].map((width) => ({ width }));
  const line = (label, values, kind, note) =>
    addRow(sheet, [label, ...values, note], (index) => styles[index > 0 && index <= values.length ? kind : 'text']);
  const heading = (title) => {
    sheet.addRow([]).commit();
    addRow(sheet, [title], () => ({ font: BOLD }));
  };

  addRow(sheet, [words.report], () => ({ font: { ...BOLD, size: 16 } }));
  line(words.scopes[report.scope.type], [report.scope.name], 'text');
  line(words.timeZone, [report.timeZone], 'text');
  line(words.cutOff, [wallClock(report.timeZone)(Date.parse(report.cutOff))], 'time');
  sheet.addRow([]).commit();
  addHeader(sheet, [
    { header: words.columns.figure },
    ...periods.map(([header]) => ({ header, kind: 'count' })),
    { header: words.columns.meaning },
  ]);
  for (const end of ['from', 'to'])
    line(
      words.columns[end],
      periods.map(([, period]) => new Date(period[end])),
      'day',
    );
  for (const records of ['tasks', 'loans']) {
    heading(words.sections[records]);
    for (const [figure, meaning] of Object.entries(words.explain[records])) {
      line(
        words[records][figure],
        periods.map(([, period]) => period[records][figure]),
        kindOfFigure(figure),
        meaning,
      );
    }
  }
  if (report.scope.loansGroupName) line(words.groupLoans(report.scope.loansGroupName), [], 'text');
  heading(words.sections.openByStatus);
  for (const { status, count } of report.openByStatus) line(words.statuses[status], [count], 'count');
  heading(words.sections.overdueByAge);
  for (const { age, count } of report.overdueByAge) line(words.ages[age], [count], 'count');
  heading(words.sections.edits);
  for (const [figure, count] of Object.entries(report.edits)) line(words.edits[figure], [count], 'count');
  sheet.commit();
}

/** ExcelJS writes on whether or not its zip keeps up, and would hold the whole sheet in memory. */
async function drained(sheet) {
  const [zipInput] = sheet.stream.pipes;
  if (!zipInput.write('')) await once(zipInput, 'drain');
}

async function addTasks(book, { columns, count, batches }) {
  const sheet = openSheet(book, 'tasks', columns, count);
  const styles = columns.map(({ kind }) => book.styles[kind ?? 'text']);
  for await (const batch of batches()) {
    for (const values of batch) addRow(sheet, values, (index) => styles[index]);
    await drained(sheet);
  }
  sheet.commit();
}

export async function write(file, { report, words, loadTaskTable }) {
  const tasks = await loadTaskTable();
  if (tasks.count > LIMITS.spreadsheetTasks) throw new Problem('too_many_rows', { limit: LIMITS.spreadsheetTasks });

  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: file,
    useStyles: true,
    creator: 'EWMS',
    lastModifiedBy: 'EWMS',
  });
  const book = { workbook, words, styles: stylesOf(words) };
  async function fill() {
    const breakdowns = breakdownTables(report, words);
    addSummary(book, report);
    addTable(book, trendTable(report, words));
    for (const table of Object.values({ ...breakdowns, byStep: stepTable(breakdowns.byStep, words) }))
      addTable(book, table);
    addTable(book, goalTable(report, words));
    await addTasks(book, tasks);
    await workbook.commit();
  }
  await Promise.all([finished(file), fill()]);
}
