import { kindOfMetric } from '../tables.js';
import { COLOURS, LEFT, WIDTH } from './page.js';

const SHOWN = 24;
const ROW_HEIGHT = 28;
const BAR = { x: LEFT + 160, width: 165, height: 7 };
const STATUS_COLOURS = {
  met: COLOURS.success,
  on_track: COLOURS.primary,
  at_risk: COLOURS.warning,
  missed: COLOURS.error,
};

function drawGoal(page, goal, { words, formats }) {
  const { y } = page;
  const colour = STATUS_COLOURS[goal.status] ?? COLOURS.muted;
  const format = formats[kindOfMetric(goal.metric)];
  const small = { size: 7.5, colour: COLOURS.muted, width: 155 };
  page.text(words.metrics[goal.metric], LEFT, y, { width: 155, bold: true });
  page.text(formats.period(goal.periodStart, goal.periodEnd), LEFT, y + 11, small);

  page.box(BAR.x, y + 6, BAR.width, BAR.height, COLOURS.line);
  page.box(BAR.x, y + 6, BAR.width * Math.min(goal.progress ?? 0, 1), BAR.height, colour);
  if (['on_track', 'at_risk'].includes(goal.status)) {
    page.box(BAR.x + (BAR.width * goal.expected) / goal.target - 0.6, y + 3, 1.2, BAR.height + 6, COLOURS.text);
  }

  const x = BAR.x + BAR.width + 12;
  page.text(words.againstTarget(format(goal.actual), format(goal.target)), x, y, { width: 105 });
  if (goal.forecast !== null) page.text(`${words.columns.forecast}: ${format(goal.forecast)}`, x, y + 11, small);
  page.text(words.goalStatuses[goal.status], LEFT, y, { width: WIDTH, align: 'right', bold: true, colour });
  page.y += ROW_HEIGHT;
}

export function drawGoals(page, goals, language) {
  if (goals.length === 0) return;
  const { words } = language;
  page.section(words.sections.goals, ROW_HEIGHT * Math.min(goals.length, 3), words.notes.goals);
  for (const goal of goals.slice(0, SHOWN)) {
    page.makeRoom(ROW_HEIGHT);
    drawGoal(page, goal, language);
  }
  if (goals.length > SHOWN) page.note(words.moreGoals(goals.length - SHOWN));
  page.y -= 8;
}
