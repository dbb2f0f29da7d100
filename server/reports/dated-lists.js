// A dated list holds the records for which one instant falls in the period, such as the tasks completed in it, and has
// that instant, negated, as its key. A run of facts whose instants all fall there is then counted without being read.

const FACTS_PER_RUN = 1000;
const ALL_TIME = { start: -Infinity, end: Infinity, cutOff: Infinity, knownEnd: Infinity };

/** Takes a picker's place, to learn what a run holds for a list in any period. */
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

function splitIntoRuns(block, Reader) {
  const runs = [];
  const reader = new Reader([block]);
  for (let count = 1, start = 0; reader.next(); count++) {
    if (count % FACTS_PER_RUN > 0 && reader.nextOffset < block.byteLength) continue;
    runs.push({ view: new DataView(block.buffer, block.byteOffset + start, reader.nextOffset - start), extents: {} });
    start = reader.nextOffset;
  }
  return runs;
}

// A block that changes is read into a new view, so its runs go with the old one.
const runsOfBlocks = new WeakMap();

function runsOf(block, Reader) {
  if (!runsOfBlocks.has(block)) runsOfBlocks.set(block, splitIntoRuns(block, Reader));
  return runsOfBlocks.get(block);
}

/** Does what `offer(picker, pack, span)` would, but reads only the runs at the period's ends and those of the page. */
export function offerDated({ picker, pack, span, Reader }, figure, offer) {
  if (pack.length === 1) return offer(picker, pack, span);
  const name = `${figure} ${span.midnights.timeZone}`;
  // With the latest first, the picker has its page early and turns the rest away.
  for (const { view, extents } of pack.flatMap((block) => runsOf(block, Reader)).reverse()) {
    if (!extents[name]) offer((extents[name] = new Extent()), [view], { ...span, ...ALL_TIME });
    const { count, leastKey, greatestKey } = extents[name];
    if (-leastKey < span.start || -greatestKey >= span.end) continue;
    const isInPeriod = -greatestKey >= span.start && -leastKey < span.knownEnd;
    if (isInPeriod && !picker.mayTake(leastKey, greatestKey)) picker.total += count;
    else offer(picker, [view], span);
  }
}
