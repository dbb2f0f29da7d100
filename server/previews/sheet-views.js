import { utils } from '@e965/xlsx';
import { createViews } from './views.js';

const NUMBER = /^[-+(\p{Sc} ]{0,3}\d[\d\s.,]{0,30}[%)\p{Sc} ]{0,3}$/u;

/** Empty rows and columns are left out; the row numbers and column letters show where. */
function addGrid(out, rows) {
  const filled = new Set();
  rows.forEach((row) => row.forEach((cell, column) => cell && filled.add(column)));
  const columns = [...filled].sort((a, b) => a - b);
  const letters = columns.map((column) => `<th>${utils.encode_col(column)}</th>`).join('');
  out.open('table', ' class="grid"', `<tr><th></th>${letters}</tr>`);
  rows.forEach((row, index) => {
    if (!row.some(Boolean)) return;
    out.open('tr', '', `<th>${index + 1}</th>`);
    for (const column of columns) {
      out.open('td', NUMBER.test(row[column] ?? '') ? ' class="number"' : '');
      out.text(row[column] ?? '');
      out.close();
    }
    out.close();
  });
  out.close();
}

export async function sheetViews(bytes, format) {
  const { read } = await import(`../extraction/readers/${format}.js`);
  const out = createViews();
  for (const [index, { name, rows, extras }] of read(bytes).sheets.entries()) {
    out.begin(index + 1, name);
    addGrid(out, rows);
    out.aside([...new Set(extras)].join('\n').trim());
  }
  return out.views;
}
