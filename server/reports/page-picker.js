import { z } from 'zod';
import { Problem } from '../errors.js';
import { findCodes } from '../facts/codes.js';
import { decodeCursor } from '../http/paging.js';
import { encodeCursor } from '../http/reply-values.js';
import { id } from '../http/schemas.js';

const SPARE_CANDIDATES = 200;

const comesAfter = (key, code, other) => key > other.key || (key === other.key && code > other.code);

/** Counts the records that it is offered, and keeps only the page of them that follows the cursor, by ascending key. */
export class PagePicker {
  total = 0;
  #candidates = [];
  #last = { key: Infinity, code: Infinity };

  constructor(limit, after) {
    Object.assign(this, { limit, after });
  }

  offer(key, code) {
    this.total++;
    if (!comesAfter(key, code, this.after) || comesAfter(key, code, this.#last)) return;
    if (this.#candidates.push({ key, code }) > this.limit + SPARE_CANDIDATES) this.#trim();
  }

  /** Whether a record with a key in this range could still be on the page. */
  mayTake(leastKey, greatestKey) {
    if (this.#candidates.length > this.limit + 1) this.#trim();
    return Math.max(leastKey, this.after.key) <= Math.min(greatestKey, this.#last.key);
  }

  // One more than the page is kept, to know that there is a next.
  #trim() {
    this.#candidates.sort((one, other) => one.key - other.key || one.code - other.code).splice(this.limit + 1);
    this.#last = this.#candidates[this.limit] ?? this.#last;
    return this.#candidates;
  }

  /** `present` turns the page's codes into items. */
  async page(present) {
    const picked = this.#trim();
    const items = await present(picked.slice(0, this.limit).map(({ code }) => code));
    const nextCursor = picked.length > this.limit ? encodeCursor([picked[this.limit - 1].key, items.at(-1).id]) : null;
    return { items, nextCursor, total: this.total };
  }
}

export async function pagePicker(db, { limit, cursor }) {
  if (!cursor) return new PagePicker(limit, { key: -Infinity, code: 0 });
  const [key, recordId] = decodeCursor(cursor, z.tuple([z.int(), id]));
  const code = (await findCodes(db, [recordId])).get(recordId);
  if (!code) throw new Problem('bad_cursor');
  return new PagePicker(limit, { key, code });
}
