import { TEXT_TIER } from '../index/layout.js';

/** More than any sum of weights. */
const TIER_STEP = 1e7;

/** What each order sorts by first, highest first. Ties go to the newest, then by id. */
export const MEASURES = {
  tiers: ({ tiers, weights }, index) => (TEXT_TIER - tiers[index]) * TIER_STEP + weights[index],
  weight: ({ weights }, index) => weights[index],
  newest: () => 0,
};

const comesBefore = (measure, updatedAt, id, other) => {
  if (measure !== other.measure) return measure > other.measure;
  return updatedAt === other.updatedAt ? id < other.id : updatedAt > other.updatedAt;
};

/** The first `count` of all the matches that come after the position `after`, without sorting the rest. */
export function firstMatches(matches, { ids, columns }, measureOf, count, after) {
  const best = [];
  // Later documents tend to be newer, so going backwards fills the list with ones that stay.
  for (let index = matches.numbers.length - 1; index >= 0; index--) {
    const measure = measureOf(matches, index);
    const worst = best[count - 1];
    if (worst && measure < worst.measure) continue;
    const number = matches.numbers[index];
    const [updatedAt, id] = [columns.updatedAt[number], ids[number]];
    if (worst && !comesBefore(measure, updatedAt, id, worst)) continue;
    if (after && (id === after.id || comesBefore(measure, updatedAt, id, after))) continue;
    let place = Math.min(best.length, count - 1);
    for (; place > 0 && comesBefore(measure, updatedAt, id, best[place - 1]); place--) best[place] = best[place - 1];
    best[place] = { measure, updatedAt, id, number, tier: matches.tiers[index] };
  }
  return best;
}
