/* eslint-disable no-control-regex -- Word marks cells, fields and breaks with control characters */
import { openCompound } from './compound-file.js';
import { decodeText } from './text.js';
import { readWordText } from './word-text.js';

const FIELD = { start: '\x13', result: '\x14', end: '\x15' };
// The end of a cell, a column break and a hyphen that never breaks. The rest, soft hyphens among them, show nothing.
const SHOWN_AS = { '\x07': '\t', '\x0e': '\n', '\x1e': '-' };

/** A field is a code and then its result, and either can hold further fields. */
function withoutFieldCodes(text) {
  const isInCode = [];
  let kept = '';
  for (const piece of text.split(/([\x13-\x15])/)) {
    if (piece === FIELD.start) isInCode.push(true);
    else if (piece === FIELD.end) isInCode.pop();
    else if (piece === FIELD.result) isInCode.splice(-1, 1, false);
    else if (!isInCode.includes(true)) kept += piece;
  }
  return kept;
}

/** One page, as the format does not record where Word broke them. */
export function read(bytes) {
  const { text, isUndecoded } = readWordText(openCompound(bytes));
  const shown = withoutFieldCodes(text)
    // A row ends with the mark that ends a cell.
    .replaceAll('\x07\x07', '\n')
    .replace(/[\0-\x08\x0e-\x1f]/g, (character) => SHOWN_AS[character] ?? '');
  return { pages: [isUndecoded ? decodeText(Buffer.from(shown, 'latin1')) : shown] };
}
