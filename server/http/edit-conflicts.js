import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { Problem } from '../errors.js';

const expected = z
  .record(z.string().max(100), z.unknown())
  .describe('The changed fields as the caller last saw them. If one differs by now, the answer is 409.');

/** The body of a PATCH: any of `fields` (which must have no defaults), and `expected`. */
export const changesOf = (fields) => z.object({ ...fields, expected }).partial();

/** `current` is the record as the API presents it, loaded in the transaction that changes it. */
export function assertUnchanged(current, changes) {
  const fields = Object.entries(changes.expected ?? {})
    .filter(([field]) => Object.hasOwn(current, field))
    // A retry of an edit that did arrive finds its own value, which is no conflict.
    .filter(([field, seen]) => ![seen, changes[field]].some((value) => isSame(current[field], value)))
    .map(([field]) => field);
  if (fields.length) throw new Problem('edit_conflict', { fields });
}

function isSame(current, value) {
  // A request's instants are parsed into milliseconds, and a list of ids has no order.
  if (typeof current === 'string' && typeof value === 'number') return Date.parse(current) === value;
  const inOrder = (list) =>
    Array.isArray(list) && list.every((item) => typeof item === 'string') ? list.toSorted() : list;
  return isDeepStrictEqual(inOrder(current), inOrder(value));
}
