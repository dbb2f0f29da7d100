import { endOfDay, startOfDay } from '../../../domain/calendar.js';
import { foldName } from '../../database/name-keys.js';
import { keep } from '../ranking/matches.js';

/** Tests a column that holds codes, by testing each distinct value once. */
function testOf({ documents }, column, isWanted) {
  const wanted = Uint8Array.from(documents.dictionaries[column].values, isWanted);
  const codes = documents.columns[column];
  return (number) => wanted[codes[number]] === 1;
}

/** A test of a document's number for each filter that is set. */
export function filtersOf(reader, { type, owner, folder, tag, from, to, lendable }, timeZone) {
  const { columns } = reader.documents;
  const tests = {};
  if (type) tests.type = testOf(reader, 'type', (value) => value === type);
  if (owner) tests.owner = testOf(reader, 'owner', (id) => id === owner);
  if (folder) tests.folder = testOf(reader, 'folder', (id) => reader.foldersDownTo(id).some((at) => at.id === folder));
  if (tag) {
    const key = foldName(tag);
    tests.tag = testOf(reader, 'tags', (tags) => JSON.parse(tags).some((name) => foldName(name) === key));
  }
  if (from || to) {
    const [start, end] = [from ? startOfDay(from, timeZone) : -Infinity, to ? endOfDay(to, timeZone) : Infinity];
    tests.date = (number) => columns.updatedAt[number] >= start && columns.updatedAt[number] < end;
  }
  if (lendable !== undefined) tests.lendable = (number) => Boolean(columns.lendable[number]) === lendable;
  return tests;
}

/** The matches that pass every filter, or every one but `except`. */
export const filtered = (matches, filters, except) =>
  Object.entries(filters).reduce((left, [name, test]) => (name === except ? left : keep(left, test)), matches);

/** For an empty result: how many documents there would be without each filter, most first. */
export function filtersToDrop(matches, filters) {
  const counts = Object.keys(filters)
    .map((filter) => ({ filter, count: filtered(matches, filters, filter).numbers.length }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  const count = matches.numbers.length;
  return counts.length === 0 && count > 0 ? [{ filter: 'all', count }] : counts;
}
