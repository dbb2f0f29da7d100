import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

/** The URL parameters behind each filter, by the name that the server gives it. */
const FILTER_PARAMS = { type: ['type'], folder: ['folder'], owner: ['owner'], tag: ['tag'], date: ['from', 'to'] };
const FILTERS = Object.values(FILTER_PARAMS).flat();
const ALL = ['q', 'asTyped', 'sort', ...FILTERS];

const cleared = (names) => Object.fromEntries(names.map((name) => [name, undefined]));

/** The search that a URL holds. A repeated parameter counts once, and a blank one not at all. */
export const searchFrom = (params) => pickBy(Object.fromEntries(ALL.map((name) => [name, [params[name]].flat()[0]])));

export const hasWords = ({ q }) => Boolean(q?.trim());
export const hasFilters = (search) => FILTERS.some((name) => search[name]);
export const isBlank = (search) => !hasWords(search) && !hasFilters(search);

/** The change that drops one filter, or `all`. */
export const without = (filter) => cleared(FILTER_PARAMS[filter] ?? FILTERS);

/** As the server keeps a recent or saved search, and the change that brings one back. */
export const toStored = (search) => ({ q: search.q ?? '', filters: pick(search, [...FILTERS, 'sort']) });
export const fromStored = ({ q, filters }) => ({ ...cleared(ALL), ...pickBy({ q, ...filters }) });

/** A hit opens on its page with the words marked. One without a file has only its details to show. */
export function hitHref({ id, version, page }, q) {
  if (version === 0) return `/documents/${id}`;
  return { pathname: `/documents/${id}/preview`, params: pickBy({ q, page }) };
}
