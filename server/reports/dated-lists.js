// A dated list holds the records for which one instant falls in the period, such as the tasks completed in it, and has
// that instant, negated, as its key. A run of facts whose instants all fall there is then counted without being read.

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

const extentsOfRuns = new WeakMap();

function extentsOf(run) {
  if (!extentsOfRuns.has(run)) extentsOfRuns.set(run, {});
  return extentsOfRuns.get(run);
}

/** Does what `offer(picker, pack, span)` would, but reads only the runs at the period's ends and those of the page. */
export function offerDated({ picker, pack, span }, figure, offer) {
  if (pack.length === 1) return offer(picker, pack, span);
  const name = `${figure} ${span.midnights.timeZone}`;
  // With the latest first, the picker has its page early and turns the rest away.
  for (const run of pack.toReversed()) {
    const extents = extentsOf(run);
    if (!extents[name]) offer((extents[name] = new Extent()), [run], { ...span, ...ALL_TIME });
    const { count, leastKey, greatestKey } = extents[name];
    if (-leastKey < span.start || -greatestKey >= span.end) continue;
    const isInPeriod = -greatestKey >= span.start && -leastKey < span.knownEnd;
    if (isInPeriod && !picker.mayTake(leastKey, greatestKey)) picker.total += count;
    else offer(picker, [run], span);
  }
}
