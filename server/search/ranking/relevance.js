// Gives each match its weight: BM25, a bonus for words that stand together, and for a question the words that its
// best answers share.
import { sql } from 'kysely';
import { TEXT_TIER } from '../index/layout.js';
import { keyTerms } from './key-terms.js';
import { addWeights, keep, sizeOf, unweighted } from './matches.js';
import { MEASURES, firstMatches } from './order.js';
import { rarityOf } from './weights.js';

/** A title that is nothing but the query counts this much beside the query's words themselves. */
const WHOLE_TITLE_WEIGHT = 2;
const NEIGHBOUR_WEIGHT = 0.25;
const MOST_NEIGHBOURS = 8;
const NEIGHBOUR_CANDIDATES = 100;
const FEEDBACK = { leastWords: 3, documents: 5, characters: 4000, terms: 15, weight: 1 };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Each two ranked clauses in a row as one run, with any stop words between them: "terms of payment". */
export function neighboursOf({ wanted, ranked }) {
  return ranked.slice(1, MOST_NEIGHBOURS + 1).map((clause, index) => {
    const span = wanted.slice(wanted.indexOf(ranked[index]), wanted.indexOf(clause) + 1);
    return span.flatMap(({ terms }) => terms);
  });
}

/** For a single word the text has no say within the upper tiers, so a page that they fill needs no text read. */
async function detailsFirst(finder, clause) {
  const details = await finder.limitedTo(0).clause(clause);
  const all = await finder.clause(clause);
  const weights = all.weights.slice();
  for (let index = 0; index < weights.length; index++) if (all.tiers[index] !== TEXT_TIER) weights[index] = 0;
  return addWeights({ ...all, weights }, details, 1);
}

function favourWholeTitles(matches, plan, { titleWords }, bonus) {
  const typed = sum(plan.wanted.map(({ terms }) => terms.length));
  const { numbers, tiers, weights } = matches;
  for (let index = tiers.indexOf(0); index >= 0; index = tiers.indexOf(0, index + 1)) {
    weights[index] += bonus * (typed / Math.max(typed, titleWords[numbers[index]])) ** 2;
  }
}

async function favourNeighbours(finder, matches, plan, measureOf, basis) {
  const { documents } = finder.reader;
  basis.closeFrom ??= firstMatches(matches, documents, measureOf, NEIGHBOUR_CANDIDATES).at(-1).measure;
  const { numbers } = keep(matches, (_, index) => measureOf(matches, index) >= basis.closeFrom);
  const candidates = new Set(numbers);
  for (const [index, terms] of neighboursOf(plan).entries()) {
    const close = keep(await finder.together(terms, numbers), (number) => candidates.has(number));
    close.weights.fill(basis.rarities[index] + basis.rarities[index + 1]);
    addWeights(matches, close, NEIGHBOUR_WEIGHT);
  }
}

async function relatedTerms(trx, finder, matches, queryWeight) {
  const best = firstMatches(matches, finder.reader.documents, MEASURES.weight, FEEDBACK.documents);
  const { rows } = await sql`
    select d."id", d."title" || ' ' || coalesce(substr(t."text", 1, ${sql.lit(FEEDBACK.characters)}), '') as "text"
    from "documents" d left join "searchTexts" t on t."documentId" = d."id" and t."part" = 0
    where d."id" in (${sql.join(best.map(({ id }) => id))})`.execute(trx);
  const samples = best.map(({ id, measure }) => ({
    text: rows.find((row) => row.id === id).text,
    weight: ((measure + 1) / (best[0].measure + 1)) ** 4,
  }));
  const terms = await keyTerms(finder, samples, FEEDBACK.terms);
  const scale = (FEEDBACK.weight * queryWeight) / sum(terms.map(([, weight]) => weight));
  return terms.map(([stem, weight]) => [stem, Math.round(100 * weight * scale) / 100]);
}

/**
 * The matches with their weights. `basis` holds every figure that depends on the other documents: the first page fills
 * it in and the cursor carries it, so a document keeps its place while others come and go.
 */
export async function weigh(trx, finder, { plan, matches: found, partial }, basis) {
  const matches = unweighted(found);
  const lists = [];
  for (const clause of plan.ranked)
    lists.push(await (plan.isOneWord ? detailsFirst(finder, clause) : finder.clause(clause)));
  if (basis.rarities?.length !== lists.length) {
    basis.rarities = lists.map((list) => (lists.length === 1 ? 1 : rarityOf(sizeOf(list), finder.reader.count)));
  }
  lists.forEach((list, index) => addWeights(matches, list, basis.rarities[index]));
  if (sizeOf(matches) === 0) return matches;

  const queryWeight = sum(basis.rarities.filter((_, index) => sizeOf(lists[index]) > 0));
  if (!partial) favourWholeTitles(matches, plan, finder.reader.documents.columns, WHOLE_TITLE_WEIGHT * queryWeight);
  if (lists.length > 1) await favourNeighbours(finder, matches, plan, MEASURES[partial ? 'weight' : 'tiers'], basis);
  if (partial && lists.length >= FEEDBACK.leastWords) {
    basis.related ??= await relatedTerms(trx, finder, matches, queryWeight);
    for (const [stem, weight] of basis.related) addWeights(matches, await finder.stem(stem), weight);
  }
  return matches;
}
