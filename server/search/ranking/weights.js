// BM25, field by field.
import { numberOf } from '../index/keys.js';
import { SLOTS, TEXT_TIER, frequencyOfSlot } from '../index/layout.js';
import { cutTo, emptyMatches } from './matches.js';

const SATURATION = 1.4;
const LENGTH_DISCOUNT = 0.75;
const USUAL_TITLE_WORDS = 8;
/** What a word is worth in a title, a tag and a description, beside 1 for once in a text of usual length. */
const DETAIL_WEIGHTS = Float64Array.of(0.6, 0.6, 0.4);
const FREQUENCIES = Float64Array.from({ length: SLOTS }, (_, slot) => frequencyOfSlot(slot));
const NO_WEIGHTS = new Float64Array(SLOTS);

const relativeLength = (words, usual) => 1 - LENGTH_DISCOUNT + (LENGTH_DISCOUNT * words) / usual;
const saturated = (frequency, length) => (frequency * (SATURATION + 1)) / (frequency + SATURATION * length);

/** Rounded, to travel in a cursor. */
export const rarityOf = (matching, all) =>
  Math.ceil(100 * Math.log(1 + (all - matching + 0.5) / (matching + 0.5))) / 100;

/** One match for each document among the keys, with the sum of its slots' `values` and its first slot as its tier. */
function gather(keys, values) {
  const matches = emptyMatches(keys.length);
  const { numbers, tiers, weights } = matches;
  let last = -1;
  for (let index = 0; index < keys.length; index++) {
    if (index > 0 && keys[index] === keys[index - 1]) continue;
    const number = numberOf(keys[index]);
    const slot = (keys[index] - number * SLOTS) | 0;
    if (last < 0 || numbers[last] !== number) {
      numbers[++last] = number;
      tiers[last] = slot;
    }
    weights[last] += values[slot];
  }
  return cutTo(matches, last + 1);
}

export function matchesInDetails(keys, { titleWords }) {
  const matches = gather(keys, DETAIL_WEIGHTS);
  const { numbers, tiers, weights } = matches;
  for (let index = 0; index < numbers.length; index++) {
    if (tiers[index] !== 0) continue;
    // A word counts for more in a short title.
    weights[index] +=
      DETAIL_WEIGHTS[0] * (saturated(1, relativeLength(titleWords[numbers[index]], USUAL_TITLE_WORDS)) - 1);
  }
  return matches;
}

export function matchesInText(keys, { textWords }, averageWords) {
  const matches = gather(keys, FREQUENCIES);
  const { numbers, tiers, weights } = matches;
  tiers.fill(TEXT_TIER);
  for (let index = 0; index < numbers.length; index++) {
    weights[index] = saturated(weights[index], relativeLength(textWords[numbers[index]], averageWords));
  }
  return matches;
}

export function matchesInSequences(keys) {
  const matches = gather(keys, NO_WEIGHTS);
  matches.tiers.fill(TEXT_TIER);
  return matches;
}
