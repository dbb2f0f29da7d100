// Every value axis starts at zero.
import { COLOURS, LEFT, WIDTH } from './page.js';

export const CHART_HEIGHT = 118;
const PLOT_HEIGHT = 100;
const AXIS_WIDTH = 36;
const PLOT = { x: LEFT + AXIS_WIDTH, width: WIDTH - AXIS_WIDTH };
const SECTIONS = 4;
const LABEL = { size: 7, colour: COLOURS.muted };
const LABEL_GAP = 10;

/** The least round number that holds `highest` and gives whole numbers on the grid. */
export function axisTop(highest) {
  const least = Math.max(1, highest / SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const steps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10].map((factor) => factor * magnitude);
  return steps.find((step) => Number.isInteger(step) && step >= least) * SECTIONS;
}

/** Draws the grid and as many labels as fit, and gives the scales. */
function drawAxes(page, labels, top, format) {
  const bottom = page.y + 4 + PLOT_HEIGHT;
  const slot = PLOT.width / labels.length;
  const yOf = (value) => bottom - (value / top) * PLOT_HEIGHT;
  const xOf = (index) => PLOT.x + slot * (index + 0.5);
  for (let section = 0; section <= SECTIONS; section++) {
    const value = (top * section) / SECTIONS;
    page.rule(yOf(value), { ...PLOT, colour: section ? COLOURS.line : COLOURS.muted });
    page.text(format(value), LEFT - 10, yOf(value) - 4, { ...LABEL, width: AXIS_WIDTH + 5, align: 'right' });
  }
  const width = Math.max(...labels.map((label) => page.widthOf(label, LABEL.size))) + LABEL_GAP / 2;
  for (let index = 0; index < labels.length; index += Math.ceil(width / slot)) {
    page.text(labels[index], xOf(index) - width / 2, bottom + 5, { ...LABEL, width, align: 'center' });
  }
  page.y += CHART_HEIGHT;
  return { xOf, yOf, slot, bottom };
}

function drawLegend(page, series) {
  let x = LEFT + WIDTH;
  for (const { label, colour } of series.toReversed()) {
    x -= page.widthOf(label, 8) + 24;
    page.box(x + 10, page.y - 16, 8, 8, colour);
    page.text(label, x + 22, page.y - 16.5, { size: 8 });
  }
}

/** Two series, one pale and one dark, so that they differ in grey too. Each is `{ label, values }`. */
export function drawBars(page, labels, pair, format) {
  const series = pair.map((one, index) => ({ ...one, colour: index ? COLOURS.primary : COLOURS.pale }));
  drawLegend(page, series);
  const top = axisTop(Math.max(...series.flatMap(({ values }) => values)));
  const { xOf, yOf, slot, bottom } = drawAxes(page, labels, top, format);
  const width = Math.min(slot * 0.38, 22);
  series.forEach(({ values, colour }, side) =>
    values.forEach((value, index) =>
      page.box(xOf(index) + (side - 1) * width, yOf(value), width, bottom - yOf(value), colour),
    ),
  );
}

/** Fractions from 0 to 1. A null leaves a gap. */
export function drawRateLine(page, labels, values, format) {
  const { xOf, yOf, slot } = drawAxes(page, labels, 1, format);
  values.forEach((value, index) => {
    if (value === null) return;
    const before = values[index - 1] ?? null;
    if (before !== null) {
      page.doc
        .moveTo(xOf(index - 1), yOf(before))
        .lineTo(xOf(index), yOf(value))
        .lineWidth(1.3)
        .stroke(COLOURS.success);
    }
    page.doc.circle(xOf(index), yOf(value), Math.min(2.2, Math.max(slot / 3, 0.7))).fill(COLOURS.success);
  });
}

export const COUNT_ROW_HEIGHT = 21;

/** A titled list of `{ label, count }`, each over a bar. */
export function drawCounts(page, { title, rows, colour }, { x, width }, format) {
  page.text(title, x, page.y, { width, size: 9, bold: true });
  const highest = Math.max(1, ...rows.map((row) => row.count));
  rows.forEach(({ label, count }, index) => {
    const y = page.y + 18 + index * COUNT_ROW_HEIGHT;
    page.text(label, x, y, { width: width - 30, size: 8 });
    page.text(format(count), x, y, { width, size: 8, bold: true, align: 'right' });
    page.box(x, y + 11, width, 4, COLOURS.panel);
    page.box(x, y + 11, (width * count) / highest, 4, colour);
  });
}
