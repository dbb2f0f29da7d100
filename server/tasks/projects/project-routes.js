import { containsWords } from '../../database/name-keys.js';
import { isOneOf } from '../../database/rows.js';
import { authorise } from '../../errors.js';
import { createOnce } from '../../http/create-once.js';
import { assertUnchanged } from '../../http/edit-conflicts.js';
import { listOf, paginate } from '../../http/paging.js';
import { idParams } from '../../http/schemas.js';
import { endLapsedDelegations } from './delegations.js';
import { presentProject, presentProjects } from './presenters.js';
import {
  assertChoices,
  createProject,
  loadProject,
  reloadProject,
  updateProject,
  visibleProjects,
} from './projects.js';
import { projectRightsOf } from './rights.js';
import { newProject, projectChanges, projectReply, projectsQuery } from './schemas.js';

const tags = ['Projects'];

async function readProject(db, actor, id) {
  const rights = await projectRightsOf(db, actor);
  return presentProject(db, rights, await loadProject(db, rights, id));
}

const readSaved = async (trx, actor, id) =>
  presentProject(trx, await projectRightsOf(trx, actor), await reloadProject(trx, id));

export async function projectRoutes(api, { db }) {
  api.get('/projects', {
    schema: {
      tags,
      summary: "List the caller's projects",
      querystring: projectsQuery,
      response: { 200: listOf(projectReply) },
    },
    async handler(request) {
      const { q, ids: wanted, assignable } = request.query;
      const rights = await projectRightsOf(db.read, request.actor);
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
    handler: ({ actor, params }) => readProject(db.read, actor, params.id),
  });

  api.post('/projects', {
    config: { permission: 'projects.manage' },
    schema: {
      tags,
      summary: 'Create a project',
      body: newProject,
      response: { 201: projectReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const project = { workspaceId: actor.workspaceId, groupId: null, managerIds: [actor.id], ...body };
      const created = await createOnce(db, request, 'projects', {
        async create(trx, id) {
          await assertChoices(trx, await projectRightsOf(trx, actor), project);
          await createProject(trx, { ...project, id });
        },
        readCreated: (trx, id) => readSaved(trx, actor, id),
        read: (id) => readProject(db.read, actor, id),
      });
      return reply.code(201).send(created);
    },
  });

  api.patch('/projects/:id', {
    schema: {
      tags,
      summary: 'Change a project',
      params: idParams,
      body: projectChanges,
      response: { 200: projectReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        const project = await readProject(trx, actor, params.id);
        authorise(project.can.edit);
        assertUnchanged(project, body);
        await assertChoices(trx, await projectRightsOf(trx, actor), body, project);
        await updateProject(trx, project, body);
        await endLapsedDelegations(trx, actor.workspaceId);
        return readSaved(trx, actor, project.id);
      }),
  });
}
