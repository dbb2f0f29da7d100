import { namesOf } from '../../accounts/principals.js';

export async function presentProcesses(db, processes) {
  const assigneeIds = processes.flatMap(({ steps }) => steps.map((each) => each.defaultAssignee.principalId));
  const names = await namesOf(db, assigneeIds);
  return processes.map(({ id, name, steps }) => ({
    id,
    name,
    steps: steps.map((each) => ({ ...each, assigneeName: names.get(each.defaultAssignee.principalId) ?? null })),
  }));
}

export const presentProcess = async (db, process) => (await presentProcesses(db, [process]))[0];
