// The whole of a search, run in a read lane: plan, interpret, filter, weigh, order, present.
import { encodeCursor } from '../http/reply-values.js';
import { openCatalogue } from './catalogue/catalogue.js';
import { planQuery } from './query/plan.js';
import { Finder } from './ranking/finder.js';
import { interpret } from './ranking/interpret.js';
import { either, sizeOf } from './ranking/matches.js';
import { MEASURES, firstMatches } from './ranking/order.js';
import { weigh } from './ranking/relevance.js';
import { facetsOf } from './results/facets.js';
import { filtered, filtersOf, filtersToDrop } from './results/filters.js';
import { presentHits } from './results/hits.js';

/** Without facets, matches are counted up to here. */
const MOST_COUNTED = 1000;
const SAMPLE_MARGIN = 1.25;

/** One page and one match more, with the number of all that pass the filters. */
async function rank(trx, finder, found, { query, filters, basis, after }) {
  const isByDate = query.sort === 'newest' || found.plan.wanted.length === 0;
  const passed = filtered(found.matches, filters);
  const matches = isByDate ? passed : await weigh(trx, finder, { ...found, matches: passed }, basis);
  const measureOf = isByDate ? MEASURES.newest : MEASURES[found.partial ? 'weight' : 'tiers'];
  const first = firstMatches(matches, finder.reader.documents, measureOf, query.limit + 1, after);
  return { ...found, first, count: sizeOf(matches) };
}

/**
 * The same page as `rank` would give, where the upper tiers fill it and a sample of the texts shows that there are too
 * many matches to count. That is so for the commonest words and the shortest prefixes, whose lists are the longest.
 */
async function rankWithoutText(trx, finder, plan, request) {
  const { query, filters } = request;
  const { count: readable, documents } = finder.reader;
  if (!plan.isOneWord || query.facets || query.sort === 'newest' || readable < 2 * MOST_COUNTED) return null;
  const [clause] = plan.wanted;
  const detailsOnly = finder.limitedTo(0);
  const matches = await detailsOnly.clause(clause);
  if (sizeOf(matches) <= query.limit) return null;
  const page = await rank(trx, detailsOnly, { plan, matches, correctedQuery: null, partial: false }, request);
  if (page.first.length <= query.limit) return null;

  const sampler = finder.limitedTo(Math.ceil((SAMPLE_MARGIN * MOST_COUNTED * documents.ids.length) / readable));
  let known = filtered(matches, filters);
  for (const reading of clause.readings) {
    if (sizeOf(known) > MOST_COUNTED) break;
    known = either(known, filtered(await sampler.clause({ readings: [reading] }), filters));
  }
  return sizeOf(known) > MOST_COUNTED ? { ...page, count: sizeOf(known) } : null;
}

/** A cursor is `{ after, basis }`: the last match shown, and the figures that ranked it. */
export async function search(trx, { actor, query, cursor, now }) {
  const { reader, synonyms, loadVocabulary } = await openCatalogue(trx, actor);
  const basis = cursor?.basis ?? { averageWords: reader.averageWords };
  const finder = new Finder(trx, reader, basis.averageWords);
  const typed = planQuery(query.q, synonyms);
  const filters = filtersOf(reader, query, actor.timeZone);
  const request = { query, filters, basis, after: cursor?.after };

  const { plan, matches, first, count, correctedQuery, partial } =
    (await rankWithoutText(trx, finder, typed, request)) ??
    (await rank(trx, finder, await interpret(finder, typed, { ...query, synonyms, loadVocabulary }), request));

  const shown = first.slice(0, query.limit);
  const { measure, updatedAt, id } = shown.at(-1) ?? {};
  const totalIsExact = Boolean(query.facets) || count <= MOST_COUNTED;
  return {
    items: await presentHits(trx, finder, shown, plan),
    nextCursor: first.length > shown.length ? encodeCursor({ after: { measure, updatedAt, id }, basis }) : null,
    total: totalIsExact ? count : MOST_COUNTED,
    totalIsExact,
    correctedQuery,
    partial,
    dropFilters: count === 0 ? filtersToDrop(matches, filters) : [],
    facets: query.facets ? await facetsOf(trx, reader, matches, { filters, query, actor, now }) : undefined,
  };
}

/** Text passes between threads in a fraction of the time that twenty hits take. */
export const searchAsJson = async (trx, input) => JSON.stringify(await search(trx, input));

/** Loads what this thread's first search would have to, as a reader of no workspace. */
export async function loadCatalogue(trx) {
  const { loadVocabulary } = await openCatalogue(trx, { workspaceId: '', principalIds: [], perms: [] });
  await loadVocabulary();
}
