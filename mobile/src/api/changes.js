import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** A PATCH body that the server refuses (409 `edit_conflict`) if one of these fields is no longer as in `record`. */
export const withExpected = (record, changes) => ({
  ...changes,
  expected: pickBy(record, (value, field) => field in changes && value !== undefined),
});

export const changedFields = (before, after) => pickBy(after, (value, field) => !isEqual(value, before[field]));
