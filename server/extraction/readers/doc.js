import WordExtractor from 'word-extractor';
import { Unreadable } from '../unreadable.js';
import { openCompound } from './compound-file.js';
import { decodeText } from './text.js';

// Offsets in the header of the WordDocument stream.
const [VERSION, FLAGS, TEXT_START, TEXT_END] = [0x02, 0x0a, 0x18, 0x1c];
const IS_ENCRYPTED = 0x0100;
const WORD_97 = 0xc0;

/** Word 6 and 95 keep their text in one run, in the writer's code page. */
function readWord95(stream) {
  const bytes = stream.subarray(stream.readUInt32LE(TEXT_START), stream.readUInt32LE(TEXT_END));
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
