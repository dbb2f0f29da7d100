// Finds the part of each shown document that its snippet comes from.
import { sql } from 'kysely';
import { numberOf } from '../index/keys.js';
import { LONGEST_RUN, SEQUENCES, SLOTS } from '../index/layout.js';
import { neighboursOf } from '../ranking/relevance.js';

const MOST_CLAUSES = 8;
const CLOSE = MOST_CLAUSES + 1;
const RUN_ON = 2500;

/** With the start of the next part, as a phrase may run on into it. */
async function loadPart(trx, documentId, part) {
  const { rows } = await sql`select "firstPage", "text" from "searchTexts"
    where "documentId" = ${documentId} and "part" in (${part}, ${part + 1}) order by "part"`.execute(trx);
  return { firstPage: rows[0].firstPage, text: rows[0].text + (rows[1]?.text.slice(0, RUN_ON) ?? '') };
}

/**
 * For each long document, the first part that holds the most of the query's whole words: `{ part, isClose }`, where
 * `isClose` says that two of them stand together there.
 */
export async function likeliestParts(finder, plan, numbers) {
  const likeliest = new Map();
  if (numbers.length === 0) return likeliest;
  const runOf = (terms) => ({ stems: terms.slice(0, LONGEST_RUN).map((term) => term.stem) });
  const scores = new Map();
  async function score(runs, points) {
    for (const key of await finder.keysOfRuns(SEQUENCES, runs, numbers))
      scores.set(key, (scores.get(key) ?? 0) + points);
  }
  const wholeWordsOf = ({ readings }) =>
    readings.filter((reading) => !reading.endsInPrefix).map(({ terms }) => runOf(terms));
  await Promise.all([
    ...plan.ranked.slice(0, MOST_CLAUSES).map((clause) => score(wholeWordsOf(clause), 1)),
    ...neighboursOf(plan).map((terms) => score([runOf(terms)], CLOSE)),
  ]);

  for (const [key, points] of [...scores].sort(([a, x], [b, y]) => y - x || a - b)) {
    const number = numberOf(key);
    if (!likeliest.has(number)) likeliest.set(number, { part: key % SLOTS, isClose: points >= CLOSE });
  }
  return likeliest;
}

const clausesIn = ({ spans }) => new Set(spans.map((span) => span.clause)).size;

/**
 * The opening part or the likeliest, whichever holds more of the query, as `{ firstPage, text, spans }`. If `mustMatch`
 * and neither has any, the others are read too: the index cannot tell which has a half-typed word.
 */
export async function findPassage(trx, { id, opening: firstPart, partCount }, match, likely, mustMatch) {
  const marked = ({ firstPage, text }) => ({ firstPage, text, spans: match(text) });
  const opening = marked({ firstPage: 1, text: firstPart ?? '' });
  if (partCount <= 1) return opening;
  if (likely !== undefined) {
    const passage = marked(await loadPart(trx, id, likely.part));
    if (passage.spans.length > 0 && (likely.isClose || clausesIn(passage) > clausesIn(opening))) return passage;
  }
  if (opening.spans.length > 0 || !mustMatch) return opening;
  for (let part = 0; part < partCount; part++) {
    const passage = marked(await loadPart(trx, id, part));
    if (passage.spans.length > 0) return passage;
  }
  return opening;
}
