import { COLOURS, LEFT, WIDTH } from './page.js';

// Few enough that two tables share a page, and none is split.
const SHOWN = 19;
const HEADER_HEIGHT = 22;
const ROW_HEIGHT = 14;
const FIGURE_WIDTHS = { few: 70, many: 49 };

/** The rows past the busiest become one, so that the table still adds up. */
function shortened(rows, columns, words) {
  if (rows.length <= SHOWN + 1) return rows;
  const [shown, rest] = [rows.slice(0, SHOWN), rows.slice(SHOWN)];
  const sumOf = (valueOf) => rest.reduce((sum, row) => sum + valueOf(row), 0);
  const others = { name: words.others(rest.length) };
  for (const { kind, field } of columns) if (kind === 'count') others[field] = sumOf((row) => row[field]);
  if (others.completed) {
    others.onTimeRate = sumOf((row) => row.onTime) / others.completed;
    others.averageDays = sumOf((row) => row.averageDays * row.completed) / others.completed;
  }
  return [...shown, others];
}

export function drawTable(page, { name, columns, rows, total }, { words, formats }) {
  if (rows.length === 0) return;
  const [first, ...figures] = columns;
  const width = figures.length > 4 ? FIGURE_WIDTHS.many : FIGURE_WIDTHS.few;
  const nameWidth = WIDTH - width * figures.length;
  const xOf = (index) => LEFT + nameWidth + index * width;

  function drawHeader() {
    const style = { size: 7, colour: COLOURS.muted, lines: 2 };
    page.text(first.header, LEFT, page.y, { ...style, width: nameWidth });
    figures.forEach(({ header }, index) =>
      page.text(header, xOf(index) + 2, page.y, { ...style, width: width - 2, align: 'right' }),
    );
    page.rule((page.y += HEADER_HEIGHT) - 3, { colour: COLOURS.muted });
  }

  function drawRow(row, bold) {
    page.text(first.value(row), LEFT, page.y, { width: nameWidth - 4, size: 8, bold });
    figures.forEach(({ kind, value }, index) =>
      page.text(formats[kind](value(row)), xOf(index), page.y, { width, size: 8, bold, align: 'right' }),
    );
    page.rule((page.y += ROW_HEIGHT) - 3);
  }

  const shown = shortened(rows, figures, words);
  page.section(words.sections[name], HEADER_HEIGHT + ROW_HEIGHT * (shown.length + 1), words.notes[name]);
  drawHeader();
  for (const row of shown) drawRow(row, row.bottleneck);
  if (total) drawRow(total, true);
}
