import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { assertPrincipals, namesOf } from '../../accounts/principals.js';
import { containsWords } from '../../database/name-keys.js';
import { isOneOf } from '../../database/rows.js';
import { createOnce } from '../../http/create-once.js';
import { assertUnchanged, changesOf } from '../../http/edit-conflicts.js';
import { authorise, fieldProblem, found } from '../../http/errors.js';
import { listOf, pageQuery, paginate } from '../../http/paging.js';
import { flag, id, idParams, ids, idsInQuery, line, text } from '../../http/schemas.js';
import { endLapsedDelegations } from './delegations.js';
import { createProject, findProject, managerIdsOf, updateProject, visibleProjects } from './projects.js';
import { mayAssign, mayChooseGroup, mayDelegate, mayEditProject, projectRightsOf } from './rights.js';

const tags = ['Projects'];

const fields = { name: line(LIMITS.name), groupId: id.nullable(), managerIds: ids.min(1).max(LIMITS.projectManagers) };

const projectsQuery = pageQuery.extend({
  q: text(LIMITS.name).optional(),
  ids: idsInQuery.optional(),
  assignable: flag.optional().describe('Only those in which the caller may create tasks'),
});

const projectReply = z.object({
  id,
  name: z.string(),
  groupId: id.nullable(),
  groupName: z.string().nullable(),
  managerIds: z.array(id),
  managerNames: z.array(z.string()),
  can: z.object({ edit: z.boolean(), assign: z.boolean(), delegate: z.boolean() }),
});

async function presentProjects(db, rights, rows) {
  const managers = await managerIdsOf(
    db,
    rows.map((row) => row.id),
  );
  const names = await namesOf(db, [...rows.map((row) => row.groupId), ...[...managers.values()].flat()]);
  return rows.map(({ id, name, groupId }) => {
    const managerIds = managers.get(id) ?? [];
    return {
      id,
      name,
      groupId,
      groupName: names.get(groupId) ?? null,
      managerIds,
      managerNames: managerIds.map((managerId) => names.get(managerId)),
      can: { edit: mayEditProject(rights, id), assign: mayAssign(rights, id), delegate: mayDelegate(rights, id) },
    };
  });
}

/** Checks only what is new, so that a deactivated manager does not stand in the way of other edits. */
async function assertChoices(trx, rights, { groupId, managerIds = [] }, current = { managerIds: [] }) {
  const { workspaceId } = rights.actor;
  if (groupId !== undefined && groupId !== current.groupId) {
    await assertPrincipals(trx, workspaceId, 'group', groupId ? [groupId] : [], 'groupId');
    if (!mayChooseGroup(rights, groupId)) throw fieldProblem('groupId', 'not_own_group');
  }
  const added = managerIds.filter((managerId) => !current.managerIds.includes(managerId));
  await assertPrincipals(trx, workspaceId, 'user', added, 'managerIds', { active: true });
}

export async function projectRoutes(api, { db }) {
  const rightsIn = (source, { actor }) => projectRightsOf(source, actor, Date.now());

  // Not through `findProject`: whoever hands a project over still gets their answer.
  async function presentSaved(request, projectId) {
    const rows = await db.read.selectFrom('projects').selectAll().where('id', '=', projectId).execute();
    return (await presentProjects(db.read, await rightsIn(db.read, request), rows))[0];
  }

  async function load(source, rights, projectId) {
    const row = found(await findProject(source, rights, projectId));
    return (await presentProjects(source, rights, [row]))[0];
  }

  api.get('/projects', {
    schema: {
      tags,
      summary: "List the caller's projects",
      querystring: projectsQuery,
      response: { 200: listOf(projectReply) },
    },
    async handler(request) {
      const { q, ids: wanted, assignable } = request.query;
      const rights = await rightsIn(db.read, request);
      const projects = visibleProjects(db.read, rights)
        .$if(Boolean(q), (query) => query.where(containsWords('nameKey', q)))
        .$if(Boolean(wanted), (query) => query.where(isOneOf('id', wanted)))
        .$if(Boolean(assignable) && !rights.isAdmin, (query) => query.where(isOneOf('id', rights.assignableIds)));
      return paginate(projects, request.query, {
        keys: { nameKey: 'string', id: 'string' },
        present: (rows) => presentProjects(db.read, rights, rows),
      });
    },
  });

  api.get('/projects/:id', {
    schema: { tags, summary: 'Read a project', params: idParams, response: { 200: projectReply } },
    handler: async (request) => load(db.read, await rightsIn(db.read, request), request.params.id),
  });

  api.post('/projects', {
    config: { permission: 'projects.manage' },
    schema: {
      tags,
      summary: 'Create a project',
      body: z.object(fields).partial({ groupId: true, managerIds: true }),
      response: { 201: projectReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const project = { workspaceId: actor.workspaceId, groupId: null, managerIds: [actor.id], ...body };
      const projectId = await createOnce(db, request, 'projects', async (trx, newId) => {
        await assertChoices(trx, await rightsIn(trx, request), project);
        await createProject(trx, { ...project, id: newId });
      });
      return reply.code(201).send(await presentSaved(request, projectId));
    },
  });

  api.patch('/projects/:id', {
    schema: {
      tags,
      summary: 'Change a project',
      params: idParams,
      body: changesOf(fields),
      response: { 200: projectReply },
    },
    async handler(request) {
      await db.write(async (trx) => {
        const rights = await rightsIn(trx, request);
        const project = await load(trx, rights, request.params.id);
        authorise(project.can.edit);
        assertUnchanged(project, request.body);
        await assertChoices(trx, rights, request.body, project);
        await updateProject(trx, project, request.body);
        await endLapsedDelegations(trx, request.actor.workspaceId);
      });
      return presentSaved(request, request.params.id);
    },
  });
}
