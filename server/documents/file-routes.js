import multipart from '@fastify/multipart';
import { z } from 'zod';
import { FORMATS } from '../../domain/formats.js';
import { createOnce } from '../http/create-once.js';
import { sendDownload } from '../http/download.js';
import { parseInput } from '../http/input.js';
import { idParams } from '../http/schemas.js';
import { addVersion, createDocument } from '../workflows/add-document.js';
import { titleOf } from './accept-file.js';
import { assertAclPrincipals } from './acl.js';
import { loadDocument, loadVersion, reloadDocument } from './documents.js';
import { loadFolder } from './folders.js';
import { keepFiles } from './loose-files.js';
import { presentDocument } from './presenters.js';
import { MULTIPART_OPTIONS, documentForm, receiveUpload, versionForm } from './receive-upload.js';
import { documentReply, newDocument } from './schemas.js';

const tags = ['Documents'];
const MAX_VERSION = 2 ** 31 - 1;

export async function fileRoutes(api, context) {
  const { db, storage, events } = context;
  await api.register(multipart, MULTIPART_OPTIONS);

  async function create(request, fields, file) {
    const { actor } = request;
    if (file) {
      // Asked twice: now so that a refusal stores nothing, and again where no change can slip in between.
      await loadFolder(db.read, actor, fields.folderId, 'edit');
      await assertAclPrincipals(db.read, actor.workspaceId, fields.acl ?? []);
      await keepFiles(context, [file]);
    }
    const created = await createOnce(db, request, 'documents', {
      async create(trx, id) {
        await loadFolder(trx, actor, fields.folderId, 'edit');
        await createDocument(trx, actor, { id, ...fields }, file);
      },
      // Its owner may have left themselves out of its ACL.
      readCreated: reloadDocument,
      read: (id) => loadDocument(db.read, actor, id),
    });
    if (file) events.emit('file-stored');
    return presentDocument(db.read, actor, created);
  }

  api.post('/documents', {
    config: {
      documentedBody: {
        'multipart/form-data': documentForm.extend({ file: z.file() }),
        'application/json': newDocument,
      },
    },
    schema: {
      tags,
      summary: 'Upload a document, or create one without a file from JSON',
      response: { 201: documentReply },
    },
    async handler(request, reply) {
      const document = request.isMultipart()
        ? await receiveUpload(request, storage, documentForm, (fields, file) =>
            create(request, { ...fields, title: fields.title || titleOf(file.fileName) }, file),
          )
        : await create(request, parseInput(newDocument, request.body));
      return reply.code(201).send(document);
    },
  });

  api.post('/documents/:id/files', {
    config: { documentedBody: { 'multipart/form-data': versionForm.extend({ file: z.file() }) } },
    schema: { tags, summary: 'Upload the next version', params: idParams, response: { 201: documentReply } },
    async handler(request, reply) {
      const { params } = request;
      await loadDocument(db.read, request.actor, params.id, 'edit');
      const updated = await receiveUpload(request, storage, versionForm, async (_, file) => {
        const { actor } = request;
        await loadDocument(db.read, actor, params.id, 'edit');
        await keepFiles(context, [file]);
        return createOnce(db, request, 'documentVersions', {
          create: async (trx, versionId) =>
            addVersion(trx, actor, await loadDocument(trx, actor, params.id, 'edit'), file, versionId),
          // A rival may add its version before this reply goes out.
          readCreated: async (trx) => presentDocument(trx, actor, await reloadDocument(trx, params.id)),
          read: async () => presentDocument(db.read, actor, await loadDocument(db.read, actor, params.id)),
        });
      });
      events.emit('file-stored');
      return reply.code(201).send(updated);
    },
  });

  api.get('/documents/:id/files/:version', {
    schema: {
      tags,
      summary: "Download a version's bytes",
      params: idParams.extend({ version: z.coerce.number().int().min(0).max(MAX_VERSION) }),
    },
    async handler({ actor, params }, reply) {
      await loadDocument(db.read, actor, params.id);
      const version = await loadVersion(db.read, params.id, params.version);
      const { mimeType } = FORMATS[version.format];
      return sendDownload(reply, await storage.read(version.storageKey), { ...version, mimeType });
    },
  });
}
