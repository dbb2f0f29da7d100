import { sql } from 'kysely';
import { z } from 'zod';
import { readableDocuments } from '../documents/access.js';
import { loadDocument, reloadDocument, withDocumentColumns } from '../documents/documents.js';
import { presentDocument, presentDocuments } from '../documents/presenters.js';
import { documentReply, documentSummary } from '../documents/schemas.js';
import { markPending } from '../documents/text-status.js';
import { Problem } from '../errors.js';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { idParams } from '../http/schemas.js';
import { enqueueExtractions } from './queue.js';

const tags = ['Documents'];

const isWorthRetrying = ({ textStatus, textProblem }) => textStatus === 'failed' || textProblem === 'incomplete';

export async function extractionRoutes(api, { db, events }) {
  api.get('/extraction/pending', {
    schema: {
      tags,
      summary: 'The documents whose text is still being read, or could not be, newest first',
      querystring: pageQuery.extend({ status: z.enum(['pending', 'failed']).default('pending') }),
      response: { 200: listOf(documentSummary.extend({ canRetry: z.boolean() })) },
    },
    handler: ({ actor, query }) =>
      paginate(
        withDocumentColumns(readableDocuments(db.read, actor))
          .where('textStatus', '!=', sql.lit('ready'))
          .where('textStatus', '=', query.status),
        query,
        {
          keys: { 'documents.createdAt': 'number', 'documents.id': 'string' },
          descending: true,
          present: async (rows) =>
            (await presentDocuments(db.read, actor, rows)).map((item) => ({
              ...item,
              canRetry: item.can.edit && isWorthRetrying(item),
            })),
        },
      ),
  });

  api.post('/documents/:id/retry-text', {
    schema: {
      tags,
      summary: 'Read again a file whose text could not be read',
      params: idParams,
      response: { 200: documentReply },
    },
    async handler({ actor, params }) {
      const reply = await db.write(async (trx) => {
        const document = await loadDocument(trx, actor, params.id, 'edit');
        if (!isWorthRetrying(document)) throw new Problem('text_not_failed');
        await markPending(trx, document.id);
        await enqueueExtractions(trx, [{ documentId: document.id, version: document.version }]);
        return presentDocument(trx, actor, await reloadDocument(trx, document.id));
      });
      events.emit('file-stored');
      return reply;
    },
  });
}
