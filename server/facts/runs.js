// A kept block is cut into runs of about a thousand facts. A run never changes, so what is learnt of one stays true.
import { viewOf } from './packs.js';

const RUN_BYTES = 2 ** 16;

const partOf = (view, start, end) => Buffer.from(view.buffer, view.byteOffset + start, end - start);

/** The runs share `bytes`, which is null for no facts. */
export function splitIntoRuns(bytes, Reader) {
  if (!bytes?.length) return [];
  const runs = [];
  for (let start = 0, fact = new Reader([viewOf(bytes)]); fact.next();) {
    if (fact.nextOffset - start < RUN_BYTES && fact.nextOffset < bytes.length) continue;
    runs.push(viewOf(bytes.subarray(start, fact.nextOffset)));
    start = fact.nextOffset;
  }
  return runs;
}

function runWithout(run, records, Reader) {
  const parts = [];
  let start = 0;
  for (const fact = new Reader([run]); fact.next();) {
    if (!records.has(fact.record)) continue;
    parts.push(partOf(run, start, fact.offset));
    start = fact.nextOffset;
  }
  return start === 0 ? run : viewOf(Buffer.concat([...parts, partOf(run, start, run.byteLength)]));
}

/** Runs without the facts of the Set `records`, and with those in `bytes` at their end. Most are the same as before. */
export function replaceInRuns(runs, records, bytes, Reader) {
  const left = runs.map((run) => runWithout(run, records, Reader)).filter((run) => run.byteLength > 0);
  if (!bytes) return left;
  const last = left.splice(-1).map((run) => partOf(run, 0, run.byteLength));
  return [...left, ...splitIntoRuns(Buffer.concat([...last, bytes]), Reader)];
}
