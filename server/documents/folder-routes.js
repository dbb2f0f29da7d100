import { z } from 'zod';
import { authorise } from '../errors.js';
import { createOnce } from '../http/create-once.js';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { id, idParams, noContent } from '../http/schemas.js';
import { deleteFolder } from '../workflows/delete-folder.js';
import { createFolder, editFolder, findFolder, loadFolder } from './folders.js';
import { sharedFolders, subfolders } from './lists.js';
import { mayChange } from './policy.js';
import { presentFolder, presentFolders } from './presenters.js';
import { folderFields, folderReply, listedFolder } from './schemas.js';

const tags = ['Folders'];

export async function folderRoutes(api, { db }) {
  const listFolders = (folders, { actor, query }, parentId) =>
    paginate(folders, query, {
      keys: { 'folders.sortKey': 'string', 'folders.id': 'string' },
      async present(rows) {
        const summaries = await presentFolders(db.read, actor, rows);
        return summaries.map((folder, index) => ({
          ...folder,
          parentId,
          hasSubfolders: Boolean(rows[index].hasSubfolders),
        }));
      },
    });

  api.get('/folders', {
    schema: {
      tags,
      summary: 'The subfolders of a folder (by default the root), by name',
      querystring: pageQuery.extend({ parentId: id.optional() }),
      response: { 200: listOf(listedFolder) },
    },
    async handler(request) {
      const { actor, query } = request;
      const parent = await loadFolder(db.read, actor, query.parentId ?? actor.rootFolderId);
      return listFolders(subfolders(db.read, actor, parent.id), request, parent.id);
    },
  });

  api.get('/shared/folders', {
    schema: {
      tags,
      summary: 'Readable folders inside unreadable ones',
      querystring: pageQuery,
      response: { 200: listOf(listedFolder) },
    },
    handler: (request) => listFolders(sharedFolders(db.read, request.actor), request, null),
  });

  api.get('/folders/:id', {
    schema: { tags, summary: 'A folder', params: idParams, response: { 200: folderReply } },
    handler: async ({ actor, params }) => presentFolder(db.read, actor, await loadFolder(db.read, actor, params.id)),
  });

  api.post('/folders', {
    schema: {
      tags,
      summary: 'Create a folder',
      body: z.object(folderFields).partial({ acl: true }),
      response: { 201: folderReply },
    },
    async handler(request, reply) {
      const { actor, body } = request;
      const created = await createOnce(db, request, 'folders', {
        create: (trx, folderId) => createFolder(trx, actor, { id: folderId, ...body }),
        // Its creator may have left themselves out of its ACL.
        readCreated: (trx, folderId) => findFolder(trx, actor, folderId),
        read: (folderId) => loadFolder(db.read, actor, folderId),
      });
      return reply.code(201).send(await presentFolder(db.read, actor, created));
    },
  });

  api.patch('/folders/:id', {
    schema: {
      tags,
      summary: 'Rename or move a folder, or set its ACL',
      params: idParams,
      body: changesOf(folderFields),
      response: { 200: folderReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        const folder = await loadFolder(trx, actor, params.id);
        authorise(mayChange(folder.can, body));
        assertUnchanged(await presentFolder(trx, actor, folder), body);
        await editFolder(trx, actor, folder, body);
        return presentFolder(trx, actor, await findFolder(trx, actor, folder.id));
      }),
  });

  api.delete('/folders/:id', {
    schema: { tags, summary: 'Delete an empty folder', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => deleteFolder(trx, await loadFolder(trx, actor, params.id, 'manage')));
      return reply.code(204).send();
    },
  });
}
