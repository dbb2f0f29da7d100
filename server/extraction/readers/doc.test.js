import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { compound, word95, word97 } from '../../testing/old-office-files.js';
import { seededRuns } from '../../testing/property-runs.js';
import { read } from './doc.js';

test('soft hyphens, field codes and tracked deletions are left out, and cells stay apart', () => {
  const texts = ['pro\x1fcurement ', 'struck ', '\x13 IF \x13 PAGE \x141\x15 \x14shown\x15\r', 'Цена\x07été\x07\x07'];
  assert.deepEqual(read(compound(word97(texts, 1))).pages, ['procurement shown\rЦена\tété\n']);
});

test('pieces are read in the order of the text, whatever their width and place in the file', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aZ é ж字'), minLength: 1 });
  const property = fc.property(fc.array(text, { minLength: 1, maxLength: 8 }), (texts) =>
    assert.deepEqual(read(compound(word97(texts))).pages, [texts.join('')]),
  );
  fc.assert(property, seededRuns(5, 100));
});

test('Word 95 is read in the code page of its writer', () => {
  const sentence = 'Договор аренды склада подписан обеими сторонами и вступает в силу с первого марта.';
  const text = iconv.encode(`\x13 DATE \x15${sentence.replace('аренды', 'арен\x1fды')}`, 'win1251');
  assert.deepEqual(read(compound(word95(text))).pages, [sentence]);
});
