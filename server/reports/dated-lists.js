// A dated list holds the records for which one instant falls in the period, such as the tasks completed in it, and has
// that instant, negated, as its key. A block whose instants all fall there can then be counted without being read.

const ALL_TIME = { start: -Infinity, end: Infinity, cutOff: Infinity, knownEnd: Infinity };

/** Takes a picker's place, to learn what a block holds for a list in any period. */
class Extent {
  count = 0;
  leastKey = Infinity;
  greatestKey = -Infinity;

  offer(key) {
    this.count++;
    this.leastKey = Math.min(this.leastKey, key);
    this.greatestKey = Math.max(this.greatestKey, key);
  }
}

// A block that changes is read into a new view, so its extents go with the old one.
const extentsOfBlocks = new WeakMap();

function extentOf(block, span, figure, offer) {
  if (!extentsOfBlocks.has(block)) extentsOfBlocks.set(block, {});
  const extents = extentsOfBlocks.get(block);
  const name = `${figure} ${span.midnights.timeZone}`;
  if (!extents[name]) offer((extents[name] = new Extent()), [block], { ...span, ...ALL_TIME });
  return extents[name];
}

/** Does what `offer(picker, pack, span)` would, but reads only the blocks at the period's ends and those of the page. */
export function offerDated(picker, pack, span, figure, offer) {
  if (pack.length === 1) return offer(picker, pack, span);
  for (const block of pack) {
    const { count, leastKey, greatestKey } = extentOf(block, span, figure, offer);
    const isInPeriod = -greatestKey >= span.start && -leastKey < span.knownEnd;
    if (isInPeriod && !picker.mayTake(leastKey, greatestKey)) picker.total += count;
    else offer(picker, [block], span);
  }
}
