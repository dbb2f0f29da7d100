import deburr from 'lodash/deburr';

const fold = (text) => deburr(text).toLowerCase().replaceAll('ё', 'е');

export function filterRows(rows, q) {
  const words = fold(q).split(/\s+/);
  return rows.filter((row) => words.every((word) => fold(row.name).includes(word)));
}

/** Without a `key` the order stays. In either direction, blanks come after values, and the row without an id last. */
export function sortRows(rows, { key, descending }, language) {
  if (!key) return rows;
  const { compare } = new Intl.Collator(language);
  const rank = (row) => (row.id === null ? 2 : Number(row[key] === null));
  const ascending = (one, other) => (key === 'name' ? compare(one.name, other.name) : one[key] - other[key]);
  return [...rows].sort(
    (one, other) =>
      rank(one) - rank(other) || ascending(one, other) * (descending ? -1 : 1) || compare(one.name, other.name),
  );
}

/** Pressing a column sorts by it, largest first or names from A, and pressing it again turns the order round. */
export const nextOrder = (order, key) => ({ key, descending: order.key === key ? !order.descending : key !== 'name' });
