// Finds the part of each shown document that its snippet comes from.
import { sql } from 'kysely';
import { LONGEST_RUN, SEQUENCES, SLOTS } from '../index/layout.js';
import { neighboursOf } from '../ranking/relevance.js';

const MOST_CLAUSES = 8;
const RUN_ON = 2500;

/** With the start of the next part, as a phrase may run on into it. */
async function loadPart(trx, documentId, part) {
  const { rows } = await sql`select "firstPage", "text" from "searchTexts"
    where "documentId" = ${documentId} and "part" in (${part}, ${part + 1}) order by "part"`.execute(trx);
  return { firstPage: rows[0].firstPage, text: rows[0].text + (rows[1]?.text.slice(0, RUN_ON) ?? '') };
}

/** For each long document, its parts that hold any whole word of the query, those with the most first. */
export async function likeliestParts(finder, plan, numbers) {
  if (numbers.length === 0) return new Map();
  const runOf = (terms) => ({ stems: terms.slice(0, LONGEST_RUN).map((term) => term.stem) });
  const wanted = [
    ...plan.ranked
      .slice(0, MOST_CLAUSES)
      .map(({ readings }) => readings.filter((reading) => !reading.endsInPrefix).map(({ terms }) => runOf(terms))),
    ...neighboursOf(plan).map((terms) => [runOf(terms)]),
  ];
  const scores = new Map();
  for (const runs of wanted) {
    for (const key of await finder.keysOfRuns(SEQUENCES, runs, numbers)) scores.set(key, (scores.get(key) ?? 0) + 1);
  }
  const parts = new Map(numbers.map((number) => [number, []]));
  for (const [key] of [...scores].sort(([a, x], [b, y]) => y - x || a - b)) {
    parts.get(Math.floor(key / SLOTS))?.push(key % SLOTS);
  }
  return parts;
}

/**
 * The first of the `likely` parts in which `match` finds something, as `{ firstPage, text, spans }`. If `mustMatch`,
 * the other parts are read too: the index cannot tell which has a half-typed word.
 */
export async function findPassage(trx, row, match, likely, mustMatch) {
  const opening = { firstPage: 1, text: row.opening ?? '' };
  const rest = Array.from({ length: mustMatch ? row.partCount : 1 }, (_, part) => part);
  for (const part of new Set([...likely, ...rest])) {
    const { firstPage, text } = row.partCount <= 1 ? opening : await loadPart(trx, row.id, part);
    const spans = match(text);
    if (spans.length > 0) return { firstPage, text, spans };
  }
  return { ...opening, spans: [] };
}
