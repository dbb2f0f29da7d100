import { kindOfFigure } from '../tables.js';
import { COLOURS, LEFT, WIDTH } from './page.js';

const GAP = 7;
const HEIGHT = 76;
const PADDING = 8;

// `better` is the direction of a change for the better, if it has one.
const ROWS = [
  [
    { records: 'tasks', figure: 'completed', better: 1 },
    { records: 'tasks', figure: 'assigned' },
    { records: 'tasks', figure: 'onTimeRate', better: 1 },
    { records: 'tasks', figure: 'overdue', better: -1 },
  ],
  [
    { records: 'tasks', figure: 'averageDays', better: -1 },
    { records: 'loans', figure: 'borrowed' },
    { records: 'loans', figure: 'returnedOnTime', better: 1 },
    { records: 'loans', figure: 'overdue', better: -1 },
  ],
];

function changeOf({ figure, better }, value, before, { words, formats }) {
  const kind = kindOfFigure(figure);
  if (before === null) return { text: '', colour: COLOURS.muted };
  const was = words.was(formats[kind](before));
  if (value === null) return { text: was, colour: COLOURS.muted };
  const change = Math.round((value - before) * (kind === 'rate' ? 1000 : 10)) / 10;
  if (change === 0) return { text: words.noChange, colour: COLOURS.muted };
  const size = formats.count(Math.abs(change));
  const amount = { count: size, rate: words.points(size), days: words.days(size) }[kind];
  const verdict = Math.sign(change) === better ? COLOURS.success : COLOURS.error;
  return { text: `${change > 0 ? '▲' : '▼'} ${amount}, ${was}`, colour: better ? verdict : COLOURS.muted };
}

function drawTile(page, tile, { x, width }, report, language) {
  const { records, figure } = tile;
  const { words, formats } = language;
  const value = report[records][figure];
  const inside = (content, top, style) =>
    page.text(content, x + PADDING, page.y + top, { width: width - PADDING * 1.5, ...style });
  page.box(x, page.y, width, HEIGHT, COLOURS.panel);
  page.box(x, page.y, width, 2, COLOURS.primary);
  inside(words[records][figure], 8, { size: 8, bold: true });
  inside(formats[kindOfFigure(figure)](value), 19, { size: 17, bold: true });
  const { text, colour } = changeOf(tile, value, report.comparison[records][figure], language);
  inside(text, 42, { size: 7, colour });
  const counts = words.partOf(formats.count(report.tasks.onTime), formats.count(report.tasks.completed));
  const meaning =
    figure === 'onTimeRate' && value !== null ? `${words.tasks.onTime}: ${counts}.` : words.explain[records][figure];
  inside(meaning, 54, { size: 6.8, colour: COLOURS.muted, lines: 2 });
}

export function drawTiles(page, report, language) {
  for (const tiles of ROWS) {
    const width = (WIDTH - GAP * (tiles.length - 1)) / tiles.length;
    page.y += GAP;
    tiles.forEach((tile, index) => drawTile(page, tile, { x: LEFT + index * (width + GAP), width }, report, language));
    page.y += HEIGHT;
  }
}
