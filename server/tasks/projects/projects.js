import { assertPrincipals } from '../../accounts/principals.js';
import { newId } from '../../database/ids.js';
import { foldName } from '../../database/name-keys.js';
import { groupBy, insertRows, isOneOf } from '../../database/rows.js';
import { fieldProblem, found } from '../../errors.js';
import { mayChooseGroup } from './rights.js';

/** The projects that the actor works in, and those of the groups that they lead. */
export const visibleProjects = (db, { actor, isAdmin, visibleIds }) =>
  db
    .selectFrom('projects')
    .selectAll()
    .where('workspaceId', '=', actor.workspaceId)
    .$if(!isAdmin, (query) =>
      query.where((eb) => eb.or([isOneOf('id', visibleIds)(eb), isOneOf('groupId', actor.ledGroupIds)(eb)])),
    );

export const loadProject = async (db, rights, id) =>
  found(await visibleProjects(db, rights).where('id', '=', id).executeTakeFirst());

/** For the reply to a change: whoever hands a project over still gets their answer. */
export const reloadProject = (trx, id) =>
  trx.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** A Map from each project's id to its managers' ids, the first manager first. */
export async function managerIdsOf(db, projectIds) {
  const rows = await db
    .selectFrom('projectManagers')
    .select(['projectId', 'userId'])
    .where(isOneOf('projectId', projectIds))
    .orderBy('position')
    .execute();
  return groupBy(rows, 'projectId', (row) => row.userId);
}

export async function setManagers(trx, projectId, managerIds) {
  await trx.deleteFrom('projectManagers').where('projectId', '=', projectId).execute();
  const rows = managerIds.map((userId, position) => ({ projectId, userId, position }));
  await insertRows(trx, 'projectManagers', rows);
}

/** Checks only what is new, so that a deactivated manager does not stand in the way of other edits. */
export async function assertChoices(trx, rights, { groupId, managerIds = [] }, current = { managerIds: [] }) {
  const { workspaceId } = rights.actor;
  if (groupId !== undefined && groupId !== current.groupId) {
    await assertPrincipals(trx, workspaceId, 'group', groupId ? [groupId] : [], 'groupId');
    if (!mayChooseGroup(rights, groupId)) throw fieldProblem('groupId', 'not_own_group');
  }
  const added = managerIds.filter((managerId) => !current.managerIds.includes(managerId));
  await assertPrincipals(trx, workspaceId, 'user', added, 'managerIds', { active: true });
}

export async function createProject(trx, { id = newId(), workspaceId, name, groupId, managerIds }) {
  await trx
    .insertInto('projects')
    .values({ id, workspaceId, name, nameKey: foldName(name), groupId, createdAt: Date.now() })
    .execute();
  await setManagers(trx, id, managerIds);
}

/** Every workspace starts with one, so that its first task needs no set-up. */
export const createGeneralProject = (trx, workspaceId, administratorId) =>
  createProject(trx, { workspaceId, name: 'General', groupId: null, managerIds: [administratorId] });

export async function updateProject(trx, project, { name = project.name, groupId = project.groupId, managerIds }) {
  await trx
    .updateTable('projects')
    .set({ name, nameKey: foldName(name), groupId })
    .where('id', '=', project.id)
    .execute();
  if (managerIds) await setManagers(trx, project.id, managerIds);
}
