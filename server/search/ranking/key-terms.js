import { analyseText } from '../text/terms.js';
import { sizeOf } from './matches.js';
import { rarityOf } from './weights.js';

/** Each candidate costs a lookup, to learn how rare it is. */
const CANDIDATES_PER_TERM = 1.3;

const strongest = (entries, count) => entries.sort(([a, x], [b, y]) => y - x || (a < b ? -1 : 1)).slice(0, count);

/**
 * The stems that say most about some `{ text, weight }` samples: often in them, and seldom elsewhere.
 * Gives `[stem, weight]` pairs, with 1 as the highest share times the stem's rarity.
 */
export async function keyTerms(finder, samples, count) {
  const shares = new Map();
  for (const { text, weight } of samples) {
    const terms = analyseText(text).joined.filter(
      ({ isStopWord, word }) => !isStopWord && !/^(\d{1,3}|[a-zа-я])$/.test(word),
    );
    for (const { stem } of terms) shares.set(stem, (shares.get(stem) ?? 0) + weight / terms.length);
  }
  const candidates = strongest([...shares], Math.ceil(count * CANDIDATES_PER_TERM));
  const weighted = [];
  const lists = await Promise.all(candidates.map(([stem]) => finder.stem(stem)));
  for (const [index, [stem, share]] of candidates.entries()) {
    const documents = sizeOf(lists[index]);
    // A word of one document alone leads to no other.
    if (documents > 1) weighted.push([stem, (share / candidates[0][1]) * rarityOf(documents, finder.reader.count)]);
  }
  return strongest(weighted, count);
}
