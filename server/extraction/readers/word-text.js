// The characters of a Word 6, 95 or 97-2003 file ([MS-DOC]), with Word's own control characters still among them.
import iconv from 'iconv-lite';
import { Unreadable } from '../unreadable.js';

// Offsets in the header of the WordDocument stream.
const HEADER = {
  version: 0x02,
  flags: 0x0a,
  textStart: 0x18,
  textEnd: 0x1c,
  formats: 0xfa,
  oldPieces: 0x160,
  pieces: 0x1a2,
};
const FLAG = { fastSaved: 0x4, encrypted: 0x100, secondTable: 0x200 };
const WORD_97 = 0xc0;
const FORMATTING_BLOCK = 1;
const NARROW_PIECE = 0x40000000;
const FORMAT_PAGE_BYTES = 512;
const DELETED_PROPERTY = 0x0800;
// By a property's top three bits. The missing size is given by the operand itself.
const OPERAND_BYTES = [1, 1, 2, 4, 2, 2, undefined, 3];

/**
 * The body, then the notes, headers, comments and text boxes. Word 6 and 95 use the writer's code page without
 * naming it, so their `text` is one character a byte, and `isUndecoded`.
 */
export function readWordText(streamNamed) {
  const main = streamNamed('WordDocument');
  const flags = main.readUInt16LE(HEADER.flags);
  if (flags & FLAG.encrypted) throw new Unreadable('locked');
  if (main.readUInt16LE(HEADER.version) < WORD_97) return { text: word95Text(main, flags), isUndecoded: true };

  const table = streamNamed(flags & FLAG.secondTable ? '1Table' : '0Table');
  for (const [start, end] of deletedRanges(main, section(table, main, HEADER.formats)))
    main.subarray(start, end).fill(0);
  const pieces = readPieces(section(table, main, HEADER.pieces)).map(({ position, length }) => {
    if (!(position & NARROW_PIECE)) return main.toString('utf16le', position, position + 2 * length);
    const start = (position - NARROW_PIECE) >>> 1;
    return iconv.decode(main.subarray(start, start + length), 'cp1252');
  });
  return { text: pieces.join('') };
}

function word95Text(main, flags) {
  if (!(flags & FLAG.fastSaved)) {
    return main.toString('latin1', main.readUInt32LE(HEADER.textStart), main.readUInt32LE(HEADER.textEnd));
  }
  return readPieces(section(main, main, HEADER.oldPieces))
    .map(({ position, length }) => main.toString('latin1', position, position + length))
    .join('');
}

/** The bytes that the header locates by an offset and a length at `field`. */
function section(bytes, header, field) {
  const start = header.readUInt32LE(field);
  return bytes.subarray(start, start + header.readUInt32LE(field + 4));
}

/** The text is stored in pieces, in any order. Their list gives their ends in the text, then their places in the file. */
function readPieces(bytes) {
  let at = 0;
  while (bytes[at] === FORMATTING_BLOCK) at += 3 + bytes.readUInt16LE(at + 1);
  const list = bytes.subarray(at + 5, at + 5 + bytes.readUInt32LE(at + 1));
  const count = Math.floor((list.length - 4) / 12);
  return Array.from({ length: count }, (_, index) => ({
    position: list.readUInt32LE(4 * (count + 1) + 8 * index + 2),
    length: list.readUInt32LE(4 * index + 4) - list.readUInt32LE(4 * index),
  }));
}

/** The byte ranges of text that a tracked change has deleted. */
function deletedRanges(main, pageList) {
  const count = Math.floor((pageList.length - 4) / 8);
  return Array.from({ length: count }).flatMap((_, index) => {
    const start = pageList.readUInt32LE(4 * (count + 1 + index)) * FORMAT_PAGE_BYTES;
    return deletedOnPage(main.subarray(start, start + FORMAT_PAGE_BYTES));
  });
}

// A page of formatting holds the edges of its runs, the place of each run's properties, and last the number of runs.
function deletedOnPage(page) {
  const runCount = page[FORMAT_PAGE_BYTES - 1] ?? 0;
  return Array.from({ length: runCount }).flatMap((_, run) => {
    const at = 2 * page[4 * (runCount + 1) + run];
    const isDeleted = at > 0 && marksDeletion(page.subarray(at + 1, at + 1 + page[at]));
    return isDeleted ? [[page.readUInt32LE(4 * run), page.readUInt32LE(4 * run + 4)]] : [];
  });
}

function marksDeletion(properties) {
  for (let at = 0; at + 2 < properties.length;) {
    const property = properties.readUInt16LE(at);
    if (property === DELETED_PROPERTY) return Boolean(properties[at + 2] & 1);
    at += 2 + (OPERAND_BYTES[property >> 13] ?? 1 + properties[at + 2]);
  }
  return false;
}
