import uniqBy from 'lodash/uniqBy';

/** The entries of a list as people type one, each once whatever its letter case. */
export function splitList(text) {
  const entries = text.split(/[,;\n，、；]/).map((entry) => entry.trim().replace(/\s+/g, ' '));
  return uniqBy(entries.filter(Boolean), (entry) => entry.toLowerCase());
}
