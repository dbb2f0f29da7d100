// BM25, field by field.
import { SLOTS, TEXT_TIER, frequencyOfSlot } from '../index/layout.js';
import { cutTo, emptyMatches } from './matches.js';

const SATURATION = 1.4;
const LENGTH_DISCOUNT = 0.75;
const USUAL_TITLE_WORDS = 8;
/** What a word is worth in a title, a tag and a description, beside 1 for once in a text of usual length. */
const DETAIL_WEIGHTS = [0.6, 0.6, 0.4];

const relativeLength = (words, usual) => 1 - LENGTH_DISCOUNT + (LENGTH_DISCOUNT * words) / usual;
const saturated = (frequency, length) => (frequency * (SATURATION + 1)) / (frequency + SATURATION * length);

/** Rounded, to travel in a cursor. */
export const rarityOf = (matching, all) =>
  Math.ceil(100 * Math.log(1 + (all - matching + 0.5) / (matching + 0.5))) / 100;

/** One match for each document among the keys, with the sum of `valueOf(slot, number)` and its first slot as its tier. */
function gather(keys, valueOf) {
  const matches = emptyMatches(keys.length);
  const { numbers, tiers, weights } = matches;
  let last = -1;
  for (let index = 0; index < keys.length; index++) {
    const number = Math.floor(keys[index] / SLOTS);
    const slot = keys[index] - number * SLOTS;
    if (last < 0 || numbers[last] !== number) {
      numbers[++last] = number;
      tiers[last] = slot;
    }
    weights[last] += valueOf(slot, number);
  }
  return cutTo(matches, last + 1);
}

export function matchesInDetails(keys, { titleWords }) {
  return gather(keys, (field, number) => {
    const length = field === 0 ? relativeLength(titleWords[number], USUAL_TITLE_WORDS) : 1;
    return DETAIL_WEIGHTS[field] * saturated(1, length);
  });
}

export function matchesInText(keys, { textWords }, averageWords) {
  const matches = gather(keys, frequencyOfSlot);
  const { numbers, tiers, weights } = matches;
  tiers.fill(TEXT_TIER);
  for (let index = 0; index < numbers.length; index++) {
    weights[index] = saturated(weights[index], relativeLength(textWords[numbers[index]], averageWords));
  }
  return matches;
}

export function matchesInSequences(keys) {
  const matches = gather(keys, () => 0);
  matches.tiers.fill(TEXT_TIER);
  return matches;
}
