import { z } from 'zod';
import { FORMATS } from '../../domain/formats.js';
import { LIMITS } from '../../domain/limits.js';
import { loadDocument, loadVersion } from '../documents/documents.js';
import { idParams } from '../http/schemas.js';
import { storedPages } from '../search/stored-pages.js';
import { loadSynonyms } from '../search/synonyms.js';
import { createRenderers } from './renderers.js';

const number = z.coerce.number().int().min(1).optional();
const previewQuery = z.object({
  q: z.string().max(LIMITS.query).default('').describe('The search whose words are marked'),
  theme: z.enum(['light', 'dark']).default('light'),
  page: number.describe('Open at the first match on this page, slide or sheet'),
  view: number.describe('Open this view: a page, or a part of a long one'),
  match: number.describe('Open at this match'),
});
const previewReply = z.object({
  html: z.string().describe('A whole page that needs no script and fetches nothing'),
  view: z.int(),
  viewCount: z.int(),
  page: z.int(),
  pageCount: z.int(),
  pageUnit: z.enum(['page', 'slide', 'sheet']).nullable(),
  pageName: z.string().nullable(),
  match: z.int().nullable(),
  matchCount: z.int(),
  nextMatch: z.int().nullable(),
  previousMatch: z.int().nullable(),
});

const isShownAsPicture = (format) => ['pdf', 'image'].includes(FORMATS[format].type);

export async function previewRoutes(api, { db, storage }) {
  const renderers = createRenderers();
  api.addHook('onClose', async () => renderers.close());

  api.get('/documents/:id/preview', {
    schema: {
      tags: ['Documents'],
      summary: 'One view of the current version',
      params: idParams,
      querystring: previewQuery,
      response: { 200: previewReply },
    },
    async handler({ actor, params, query: { q, theme, ...wanted } }) {
      const document = await loadDocument(db.read, actor, params.id);
      const { storageKey, format } = await loadVersion(db.read, document.id, document.version);
      const request = {
        storageKey,
        format,
        q,
        theme,
        wanted,
        synonyms: await loadSynonyms(db.read, actor.workspaceId),
      };
      if (isShownAsPicture(format)) request.storedPages = q ? await storedPages(db.read, document.id) : [];
      return storage.withLocalFile(storageKey, (path) => renderers.render({ ...request, path }));
    },
  });
}
