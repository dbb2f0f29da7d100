import isEqual from 'lodash/isEqual';

/** A PATCH body that the server refuses (409 `edit_conflict`) if one of these fields is no longer as in `record`. */
export function withExpected(record, changes) {
  const known = Object.keys(changes).filter((field) => record[field] !== undefined);
  return { ...changes, expected: Object.fromEntries(known.map((field) => [field, record[field]])) };
}

export function changedFields(before, after) {
  return Object.fromEntries(Object.entries(after).filter(([field, value]) => !isEqual(value, before[field])));
}
