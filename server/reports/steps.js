// The breakdown by process step.
import { sql } from 'kysely';
import { groupBy, isAmong } from '../database/rows.js';

const OUTSIDE_PROCESSES = { id: null, name: null, processId: null, processName: null, plannedDays: null };

/** The steps of these processes in order, each as its latest version has it. Steps that were removed come last. */
async function loadSteps(db, processIds) {
  if (processIds.length === 0) return [];
  const { rows: versions } = await sql`
    select p."id", p."name", v."steps" from "processes" p join "processVersions" v on v."processId" = p."id"
    where ${isAmong(db, 'p.id', processIds)} order by p."nameKey", p."id", v."version" desc`.execute(db);
  const steps = new Map();
  for (const { id: processId, name: processName, steps: json } of versions) {
    for (const { id, name, durationDays } of JSON.parse(json)) {
      if (!steps.has(id)) steps.set(id, { id, name, processId, processName, plannedDays: durationDays });
    }
  }
  return [...steps.values()];
}

const daysOverPlan = ({ averageDays, plannedDays }) => (averageDays === null ? 0 : averageDays - plannedDays);

function markBottleneck(stepsOfProcess) {
  const slowest = stepsOfProcess.reduce((worst, step) => (daysOverPlan(step) > daysOverPlan(worst) ? step : worst));
  slowest.bottleneck = daysOverPlan(slowest) > 0;
}

export async function presentSteps(db, { byStep, processes }, idOf) {
  const tallies = new Map(Array.from(byStep, ([code, tally]) => [idOf(code), tally]));
  const present = (step) => {
    const tally = tallies.get(step.id);
    // Finished tasks are held to the plan that they were given, which may since have changed.
    const plannedDays = step.id && tally.completed ? tally.daysPlanned / tally.completed : step.plannedDays;
    return Object.assign(tally.figuresWithWorkload(), step, { plannedDays, bottleneck: false });
  };
  const steps = await loadSteps(db, [...processes].map(idOf));
  const rows = steps.filter((step) => tallies.has(step.id)).map(present);
  for (const stepsOfProcess of groupBy(rows, 'processId').values()) markBottleneck(stepsOfProcess);
  return tallies.has(null) ? [...rows, present(OUTSIDE_PROCESSES)] : rows;
}
