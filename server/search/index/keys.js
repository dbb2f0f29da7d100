// Lists of keys. Fresh memory for each long list would cost more than reading it, so `parseKeys` and `unpackKeys` give
// a view of one array, which their next call overwrites.
import { SLOTS } from './layout.js';

const COMMA = 44;
const ZERO = 48;
const SHORTEST_KEY = `${SLOTS},`.length;
/** In a packed list, a step of this size leads to no key. */
const LONG_STEP = 0xffff;

let scratch = new Float64Array(0);

function roomFor(length) {
  if (length > scratch.length) scratch = new Float64Array(length);
  return scratch;
}

export const numberOf = (key) => Math.floor(key / SLOTS);

/** The keys in an engine's reply. */
export function parseKeys(bytes) {
  const keys = roomFor(Math.ceil(bytes.length / SHORTEST_KEY));
  let size = 0;
  let key = 0;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] !== COMMA) key = key * 10 + bytes[index] - ZERO;
    else {
      keys[size++] = key;
      key = 0;
    }
  }
  if (bytes.length > 0) keys[size++] = key;
  return keys.subarray(0, size);
}

export function inOrder(keys) {
  for (let index = 1; index < keys.length; index++) if (keys[index] < keys[index - 1]) return keys.sort();
  return keys;
}

/** Drops, in place, the keys of the documents that are not readable. Nothing past this point sees those. */
export function readableKeys(keys, readable) {
  let size = 0;
  for (let index = 0; index < keys.length; index++) {
    const number = numberOf(keys[index]);
    if (number < readable.length && readable[number] === 1) keys[size++] = keys[index];
  }
  return inOrder(keys.subarray(0, size));
}

/** Ordered keys as the steps between them, at two bytes each. */
export function packKeys(keys) {
  const steps = new Uint16Array(keys.length + Math.floor((keys.at(-1) ?? 0) / LONG_STEP));
  let size = 0;
  let reached = 0;
  for (let index = 0; index < keys.length; index++) {
    for (; keys[index] - reached >= LONG_STEP; reached += LONG_STEP) steps[size++] = LONG_STEP;
    steps[size++] = keys[index] - reached;
    reached = keys[index];
  }
  return steps.subarray(0, size);
}

export function unpackKeys(steps, limit = steps.length) {
  const keys = roomFor(steps.length);
  let size = 0;
  let key = 0;
  for (let index = 0; index < steps.length && size < limit; index++) {
    key += steps[index];
    if (steps[index] !== LONG_STEP) keys[size++] = key;
  }
  return keys.subarray(0, size);
}
