import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { found } from '../errors.js';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { id, idParams, instantOut, line, noContent } from '../http/schemas.js';
import { forgetSearches, keptSearches, presentKeptSearch, rememberSearch, saveSearch } from './kept-searches.js';
import { queryText, searchFilters } from './schemas.js';

const tags = ['Search'];
const search = z.object({ q: queryText, filters: searchFilters.default({}) });
const keptSearch = z.object({
  id,
  name: z.string().nullable(),
  q: z.string(),
  filters: z.record(z.string(), z.string()),
  createdAt: instantOut,
});

const KINDS = {
  saved: {
    summary: 'Save a search, in place of any of the same name',
    body: search.extend({ name: line(LIMITS.name) }),
    keep: saveSearch,
  },
  recent: { summary: 'Add to the recent searches', body: search, keep: rememberSearch },
};

export async function keptSearchRoutes(api, { db }) {
  for (const [kind, { summary, body, keep }] of Object.entries(KINDS)) {
    api.get(`/searches/${kind}`, {
      schema: {
        tags,
        summary: `Your ${kind} searches, newest first`,
        querystring: pageQuery,
        response: { 200: listOf(keptSearch) },
      },
      handler: ({ actor, query }) =>
        paginate(keptSearches(db.read, actor, kind), query, {
          keys: { createdAt: 'number', id: 'string' },
          descending: true,
          present: (rows) => rows.map(presentKeptSearch),
        }),
    });

    api.post(`/searches/${kind}`, {
      schema: { tags, summary, body, response: { 201: keptSearch } },
      async handler(request, reply) {
        const row = await db.write((trx) => keep(trx, request.actor, request.body));
        return reply.code(201).send(presentKeptSearch(row));
      },
    });

    api.delete(`/searches/${kind}/:id`, {
      schema: { tags, summary: `Forget a ${kind} search`, params: idParams, response: noContent },
      async handler({ actor, params }, reply) {
        const forget = (trx) => forgetSearches(trx, actor, kind).where('id', '=', params.id).returning('id');
        found(await db.write((trx) => forget(trx).executeTakeFirst()));
        return reply.code(204).send();
      },
    });
  }

  api.delete('/searches/recent', {
    schema: { tags, summary: 'Forget all your recent searches', response: noContent },
    async handler({ actor }, reply) {
      await db.write((trx) => forgetSearches(trx, actor, 'recent').execute());
      return reply.code(204).send();
    },
  });
}
