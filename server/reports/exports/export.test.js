import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import fc from 'fast-check';
import { openTeamOffice, setStatus } from '../../testing/team.js';
import { until } from '../../testing/until.js';
import { axisTop } from './pdf/charts.js';
import en from './words/en.js';
import ru from './words/ru.js';

const TITLES = ['=1+1', '+7 495', '@sum', '-2', 'a;=1+1', 'Báo cáo, "Q1"', '報告書', '007'];

async function openExports(t) {
  const office = await openTeamOffice(t, { timeZone: 'Asia/Kathmandu' });
  const { lead, ann, group, assign, setTime } = office;
  const tasks = [];
  for (const title of TITLES) tasks.push(await assign(ann, { title }));
  for (const task of tasks.slice(0, 3)) await setStatus(ann, task, 'done');
  setTime('2027-03-12T09:00Z');
  await setStatus(ann, tasks[3], 'done');
  const [from, to] = ['2027-03-01', '2027-03-31'];
  await lead.post('/goals', {
    scopeType: 'group',
    scopeId: group.id,
    metric: 'on_time_rate',
    target: 0.9,
    periodStart: from,
    periodEnd: to,
  });
  const download = (format, language = 'en') =>
    lead.send(
      'GET',
      `/reports/export?${new URLSearchParams({ scope: 'group', scopeId: group.id, from, to, format, language })}`,
    );
  return { ...office, download };
}

test('a CSV has a row for each task, no cell of it is a formula, and no scratch file stays', async (t) => {
  const { download, env } = await openExports(t);
  const { bytes, headers } = await download('csv');
  assert.match(headers.get('content-disposition'), /Work report Buyers 2027-03-01 2027-03-31\.csv/);
  const [header, ...rows] = String(bytes).trimEnd().split('\r\n');
  assert.ok(header.startsWith('\ufeffTitle,Project,'));
  assert.deepEqual(
    rows.map((row) => row.slice(0, row.indexOf(',Tender,'))),
    ["'=1+1", "'+7 495", "'@sum", "'-2", '"a;=1+1"', '"Báo cáo, ""Q1"""', '報告書', '007'],
  );
  assert.match(rows[3], /,2027-03-10 14:45:00,2027-03-12 14:45:00,1,1,0,1,0,/);
  assert.ok(String((await download('csv', 'ru')).bytes).startsWith('\ufeffНазвание;Проект;'));
  await until('scratch files to go', async () => (await readdir(join(env.DATA_DIR, 'incoming'))).length === 0);
});

test("a workspace's tasks are in order of completion and then of creation, also after an edit", async (t) => {
  const { admin, ann, assign, setTime } = await openTeamOffice(t);
  const tasks = [];
  for (const title of ['A', 'B', 'C', 'D']) tasks.push(await assign(ann, { title }));
  async function titles() {
    const { bytes } = await admin.send(
      'GET',
      '/reports/export?scope=workspace&from=2027-03-01&to=2027-03-31&format=csv',
    );
    return String(bytes)
      .trimEnd()
      .split('\r\n')
      .slice(1)
      .map((row) => row[0])
      .join('');
  }
  await setStatus(ann, tasks[3], 'done');
  setTime('2027-03-01T10:00Z');
  await setStatus(ann, tasks[2], 'done');
  assert.equal(await titles(), 'DCAB');
  await setStatus(ann, tasks[0], 'in_progress');
  assert.equal(await titles(), 'DCAB');
});

test('a workbook has real numbers and local dates, and its texts stay texts', async (t) => {
  const { download } = await openExports(t);
  const { Sheets } = read((await download('xlsx')).bytes, { cellDates: true, UTC: true });
  const rowsOf = (name, options) => utils.sheet_to_json(Sheets[name], { UTC: true, ...options });
  assert.deepEqual(rowsOf('Summary', { header: 1 }).find(([label]) => label === 'On-time rate')[1], 0.75);
  assert.equal(rowsOf('Trend').length, 31);
  assert.deepEqual(
    rowsOf('By person').map((row) => [row.Person, row.Completed, row.Overdue]),
    [
      ['Ann', 4, 4],
      ['Total', 4, 4],
    ],
  );
  assert.deepEqual(
    rowsOf('Goals').map((row) => [row.Target, row.Actual, row.Status]),
    [[0.9, 0.75, 'At risk']],
  );
  const tasks = rowsOf('Tasks');
  assert.deepEqual(
    tasks.map((row) => row.Title),
    TITLES,
  );
  assert.deepEqual(tasks[0]['Due at'], new Date('2027-03-10T14:45Z'));
  assert.ok(Object.values(Sheets.Tasks).every((cell) => !cell.f));
});

test('a PDF says its figures in the language asked for', async (t) => {
  const { download, admin } = await openExports(t);
  const phrases = {
    en: ['Buyers', '75%', 'On time: 3 of 4', 'At risk'],
    ru: ['Отчёт о работе', 'В срок: 3 из 4', 'Под угрозой'],
  };
  for (const [language, expected] of Object.entries(phrases)) {
    const { textExcerpt } = await admin.upload('report.pdf', (await download('pdf', language)).bytes);
    for (const phrase of expected) assert.ok(textExcerpt.includes(phrase), `${phrase} in ${textExcerpt}`);
  }
});

test("a chart's axis holds its highest value, wastes little room, and has whole numbers", () => {
  const property = fc.property(fc.nat(2_000_000), (highest) => {
    const top = axisTop(highest);
    assert.ok(top >= highest && top % 4 === 0 && top <= Math.max(8, highest * 1.5), `${top} for ${highest}`);
  });
  fc.assert(property, { seed: 5 });
});

test('both languages have the same words', () => {
  const shapeOf = (words) =>
    Object.entries(words).map(([key, value]) => [key, typeof value === 'object' ? shapeOf(value) : typeof value]);
  assert.deepEqual(shapeOf(ru), shapeOf(en));
});
