// Decides which documents match: those with every word, else with every word once corrected, else with some.
import { planQuery, planQuestion } from '../query/plan.js';
import { both, either, emptyMatches, everythingReadable, sizeOf, without } from './matches.js';
import { correctQuery } from './spelling.js';

const withAll = async (finder, clauses) =>
  clauses.length > 0 ? (await finder.clauses(clauses)).reduce(both) : everythingReadable(finder.reader);

const withAny = async (finder, clauses) => (await finder.clauses(clauses)).reduce(either, emptyMatches());

async function lessExcluded(finder, matches, { excluded }) {
  return excluded.length > 0 && sizeOf(matches) > 0 ? without(matches, await withAny(finder, excluded)) : matches;
}

async function withEveryWord(finder, plan) {
  let matches = await withAll(finder, plan.ranked);
  // Stop words have the longest lists, so they are read last, and only if need be.
  for (const clause of plan.wanted) {
    if (sizeOf(matches) > 0 && !plan.ranked.includes(clause)) matches = both(matches, await finder.clause(clause));
  }
  return lessExcluded(finder, matches, plan);
}

async function withSomeWords(finder, plan) {
  const phrases = plan.wanted.filter((clause) => clause.isQuoted);
  const matches = phrases.length > 0 ? await withAll(finder, phrases) : await withAny(finder, plan.ranked);
  return lessExcluded(finder, matches, plan);
}

/** `{ plan, matches, correctedQuery, partial }`, among all that the reader may read. Filters come later. */
export async function interpret(finder, plan, { q, asTyped, synonyms, loadVocabulary }) {
  const asAsked = { plan, matches: emptyMatches(), correctedQuery: null, partial: false };
  const isOnlySymbols = plan.wanted.length === 0 && plan.excluded.length === 0 && /[^\s*]/.test(q);
  if (isOnlySymbols) return asAsked;

  const matches = await withEveryWord(finder, plan);
  if (sizeOf(matches) > 0 || plan.wanted.length === 0) return { ...asAsked, matches };

  const correctedQuery = asTyped ? null : await correctQuery(finder, loadVocabulary, q, plan);
  if (correctedQuery) {
    const corrected = planQuery(correctedQuery, synonyms);
    const found = await withEveryWord(finder, corrected);
    if (sizeOf(found) > 0) return { plan: corrected, matches: found, correctedQuery, partial: false };
  }

  const question = planQuestion(correctedQuery ?? q, synonyms);
  const closest = await withSomeWords(finder, question);
  return sizeOf(closest) > 0 ? { plan: question, matches: closest, correctedQuery, partial: true } : asAsked;
}
