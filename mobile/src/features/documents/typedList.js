// A list as people type one into a single field. An entry that holds a separator stands in double quotes.
import uniqBy from 'lodash/uniqBy';

const SEPARATORS = ',;\n，、；';
const ENTRY = new RegExp(` *"((?:[^"]|"")+)" *(?![^${SEPARATORS}])|[^${SEPARATORS}]+`, 'g');
const NEEDS_QUOTES = new RegExp(`^"|[${SEPARATORS}]`);

/** Each entry is kept once, whatever its letter case. */
export function splitList(text) {
  const entries = [...text.matchAll(ENTRY)].map(([bare, quoted]) => quoted?.replaceAll('""', '"') ?? bare);
  const tidied = entries.map((entry) => entry.trim().replace(/\s+/g, ' '));
  return uniqBy(tidied.filter(Boolean), (entry) => entry.toLowerCase());
}

export const joinList = (entries) =>
  entries.map((entry) => (NEEDS_QUOTES.test(entry) ? `"${entry.replaceAll('"', '""')}"` : entry)).join(', ');
