import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createMatcher } from './matcher.js';
import { splitWords } from './text/split-words.js';

const marked = (q, text, synonyms = []) =>
  createMatcher(q, synonyms)(text).map(({ start, end }) => text.slice(start, end));

test('each way of writing a word is marked in the text’s own characters', () => {
  const cases = [
    ['die ', 'The dying light', ['dying']],
    ['happiness ', 'Happy, HAPPY!', ['Happy', 'HAPPY']],
    ['hope possible sky ', 'hoping for a possibility of clear skies', ['hoping', 'possibility', 'skies']],
    ['port', `${'İİİİ '.repeat(20)}${'report '.repeat(10)}airPort Ports`, ['Port', 'Ports']],
    ['strasse cafe', 'Die Straße, das Cafe\u0301', ['Straße', 'Cafe\u0301']],
    ['1250 ', 'Pay 1\u00a0250 or 01250, not 12500', ['1\u00a0250', '01250']],
    ['procurement', 'pro\u00adcurement and pro\ufffecurement', ['pro\u00adcurement', 'pro\ufffecurement']],
    ['"annual leave"', 'annual\n\n - leave, leave annual', ['annual\n\n - leave']],
    ['the parser -xml', 'the XMLParser', ['Parser']],
    ['приемка', 'Акт ПРИЁМКИ и приемки', ['ПРИЁМКИ', 'приемки']],
    ['会議室を予約したい', '会議のために予約', ['会議', '予約']],
    ['-draft', 'draft', []],
  ];
  for (const [q, text, expected] of cases) assert.deepEqual(marked(q, text), expected, q);
  assert.deepEqual(marked('po ', 'A purchase order', [['PO', 'purchase order']]), ['purchase order']);
});

test('any run of a text’s words, asked for as a phrase, is found in it', () => {
  const word = fc.constantFrom(
    'Lease',
    'skies',
    'lying',
    'Đà',
    'ﬁle',
    'x',
    '007',
    '测',
    'ёлка',
    'ＡＢ',
    'eBay',
    '𠀀',
    'filler'.repeat(9),
  );
  const gap = fc.constantFrom(' ', ' ', '\n', '-', ' … ', '\f', '_', '\u00a0', ' '.repeat(50));
  const text = fc.array(fc.tuple(word, gap), { minLength: 1, maxLength: 40 }).map((all) => all.flat().join(''));
  fc.assert(
    fc.property(text, fc.nat(), fc.nat(3), (whole, pick, more) => {
      const { starts, ends } = splitWords(whole);
      const first = pick % starts.length;
      const [start, end] = [starts[first], ends[Math.min(first + more, starts.length - 1)]];
      const spans = createMatcher(`"${whole.slice(start, end)}"`, [])(whole);
      assert.ok(spans.some((span) => span.start < end && span.end > start));
      spans.forEach((span, index) => assert.ok(span.start >= (spans[index - 1]?.end ?? 0)));
    }),
    { seed: 9, numRuns: 1000 },
  );
});
