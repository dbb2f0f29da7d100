import assert from 'node:assert/strict';
import { test } from 'node:test';
import CFB from 'cfb';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { seededRuns } from '../../testing/property-runs.js';
import { read } from './doc.js';

const [FORMAT_PAGE, TEXT_START] = [1024, 1536];
const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);

function compound(streams) {
  const file = CFB.utils.cfb_new();
  for (const [name, bytes] of Object.entries(streams)) CFB.utils.cfb_add(file, name, bytes);
  return CFB.write(file, { type: 'buffer' });
}

function header(version, fields) {
  const bytes = Buffer.alloc(TEXT_START);
  bytes.writeUInt16LE(version, 2);
  for (const [offset, values] of fields) numbers(...values).copy(bytes, offset);
  return bytes;
}

/** A Word 97 file that stores `texts` last first, each in one byte a character if it can, with one of them deleted. */
function word97(texts, deletedIndex) {
  let stored = Buffer.alloc(0);
  const pieces = texts
    .toReversed()
    .map((text) => {
      const isNarrow = /^[ -ÿ]*$/.test(text);
      const start = TEXT_START + stored.length;
      stored = Buffer.concat([stored, Buffer.from(text, isNarrow ? 'latin1' : 'utf16le')]);
      return { position: isNarrow ? 0x40000000 + 2 * start : start, range: [start, TEXT_START + stored.length] };
    })
    .toReversed();
  const ends = texts.map((_, index) => texts.slice(0, index + 1).join('').length);
  const places = pieces.flatMap(({ position }) => [Buffer.alloc(2), numbers(position), Buffer.alloc(2)]);
  const list = Buffer.concat([numbers(0, ...ends), ...places]);
  const table = Buffer.concat([numbers(0, 0, FORMAT_PAGE / 512), Buffer.of(2), numbers(list.length), list]);

  const main = header(0xc1, [
    [0xfa, [0, 12]],
    [0x1a2, [12, table.length - 12]],
  ]);
  if (deletedIndex !== undefined) {
    const deletion = Buffer.of(5, 0, 3, 0x00, 0x08, 1);
    Buffer.concat([numbers(...pieces[deletedIndex].range), deletion]).copy(main, FORMAT_PAGE);
    main[FORMAT_PAGE + 511] = 1;
  }
  return compound({ WordDocument: Buffer.concat([main, stored]), '0Table': table });
}

test('soft hyphens, field codes and tracked deletions are left out, and cells stay apart', () => {
  const texts = ['pro\x1fcurement ', 'struck ', '\x13 IF \x13 PAGE \x141\x15 \x14shown\x15\r', 'Цена\x07été\x07\x07'];
  assert.deepEqual(read(word97(texts, 1)).pages, ['procurement shown\rЦена\tété\n']);
});

test('pieces are read in the order of the text, whatever their width and place in the file', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aZ é ж字'), minLength: 1 });
  const property = fc.property(fc.array(text, { minLength: 1, maxLength: 8 }), (texts) =>
    assert.deepEqual(read(word97(texts)).pages, [texts.join('')]),
  );
  fc.assert(property, seededRuns(5, 100));
});

test('Word 95 is read in the code page of its writer', () => {
  const sentence = 'Договор аренды склада подписан обеими сторонами и вступает в силу с первого марта.';
  const text = iconv.encode(`\x13 DATE \x15${sentence.replace('аренды', 'арен\x1fды')}`, 'win1251');
  const main = Buffer.concat([header(104, [[0x18, [TEXT_START, TEXT_START + text.length]]]), text]);
  assert.deepEqual(read(compound({ WordDocument: main })).pages, [sentence]);
});
