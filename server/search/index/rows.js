// Turns analysed text into the rows that layout.js describes.
import { FREQUENCY_STEPS, GAP, SLOTS, tokensBesideStem } from './layout.js';

/** A phrase finds a compound by its joined form with this many words on either side. */
const COMPOUND_CONTEXT = 8;
/** Storing one row holds up the server, so the words of a long text are spread over several. */
const TOKENS_PER_ROW = 5000;
const ROWS_PER_FREQUENCY = SLOTS / FREQUENCY_STEPS.length;

function joinedReadings(joined) {
  const stems = [];
  let covered = -1;
  joined.forEach((term, index) => {
    if (!term.isCompound) return;
    const from = Math.max(index - COMPOUND_CONTEXT, covered, 0);
    if (from > covered) stems.push(GAP);
    covered = index + COMPOUND_CONTEXT + 1;
    for (const { stem } of joined.slice(from, covered)) stems.push(stem);
  });
  return stems;
}

/** The stems in order, then `following` ones, then the surroundings of each compound again, with it as one word. */
export function sequenceRow({ parted, joined }, following = []) {
  const stems = parted.concat(following).map((term) => term.stem);
  return (joined === parted ? stems : stems.concat(joinedReadings(joined))).join(' ');
}

const add = (counts, key, count) => counts.set(key, (counts.get(key) ?? 0) + count);

/** How often each term occurs in the analysed texts. */
export function countTerms(texts) {
  const counts = new Map();
  for (const { parted, joined } of texts) {
    for (const term of parted) add(counts, term, 1);
    if (joined !== parted) for (const term of joined) if (term.isCompound) add(counts, term, 1);
  }
  return counts;
}

/** `[slot, tokens]` pairs in order of slot. */
export function frequencyRows(termCounts) {
  const tokenCounts = new Map();
  termCounts.forEach((count, term) => {
    add(tokenCounts, term.stem, count);
    for (const token of (term.otherTokens ??= tokensBesideStem(term.word))) add(tokenCounts, token, count);
  });
  const steps = FREQUENCY_STEPS.map(() => []);
  tokenCounts.forEach((count, token) => {
    let step = 0;
    while (count >= FREQUENCY_STEPS[step + 1]) step++;
    steps[step].push(token);
  });
  const rows = steps.flatMap((tokens, step) => {
    const size = Math.max(TOKENS_PER_ROW, Math.ceil(tokens.length / ROWS_PER_FREQUENCY));
    return Array.from({ length: Math.ceil(tokens.length / size) }, (_, piece) => [
      piece * FREQUENCY_STEPS.length + step,
      tokens.slice(piece * size, (piece + 1) * size).join(' '),
    ]);
  });
  return rows.sort(([a], [b]) => a - b);
}

/** One field, from its analysed values: the title and the file's name, or each tag. */
export function detailsRow(values) {
  const others = new Set([...countTerms(values).keys()].flatMap(({ word }) => tokensBesideStem(word)));
  const sequences = values.filter(({ parted }) => parted.length > 0).map((value) => sequenceRow(value));
  return [sequences.join(` ${GAP} `), ...others].join(' ');
}

/** The words that a misspelling may be corrected to. */
export function vocabularyOf(termCounts) {
  const words = new Set();
  for (const { word } of termCounts.keys()) if (/^[\p{L}\p{M}]{3,30}$/u.test(word)) words.add(word);
  return [...words];
}
