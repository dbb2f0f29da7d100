import { assertPrincipals } from '../../accounts/principals.js';
import { newId } from '../../database/ids.js';
import { foldName } from '../../database/name-keys.js';

/** The workspace's processes as they stand, with `steps` still as JSON. */
export const currentProcesses = (db, workspaceId) =>
  db
    .selectFrom('processes')
    .innerJoin('processVersions', (join) =>
      join.onRef('processId', '=', 'processes.id').onRef('processVersions.version', '=', 'processes.version'),
    )
    .select(['id', 'workspaceId', 'name', 'nameKey', 'processes.version', 'steps'])
    .where('workspaceId', '=', workspaceId)
    .where('deletedAt', 'is', null);

export const withParsedSteps = (row) => ({ ...row, steps: JSON.parse(row.steps) });

export async function findProcess(db, workspaceId, id) {
  const row = await currentProcesses(db, workspaceId).where('id', '=', id).executeTakeFirst();
  return row && withParsedSteps(row);
}

/** The process as it was when this task's first step began. */
export async function processOfTask(db, { processId, processVersion }) {
  const row = await db
    .selectFrom('processVersions')
    .innerJoin('processes', 'processes.id', 'processId')
    .select(['id', 'name', 'processVersions.version', 'steps'])
    .where('processId', '=', processId)
    .where('processVersions.version', '=', processVersion)
    .executeTakeFirstOrThrow();
  return withParsedSteps(row);
}

async function assertAssignees(trx, workspaceId, steps) {
  for (const [index, { defaultAssignee }] of steps.entries()) {
    const { principalType, principalId } = defaultAssignee;
    const field = `steps.${index}.defaultAssignee.principalId`;
    await assertPrincipals(trx, workspaceId, principalType, [principalId], field, { active: true });
  }
}

/** A step keeps its id through edits, so that reports can follow it. */
async function addVersion(trx, process, steps) {
  await assertAssignees(trx, process.workspaceId, steps);
  const unclaimedIds = new Set(process.steps.map((step) => step.id));
  const identified = steps.map((step) => ({ ...step, id: unclaimedIds.delete(step.id) ? step.id : newId() }));
  await trx
    .insertInto('processVersions')
    .values({ processId: process.id, version: process.version + 1, steps: JSON.stringify(identified) })
    .execute();
}

export async function createProcess(trx, { id, workspaceId, name, steps }) {
  await trx
    .insertInto('processes')
    .values({ id, workspaceId, name, nameKey: foldName(name), version: 1 })
    .execute();
  await addVersion(trx, { id, workspaceId, version: 0, steps: [] }, steps);
}

export async function updateProcess(trx, process, { name = process.name, steps }) {
  if (steps) await addVersion(trx, process, steps);
  await trx
    .updateTable('processes')
    .set({ name, nameKey: foldName(name), version: process.version + (steps ? 1 : 0) })
    .where('id', '=', process.id)
    .execute();
}

/** Its rows stay, for the tasks that still follow it. */
export const deleteProcess = (trx, id) =>
  trx.updateTable('processes').set({ deletedAt: Date.now() }).where('id', '=', id).execute();
