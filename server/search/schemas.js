import { z } from 'zod';
import { DOCUMENT_TYPES } from '../../domain/formats.js';
import { LIMITS } from '../../domain/limits.js';
import { listOf, pageQuery } from '../http/paging.js';
import { day, flag, id, instantOut, line, storable } from '../http/schemas.js';
import { FIELDS } from './index/layout.js';

// Not trimmed: a space at the end says that the last word is whole. Counted in characters, as an emoji is two units.
export const queryText = z
  .string()
  .overwrite((q) => storable(q.replaceAll('\0', ' ')))
  .refine((q) => [...q].length <= LIMITS.query, `expected at most ${LIMITS.query} characters`)
  .default('');

// A form sends an empty value for a filter that is not set.
const unlessEmpty = (schema) => z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

export const searchFilters = z.object({
  type: unlessEmpty(z.enum(DOCUMENT_TYPES)),
  folder: unlessEmpty(id.describe('Includes its subfolders')),
  owner: unlessEmpty(id),
  tag: unlessEmpty(line(LIMITS.tag)),
  from: unlessEmpty(day),
  to: unlessEmpty(day),
  sort: unlessEmpty(z.enum(['relevance', 'newest'])),
});

export const searchQuery = searchFilters.extend({
  q: queryText,
  lendable: flag.optional(),
  asTyped: flag.optional().describe('Correct no spelling'),
  facets: flag.optional(),
  limit: pageQuery.shape.limit.default(20),
  cursor: z.string().max(12_000).optional(),
});

const weight = z.number().min(0).max(1e6);

export const searchCursor = z.object({
  after: z.object({ measure: z.number(), updatedAt: z.int(), id }),
  basis: z.object({
    averageWords: z.int().positive(),
    rarities: z.array(weight).optional(),
    closeFrom: z.number().optional(),
    related: z
      .array(z.tuple([z.string().regex(/^[\p{L}\p{N}\p{M}\ufffd]{1,64}$/u), weight]))
      .max(50)
      .optional(),
  }),
});

const parts = z.array(z.object({ text: z.string(), hit: z.boolean() }));

export const hit = z.object({
  id,
  title: z.string(),
  titleParts: parts,
  fileName: z.string().nullable(),
  type: z.enum(DOCUMENT_TYPES).nullable(),
  format: z.string().nullable(),
  version: z.int(),
  tags: z.array(z.string()),
  matchedTags: z.array(z.string()),
  matchedIn: z.enum(FIELDS).nullable(),
  snippet: parts,
  snippetCut: z.object({ start: z.boolean(), end: z.boolean() }),
  page: z.int().nullable(),
  pageUnit: z.string().nullable(),
  folderId: id.nullable(),
  folderPath: z.array(z.object({ id, name: z.string() })),
  ownerId: id,
  ownerName: z.string(),
  updatedAt: instantOut,
  sizeBytes: z.int(),
  lendable: z.boolean(),
  loanStatus: z.string(),
  textStatus: z.string(),
});

const facet = z.array(z.object({ value: z.string(), label: z.string(), count: z.int() }));
const dateFacet = z.array(z.object({ value: z.string(), from: day, count: z.int() }));

export const searchReply = listOf(hit).extend({
  total: z.int(),
  totalIsExact: z.boolean(),
  correctedQuery: z.string().nullable(),
  partial: z.boolean(),
  dropFilters: z.array(z.object({ filter: z.string(), count: z.int() })),
  facets: z.object({ type: facet, owner: facet, folder: facet, tag: facet, date: dateFacet }).optional(),
});
