// One row for each task behind any figure, with a 1 under each figure that it counts in: a column's sum is the figure.
import { TaskReader } from '../../facts/task-packing.js';
import { TASK, figuresOfTask } from '../../figures/definitions.js';
import { taskViewOf } from '../../tasks/visibility.js';
import { loadTasks, openRecords } from '../records.js';
import { wallClock } from './wall-clock.js';

const FIGURES = ['assigned', 'completed', 'onTime', 'late', 'overdue'];
const ANY_FIGURE = FIGURES.reduce((bits, figure) => bits | TASK[figure], 0);
const TASKS_PER_QUERY = 200;

function columnsOf(words, timeZone) {
  const localTime = wallClock(timeZone);
  const text = (header, width, value) => ({ header, width, value });
  return [
    text(words.columns.title, 44, (task) => task.title ?? words.restricted),
    text(words.scopes.project, 24, (task) => task.projectName),
    text(words.columns.step, 16, (task) => task.stepName),
    text(words.columns.assignee, 22, (task) => task.assigneeName),
    text(words.columns.person, 22, (task) => task.personName),
    text(words.columns.status, 14, (task) => words.statuses[task.status]),
    ...['createdAt', 'assignedAt', 'dueAt', 'completedAt'].map((field) => ({
      header: words.columns[field],
      kind: 'time',
      value: (task) => localTime(task[field]),
    })),
    ...FIGURES.map((figure) => ({
      header: words.tasks[figure],
      kind: 'count',
      value: (task) => (task.figures & TASK[figure] ? 1 : 0),
    })),
    text(words.columns.id, 20, (task) => task.id),
  ];
}

async function findTasks(db, input) {
  const { span, fromCreation, pack } = await openRecords(db, 'tasks', input);
  const [codes, figures, completions] = [[], [], []];
  for (const task = new TaskReader(pack); task.next();) {
    const counted = figuresOfTask(task, span, fromCreation) & ANY_FIGURE;
    if (!counted) continue;
    codes.push(task.record);
    figures.push(counted);
    completions.push(task.completedAt);
  }
  // Two open tasks differ by NaN, and so go by their codes.
  const order = [...codes.keys()].sort(
    (one, other) => completions[one] - completions[other] || codes[one] - codes[other],
  );
  return { codes: order.map((index) => codes[index]), figures: order.map((index) => figures[index]) };
}

/** `batches()` gives the rows a few hundred at a time, in order of completion with the open tasks last. */
export async function taskTableOf(db, input, words, assertWanted) {
  const { codes, figures } = await findTasks(db, input);
  const view = await taskViewOf(db, input.actor, input.clock.now);
  const columns = columnsOf(words, input.clock.timeZone);

  async function* batches() {
    for (let first = 0; first < codes.length; first += TASKS_PER_QUERY) {
      await assertWanted();
      const tasks = await loadTasks(db, view, codes.slice(first, first + TASKS_PER_QUERY));
      yield tasks.map((task, index) => {
        task.figures = figures[first + index];
        return columns.map((column) => column.value(task));
      });
    }
  }

  return { columns, count: codes.length, batches };
}
