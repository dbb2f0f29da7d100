import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { sortKeyOf } from '../database/name-keys.js';
import { Problem, found } from '../errors.js';
import { createOnce } from '../http/create-once.js';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { listOf, pageQuery, paginate } from '../http/paging.js';
import { id, idParams, line, noContent } from '../http/schemas.js';
import { loadSynonyms } from './synonyms.js';
import { fold } from './text/fold.js';

const tags = ['Search'];
const config = { permission: 'admin' };

const wordsOf = (term) =>
  term
    .split(/[\s\p{P}]+/u)
    .map(fold)
    .join(' ')
    .trim();
const terms = z
  .array(line(LIMITS.synonymTerm).refine(wordsOf, 'expected a letter or a digit'))
  .max(LIMITS.synonymTerms)
  .overwrite((all) => all.filter((term, index) => all.findIndex((other) => wordsOf(other) === wordsOf(term)) === index))
  .min(2, 'expected at least two different terms');
const synonymReply = z.object({ id, terms: z.array(z.string()) });

const synonymsOf = (db, actor) => db.selectFrom('synonyms').selectAll().where('workspaceId', '=', actor.workspaceId);
const present = (row) => ({ id: row.id, terms: JSON.parse(row.terms) });
const columnsOf = (body) => ({ terms: JSON.stringify(body.terms), sortKey: sortKeyOf(body.terms[0]) });
const loadSynonym = async (db, actor, synonymId) =>
  present(found(await synonymsOf(db, actor).where('id', '=', synonymId).executeTakeFirst()));

export async function synonymRoutes(api, { db }) {
  api.get('/synonyms', {
    config,
    schema: {
      tags,
      summary: 'Groups of terms that find each other',
      querystring: pageQuery,
      response: { 200: listOf(synonymReply) },
    },
    handler: ({ actor, query }) =>
      paginate(synonymsOf(db.read, actor), query, {
        keys: { sortKey: 'string', id: 'string' },
        present: (rows) => rows.map(present),
      }),
  });

  api.post('/synonyms', {
    config,
    schema: { tags, summary: 'Add a group of synonyms', body: z.object({ terms }), response: { 201: synonymReply } },
    async handler(request, reply) {
      const { workspaceId } = request.actor;
      const created = await createOnce(db, request, 'synonyms', {
        async create(trx, synonymId) {
          const { length } = await loadSynonyms(trx, workspaceId);
          if (length >= LIMITS.synonymGroups) throw new Problem('too_many_synonyms', { limit: LIMITS.synonymGroups });
          await trx
            .insertInto('synonyms')
            .values({ id: synonymId, workspaceId, ...columnsOf(request.body) })
            .execute();
        },
        read: (synonymId) => loadSynonym(db.read, request.actor, synonymId),
      });
      return reply.code(201).send(created);
    },
  });

  api.patch('/synonyms/:id', {
    config,
    schema: {
      tags,
      summary: 'Change a group of synonyms',
      params: idParams,
      body: changesOf({ terms }),
      response: { 200: synonymReply },
    },
    handler: ({ actor, params, body }) =>
      db.write(async (trx) => {
        assertUnchanged(await loadSynonym(trx, actor, params.id), body);
        if (body.terms) await trx.updateTable('synonyms').set(columnsOf(body)).where('id', '=', params.id).execute();
        return loadSynonym(trx, actor, params.id);
      }),
  });

  api.delete('/synonyms/:id', {
    config,
    schema: { tags, summary: 'Delete a group of synonyms', params: idParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write(async (trx) => {
        await loadSynonym(trx, actor, params.id);
        await trx.deleteFrom('synonyms').where('id', '=', params.id).execute();
      });
      return reply.code(204).send();
    },
  });
}
