import { dayOf, shiftDay, startOfDay } from '../../../domain/calendar.js';
import { foldName } from '../../database/name-keys.js';
import { isOneOf } from '../../database/rows.js';
import { filtered } from './filters.js';

const VALUES_PER_FACET = 30;
const DAYS_BACK = { week: 7, month: 30, year: 365 };

/** How many of the documents have each value, where `valuesOf` gives the values that a column's entry stands for. */
function countValues({ columns, dictionaries }, { numbers }, column, valuesOf = (value) => [value]) {
  const { values } = dictionaries[column];
  const codes = columns[column];
  const byCode = new Int32Array(values.length);
  for (let index = 0; index < numbers.length; index++) byCode[codes[numbers[index]]]++;
  const counts = new Map();
  byCode.forEach((count, code) => {
    if (count > 0) for (const value of valuesOf(values[code])) counts.set(value, (counts.get(value) ?? 0) + count);
  });
  return counts;
}

const mostFirst = ([a, x], [b, y]) => y - x || (a < b ? -1 : 1);

/** The most common values, and the chosen one. A value without a label is not shown. */
async function listOf(counts, chosen, labelsOf) {
  const values = [...counts]
    .sort(mostFirst)
    .slice(0, VALUES_PER_FACET)
    .map(([value]) => value);
  if (chosen && !values.includes(chosen)) values.push(chosen);
  const labelOf = await labelsOf(values);
  return values
    .map((value) => ({ value, label: labelOf(value), count: counts.get(value) ?? 0 }))
    .filter(({ label }) => label);
}

const asItself = () => (value) => value;

/** Tags that differ only by case or accents count as one, under the chosen or else the most common spelling. */
function mergeSpellings(counts, chosen) {
  const spellings = new Map(chosen ? [[foldName(chosen), chosen]] : []);
  const merged = new Map();
  for (const [tag, count] of [...counts].sort(mostFirst)) {
    const key = foldName(tag);
    if (!spellings.has(key)) spellings.set(key, tag);
    merged.set(spellings.get(key), (merged.get(spellings.get(key)) ?? 0) + count);
  }
  return merged;
}

function countDates({ columns }, { numbers }, timeZone, now) {
  return Object.entries(DAYS_BACK).map(([value, days]) => {
    const from = shiftDay(dayOf(now, timeZone), 1 - days);
    const start = startOfDay(from, timeZone);
    return { value, from, count: numbers.reduce((count, number) => count + (columns.updatedAt[number] >= start), 0) };
  });
}

/** Each facet is counted under the other filters, so a chosen value still shows its alternatives. */
export async function facetsOf(trx, reader, matches, { filters, query, actor, now }) {
  const { documents } = reader;
  const under = (facet) => filtered(matches, filters, facet);
  const foldersBelowRoot = (id) => reader.foldersDownTo(id).flatMap((folder) => (folder.parentId ? [folder.id] : []));
  const ownerNames = async (ids) => {
    const users = await trx
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('workspaceId', '=', actor.workspaceId)
      .where(isOneOf('id', ids))
      .execute();
    return (id) => users.find((user) => user.id === id)?.displayName;
  };
  const folderNames = () => (id) => reader.folder(id)?.name;
  const tagCounts = mergeSpellings(countValues(documents, under('tag'), 'tags', JSON.parse), query.tag);
  return {
    type: await listOf(countValues(documents, under('type'), 'type'), query.type, asItself),
    owner: await listOf(countValues(documents, under('owner'), 'owner'), query.owner, ownerNames),
    folder: await listOf(
      countValues(documents, under('folder'), 'folder', foldersBelowRoot),
      query.folder,
      folderNames,
    ),
    tag: await listOf(tagCounts, query.tag, asItself),
    date: countDates(documents, under('date'), actor.timeZone, now),
  };
}
