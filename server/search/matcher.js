// Finds a query's words in a text, for titles, snippets and previews.
import { planQuery, planQuestion } from './query/plan.js';
import { initialAt } from './text/characters.js';
import { leadOf, likelyRegionsOf } from './text/likely-regions.js';
import { splitWords } from './text/split-words.js';
import { termOf } from './text/terms.js';

const NONE = [];

/** The index of the last word of the reading that starts at word `first`, or -1. */
function endOfReading(text, { starts, ends, compounds }, first, { terms, endsInPrefix }) {
  const fits = (position, from, to) => {
    const { word, stem } = termOf(text.slice(starts[from], ends[to]));
    const wanted = terms[position];
    return endsInPrefix && position === terms.length - 1 ? word.startsWith(wanted.word) : stem === wanted.stem;
  };
  let next = first;
  for (let position = 0; position < terms.length; position++) {
    if (next >= starts.length) return -1;
    if (fits(position, next, next)) next++;
    else if (compounds.has(next) && fits(position, next, compounds.get(next))) next = compounds.get(next) + 1;
    else return -1;
  }
  return next - 1;
}

/**
 * `(text, isEnough) => [{ start, end, clause, weight }]`, in order and never overlapping. `clause` is an index into
 * `clauses`. It stops at a `position` where `isEnough(spans, position)`.
 */
export function matcherOf(clauses) {
  const candidates = clauses.flatMap(({ readings }, clause) =>
    readings.map((reading) => {
      const { terms, endsInPrefix } = reading;
      return { clause, reading, lead: leadOf(terms[0], endsInPrefix && terms.length === 1) };
    }),
  );
  if (candidates.length === 0) return () => [];
  const regionsOf = likelyRegionsOf(
    candidates.map(({ lead }) => lead),
    Math.max(...candidates.map(({ reading }) => reading.terms.length)),
  );
  // Most words are passed over by their first letter, without being folded or stemmed.
  const byInitial = [];
  for (const candidate of candidates) (byInitial[initialAt(candidate.reading.terms[0].stem, 0)] ??= []).push(candidate);

  function addSpans(spans, region, offset) {
    const words = splitWords(region);
    for (let first = 0; first < words.starts.length; first++) {
      let longest;
      let last = -1;
      for (const candidate of byInitial[initialAt(region, words.starts[first])] ?? NONE) {
        const end = endOfReading(region, words, first, candidate.reading);
        if (end > last) [longest, last] = [candidate, end];
      }
      if (!longest) continue;
      const { clause, reading } = longest;
      spans.push({
        start: offset + words.starts[first],
        end: offset + words.ends[last],
        clause,
        weight: reading.weight,
      });
      first = last;
    }
  }

  return (text, isEnough) => {
    const spans = [];
    for (const [start, end] of regionsOf(text)) {
      if (isEnough?.(spans, start)) break;
      addSpans(spans, text.slice(start, end), start);
    }
    return spans;
  };
}

/** A stop word is marked only while it may be the start of another word. */
export const markedClauses = ({ wanted, ranked }) =>
  wanted.flatMap((clause) => {
    if (ranked.includes(clause)) return [clause];
    const completions = clause.readings.filter((reading) => reading.endsInPrefix);
    return completions.length > 0 ? [{ ...clause, readings: completions }] : [];
  });

/** `text => [{ start, end }]` for whatever a search for `q` may have matched, wholly or in part. */
export function createMatcher(q, synonyms) {
  const match = matcherOf([planQuery(q, synonyms), planQuestion(q, synonyms)].flatMap(markedClauses));
  return (text) => match(text).map(({ start, end }) => ({ start, end }));
}
