import { SLOTS } from '../index/layout.js';

const COMMA = 44;
const ZERO = 48;
const SHORTEST_KEY = `${SLOTS},`.length;

// Fresh memory for each long list would cost more than reading it.
let scratch = new Float64Array(0);

/**
 * The keys of readable documents, in order, from an engine's reply. Nothing past this point sees any other document.
 * The next call overwrites them.
 */
export function readableKeys(bytes, readable) {
  const most = Math.ceil(bytes.length / SHORTEST_KEY);
  if (most > scratch.length) scratch = new Float64Array(most);
  const keys = scratch;
  let size = 0;
  let key = 0;
  let isInOrder = true;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] !== COMMA) {
      key = key * 10 + bytes[index] - ZERO;
      if (index < bytes.length - 1) continue;
    }
    const number = Math.floor(key / SLOTS);
    if (number < readable.length && readable[number] === 1) {
      if (size > 0 && key < keys[size - 1]) isInOrder = false;
      keys[size++] = key;
    }
    key = 0;
  }
  return isInOrder ? keys.subarray(0, size) : keys.subarray(0, size).sort();
}
