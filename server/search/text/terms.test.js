import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitWords } from './split-words.js';
import { analyseText } from './terms.js';

const stems = (text, reading = 'parted') => analyseText(text)[reading].map((term) => term.stem);

const SAME = [
  ['Hợp đồng', 'hop dong'],
  ['Łódź Øresund STRAẞE İstanbul', 'lodz oresund strasse istanbul'],
  ['ﬁnancial oﬃce Œuvre', 'financial office oeuvre'],
  ['ＩＮＶ－００１２', 'inv 12'],
  ['ｶﾞｲﾄﾞ', 'ガイド'],
  ['⽂件', '文件'],
  ['pro\u00adcure\u200dment', 'procurement'],
  ['the company’s policies', 'the companies policy'],
  ['приёмки по догово\u0301рам', 'ПРИЕМКА ПО ДОГОВОР'],
  ['новый', 'новая'],
  ['ΟΔΌΣ', 'οδος'],
  ['annual_leaveXMLParser', 'annual leave xml parser'],
  ['scan005025.PDF', 'scan 5025 pdf'],
  ['계약서'.normalize('NFD'), '계약서'],
];

for (const [one, other] of SAME) {
  test(`"${one}" reads as "${other}"`, () => assert.deepEqual(stems(one), stems(other)));
}

test('marks that make another letter are kept', () => {
  for (const [one, other] of [
    ['か', 'が'],
    ['война', 'воина'],
    ['कम', 'काम'],
  ])
    assert.notDeepEqual(stems(one), stems(other));
});

test('a compound is also read as one word', () => {
  assert.deepEqual(
    stems('PowerPoint collabo\ufffeRATION 1,250.50', 'joined'),
    stems('powerpoint collaboration 1250 50'),
  );
  assert.deepEqual(stems('PDFs 1.5', 'joined'), ['pdfs', '1', '5']);
});

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string());

test('any text gives words in order, and tokens that neither index needs escaped', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { starts, ends } = splitWords(text);
      starts.forEach((start, index) => assert.ok(start < ends[index] && start >= (ends[index - 1] ?? 0)));
      for (const stem of [...stems(text), ...stems(text, 'joined')]) assert.match(stem, /^[\p{L}\p{N}\p{M}]+$/u);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the Unicode form and the case of a word do not matter', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abcséñüạệøßđйёжα'), minLength: 1 });
  fc.assert(
    fc.property(word, (text) => {
      for (const other of [text.normalize('NFD'), text.toUpperCase()]) assert.deepEqual(stems(other), stems(text));
    }),
    { seed: 2, numRuns: 500 },
  );
});
