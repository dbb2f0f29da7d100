import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { authorise } from '../errors.js';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { id, idParams, ids, noContent } from '../http/schemas.js';
import { binDocument, restoreDocument } from '../workflows/delete-document.js';
import { editDocument } from '../workflows/edit-document.js';
import { unableToOpen } from './attachments.js';
import { loadDocument, reloadDocument } from './documents.js';
import { loadFolder } from './folders.js';
import { binnedDocuments, documentsIn, sharedDocuments } from './lists.js';
import { mayChange } from './policy.js';
import { presentDocument, presentDocuments } from './presenters.js';
import { documentFields, documentReply, documentSummary } from './schemas.js';

const tags = ['Documents'];
const listed = { 200: listOf(documentSummary) };
const BY_TITLE = { keys: { 'documents.sortKey': 'string', 'documents.id': 'string' } };
const LAST_DELETED_FIRST = { keys: { 'documents.deletedAt': 'number', 'documents.id': 'string' }, descending: true };

export async function documentRoutes(api, { db }) {
  const listDocuments = (documents, { actor, query }, order) =>
    paginate(documents, query, { ...order, present: (rows) => presentDocuments(db.read, actor, rows) });

  api.get('/documents', {
    schema: {
      tags,
      summary: 'The documents in a folder (by default the root), by title',
      querystring: pageQuery.extend({ folderId: id.optional() }),
      response: listed,
    },
    async handler(request) {
      const { actor, query } = request;
      const folder = await loadFolder(db.read, actor, query.folderId ?? actor.rootFolderId);
      return listDocuments(documentsIn(db.read, actor, folder.id), request, BY_TITLE);
    },
  });

  api.get('/shared/documents', {
    schema: { tags, summary: 'Readable documents in unreadable folders', querystring: pageQuery, response: listed },
    handler: (request) => listDocuments(sharedDocuments(db.read, request.actor), request, BY_TITLE),
  });

  api.get('/bin', {
    schema: {
      tags,
      summary: 'The deleted documents that the caller may restore',
      querystring: pageQuery,
      response: listed,
    },
    handler: async (request) =>
      listDocuments(await binnedDocuments(db.read, request.actor), request, LAST_DELETED_FIRST),
  });

  api.get('/documents/:id', {
    schema: { tags, summary: 'A document', params: idParams, response: { 200: documentReply } },
    handler: async ({ actor, params }) =>
      presentDocument(db.read, actor, await loadDocument(db.read, actor, params.id)),
  });

  api.patch('/documents/:id', {
    schema: {
      tags,
      summary: 'Edit or move a document, or set its ACL',
      params: idParams,
      body: changesOf(documentFields),
      response: { 200: documentReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        const document = await loadDocument(trx, actor, params.id);
        authorise(mayChange(document.can, body));
        if (body.expected) assertUnchanged(await presentDocument(trx, actor, document), body);
        await editDocument(trx, actor, document, body);
        return presentDocument(trx, actor, await reloadDocument(trx, document.id));
      }),
  });

  api.delete('/documents/:id', {
    schema: { tags, summary: 'Move a document to the bin', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => binDocument(trx, actor, await loadDocument(trx, actor, params.id, 'manage')));
      return reply.code(204).send();
    },
  });

  api.post('/documents/:id/restore', {
    schema: { tags, summary: 'Take a document out of the bin', params: idParams, response: { 200: documentReply } },
    handler: ({ actor, params }) =>
      db.write(async (trx) => {
        await restoreDocument(trx, await loadDocument(trx, actor, params.id, 'manage', { binned: true }));
        return presentDocument(trx, actor, await reloadDocument(trx, params.id));
      }),
  });

  api.post('/documents/readers-check', {
    schema: {
      tags,
      summary: 'Which of these people and groups cannot open these documents',
      body: z.object({ documentIds: z.array(id).max(LIMITS.pageSize), principalIds: ids }),
      response: {
        200: z.object({
          items: z.array(z.object({ documentId: id, title: z.string(), count: z.int(), names: z.array(z.string()) })),
        }),
      },
    },
    handler: async ({ actor, body }) => ({
      items: await unableToOpen(db.read, actor, body.documentIds, body.principalIds),
    }),
  });
}
