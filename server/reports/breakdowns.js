// Gives the rows of a report's breakdowns their names and their order.
import { namesOfCodes } from '../facts/codes.js';
import { maySeeReport } from '../figures/policy.js';
import { presentSteps } from './steps.js';

const NOBODY = { id: null, name: null };

const byName = (one, other) => (one.name < other.name ? -1 : Number(one.name > other.name));

/** The busiest first, and the row without an id last. */
const busiestFirst = (figure) => (one, other) =>
  (one.id === null) - (other.id === null) || other[figure] - one[figure] || byName(one, other);

export async function presentBreakdowns(db, viewer, tasks, loans) {
  const names = await namesOfCodes(db, {
    users: [...tasks.byPerson.keys(), ...loans.byPerson.keys()],
    projects: [...tasks.byProject.keys()],
    groups: [...tasks.byGroup.keys()],
    others: [...tasks.byStep.keys(), ...tasks.processes],
  });

  const rowOf = (type, code, figures) => {
    const { id, name } = names.get(code) ?? NOBODY;
    figures.id = id;
    figures.name = name;
    figures.canViewReport = id !== null && maySeeReport(viewer, type, id);
    return figures;
  };
  const presentTasks = (breakdown, type) =>
    Array.from(breakdown, ([code, tally]) => rowOf(type, code, tally.figuresWithWorkload())).sort(
      busiestFirst('completed'),
    );
  const loanRows = Array.from(loans.byPerson, ([code, tally]) => rowOf('user', code, tally.figures()));

  return {
    byPerson: presentTasks(tasks.byPerson, 'user'),
    byProject: presentTasks(tasks.byProject, 'project'),
    byGroup: presentTasks(tasks.byGroup, 'group'),
    byStep: await presentSteps(db, tasks, (code) => names.get(code)?.id ?? null),
    loansByPerson: loanRows.sort(busiestFirst('borrowed')),
  };
}
