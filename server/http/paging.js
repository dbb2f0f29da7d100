import { sql } from 'kysely';
import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { Problem } from '../errors.js';
import { encodeCursor } from './reply-values.js';
import { storable } from './schemas.js';

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(50),
  cursor: z.string().max(4000).optional(),
});

export const listOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export function decodeCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Problem('bad_cursor');
  }
}

const CURSOR_VALUES = { number: z.int(), string: z.string().overwrite(storable) };

/**
 * One page by key, which costs the same at any depth and repeats nothing when rows are added.
 * `keys` maps the ordering columns to their types, as in `{ 'tasks.dueAt': 'number', 'tasks.id': 'string' }`. Each is
 * selected under its own name and never null, and together they are unique. `present` turns a page of rows into items.
 */
export async function paginate(query, { limit, cursor }, { keys, descending = false, present = (rows) => rows }) {
  const columns = Object.keys(keys);
  let page = columns.reduce((ordered, column) => ordered.orderBy(column, descending ? 'desc' : 'asc'), query);
  if (cursor) {
    const values = decodeCursor(cursor, z.tuple(Object.values(keys).map((type) => CURSOR_VALUES[type])));
    const position = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
    page = page.where(position, descending ? '<' : '>', sql`(${sql.join(values)})`);
  }
  const rows = await page.limit(limit + 1).execute();
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: await present(rows.slice(0, limit)),
    nextCursor: last ? encodeCursor(columns.map((column) => last[column.split('.').at(-1)])) : null,
  };
}
