import { SLOTS } from '../index/layout.js';

const COMMA = 44;
const ZERO = 48;

/** The keys of readable documents, in order, from an engine's reply. Nothing past this point sees any other document. */
export function readableKeys(text, readable) {
  const keys = new Float64Array(Math.ceil(text.length / 4));
  let size = 0;
  let isInOrder = true;
  for (let index = 0; index < text.length; index++) {
    let key = 0;
    for (let code; index < text.length && (code = text.charCodeAt(index)) !== COMMA; index++) {
      key = key * 10 + code - ZERO;
    }
    if (!readable[Math.floor(key / SLOTS)]) continue;
    if (size > 0 && key < keys[size - 1]) isInOrder = false;
    keys[size++] = key;
  }
  return isInOrder ? keys.subarray(0, size) : keys.subarray(0, size).sort();
}
