import { z } from 'zod';
import { decodeCursor, listOf, pageQuery } from '../http/paging.js';
import { idParams } from '../http/schemas.js';
import { hit, searchCursor, searchQuery, searchReply } from './schemas.js';

const tags = ['Search'];
const SEARCH = new URL('run-search.js', import.meta.url);
const SIMILAR = new URL('similar.js', import.meta.url);

export async function findingRoutes(api, { lanes }) {
  api.get('/search', {
    config: { headStart: true },
    schema: {
      tags,
      summary: 'Readable documents by title, tags, description and text, best first',
      querystring: searchQuery,
      response: { 200: searchReply },
    },
    async handler(request, reply) {
      const { query } = request;
      const cursor = query.cursor ? decodeCursor(query.cursor, searchCursor) : undefined;
      const json = await request.readAsActor((actor) =>
        lanes.run('search', SEARCH, 'searchAsJson', { actor, query, cursor, now: Date.now() }),
      );
      return reply.type('application/json').send(json);
    },
  });

  api.get('/documents/:id/similar', {
    schema: {
      tags,
      summary: 'The readable documents most like this one',
      params: idParams,
      querystring: z.object({ limit: pageQuery.shape.limit.default(5) }),
      response: { 200: listOf(hit) },
    },
    async handler({ actor, params, query }) {
      const input = { actor, documentId: params.id, limit: query.limit };
      return { items: await lanes.run('search', SIMILAR, 'similarDocuments', input), nextCursor: null };
    },
  });
}
