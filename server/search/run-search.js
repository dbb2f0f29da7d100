// The whole of a search, run in a read lane: interpret, weigh, filter, order, present.
import { openCatalogue } from './catalogue/catalogue.js';
import { Finder } from './ranking/finder.js';
import { interpret } from './ranking/interpret.js';
import { sizeOf } from './ranking/matches.js';
import { MEASURES, firstMatches } from './ranking/order.js';
import { weigh } from './ranking/relevance.js';
import { facetsOf } from './results/facets.js';
import { filtered, filtersOf, filtersToDrop } from './results/filters.js';
import { presentHits } from './results/hits.js';
import { loadSynonyms } from './synonyms.js';

/** `cursor` and the reply's `next` are `{ after, basis }`: the last match shown, and the figures that ranked it. */
export async function search(trx, { actor, query, cursor, now }) {
  const { reader, loadVocabulary } = await openCatalogue(trx, actor);
  const basis = cursor?.basis ?? { averageWords: reader.averageWords };
  const finder = new Finder(trx, reader, basis.averageWords);
  const synonyms = await loadSynonyms(trx, actor.workspaceId);
  const found = await interpret(finder, { q: query.q, asTyped: query.asTyped, synonyms, loadVocabulary });

  const isByDate = query.sort === 'newest' || found.plan.wanted.length === 0;
  const filters = filtersOf(reader, query, actor.timeZone);
  const passed = filtered(found.matches, filters);
  const matches = isByDate ? passed : await weigh(trx, finder, { ...found, matches: passed }, basis);
  const measureOf = isByDate ? MEASURES.newest : MEASURES[found.partial ? 'weight' : 'tiers'];
  const first = firstMatches(matches, reader.documents, measureOf, query.limit + 1, cursor?.after);
  const shown = first.slice(0, query.limit);
  const { measure, updatedAt, id } = shown.at(-1) ?? {};

  return {
    items: await presentHits(trx, finder, shown, found.plan),
    next: first.length > shown.length ? { after: { measure, updatedAt, id }, basis } : null,
    total: sizeOf(matches),
    totalIsExact: true,
    correctedQuery: found.correctedQuery,
    partial: found.partial,
    dropFilters: sizeOf(matches) === 0 ? filtersToDrop(found.matches, filters) : [],
    facets: query.facets ? await facetsOf(trx, reader, found.matches, { filters, query, actor, now }) : undefined,
  };
}
