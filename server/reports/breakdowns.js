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
  const breakdowns = [tasks.byPerson, tasks.byProject, tasks.byGroup, tasks.byStep, loans.byPerson];
  const codes = new Set([...breakdowns.flatMap((rows) => [...rows.keys()]), ...tasks.processOfStep.values()]);
  const names = await namesOfCodes(db, [...codes]);

  const present = (breakdown, type, more) =>
    Array.from(breakdown, ([code, tally]) => {
      const { id, name } = names.get(code) ?? NOBODY;
      const canViewReport = id !== null && maySeeReport(viewer, type, id);
      return Object.assign(tally.figures(), { id, name, canViewReport }, more?.(tally));
    });
  const presentTasks = (breakdown, type) =>
    present(breakdown, type, ({ open }) => ({ open })).sort(busiestFirst('completed'));

  return {
    byPerson: presentTasks(tasks.byPerson, 'user'),
    byProject: presentTasks(tasks.byProject, 'project'),
    byGroup: presentTasks(tasks.byGroup, 'group'),
    byStep: await presentSteps(db, tasks, (code) => names.get(code)?.id ?? null),
    loansByPerson: present(loans.byPerson, 'user').sort(busiestFirst('borrowed')),
  };
}
