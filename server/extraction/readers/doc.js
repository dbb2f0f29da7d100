import WordExtractor from 'word-extractor';
import { Unreadable } from '../unreadable.js';
import { openCompound } from './compound-file.js';
import { decodeText } from './text.js';

// Offsets in the header of the WordDocument stream.
const [VERSION, FLAGS, TEXT_START, TEXT_END, PIECE_TABLE] = [0x02, 0x0a, 0x18, 0x1c, 0x160];
const [IS_FAST_SAVED, IS_ENCRYPTED] = [0x0004, 0x0100];
const FORMATTING_BLOCK = 1;
const WORD_97 = 0xc0;

/** A fast save appends its changes, and lists the pieces that make up the text: their ends in it, then their places. */
function pieces(stream) {
  let at = stream.readUInt32LE(PIECE_TABLE);
  while (stream[at] === FORMATTING_BLOCK) at += 3 + stream.readUInt16LE(at + 1);
  const table = stream.subarray(at + 5, at + 5 + stream.readUInt32LE(at + 1));
  const count = Math.floor((table.length - 4) / 12);
  return Array.from({ length: count }, (_, index) => {
    const start = table.readUInt32LE(4 * (count + 1) + 8 * index + 2);
    return stream.subarray(start, start + table.readUInt32LE(4 * index + 4) - table.readUInt32LE(4 * index));
  });
}

/** Word 6 and 95, which word-extractor does not read, keep their text in the writer's code page. */
function readWord95(stream) {
  const whole = stream.subarray(stream.readUInt32LE(TEXT_START), stream.readUInt32LE(TEXT_END));
  const bytes = stream.readUInt16LE(FLAGS) & IS_FAST_SAVED ? Buffer.concat(pieces(stream)) : whole;
  return decodeText(Buffer.from(bytes.map((byte) => (byte < 0x20 ? 0x0a : byte))));
}

export async function read(bytes) {
  const stream = openCompound(bytes)('WordDocument');
  if (stream.readUInt16LE(FLAGS) & IS_ENCRYPTED) throw new Unreadable('locked');
  if (stream.readUInt16LE(VERSION) < WORD_97) return { pages: [readWord95(stream)] };

  const document = await new WordExtractor().extract(bytes);
  const getters = ['getBody', 'getTextboxes', 'getFootnotes', 'getEndnotes', 'getAnnotations', 'getHeaders'];
  return { pages: [getters.map((getter) => document[getter]({ filterUnicode: false })).join('\n')] };
}
