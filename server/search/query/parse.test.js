import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../../domain/limits.js';
import { analyseText } from '../text/terms.js';
import { parseQuery } from './parse.js';
import { planQuery, planQuestion } from './plan.js';

const read = (q) =>
  parseQuery(q).map(({ text, isQuoted, isExcluded, isUnfinished }) => ({
    words: analyseText(text).parted.map((term) => term.word),
    isQuoted,
    isExcluded,
    isUnfinished,
  }));

const QUOTES = ['""', '“”', '„“', '«»', '「」', "''", '‘’'];
const piece = fc.record({
  words: fc.array(fc.constantFrom('leave', 'or', 'near', '2024', 'акт'), { minLength: 1, maxLength: 3 }),
  quotes: fc.option(fc.constantFrom(...QUOTES), { freq: 2 }),
  joiner: fc.constantFrom(...'-/_.@:'),
  isExcluded: fc.boolean(),
  space: fc.constantFrom(' ', '  ', '\t', '\u00a0', '\u3000', ' - ', ' & '),
});

test('a query reads back as the pieces that it was written from', () => {
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), fc.boolean(), (pieces, endsInSpace) => {
      const isOpen = (index) => index === pieces.length - 1 && !endsInSpace;
      const written = pieces.map(({ words, quotes, joiner, isExcluded, space }, index) => {
        const body = quotes ? quotes[0] + words.join(' ') + quotes[1] : words.join(joiner);
        return (isExcluded ? '-' : '') + body + (isOpen(index) ? '' : space);
      });
      const expected = pieces.map(({ words, quotes, isExcluded }, index) => ({
        words,
        isQuoted: quotes !== null,
        isExcluded,
        isUnfinished: isOpen(index) && !quotes && !isExcluded,
      }));
      assert.deepEqual(read(written.join('')), expected);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('inch signs, apostrophes and an unclosed mark start no phrase', () => {
  for (const q of ['27" monitor 24" stand', "workers' rights and owners' duties", '"annual leave', "'90s music"]) {
    assert.ok(
      read(q).every(({ isQuoted }) => !isQuoted),
      q,
    );
  }
});

test('any text is a query, and none of its words is lost', () => {
  const q = fc.string({ unit: fc.constantFrom(...'ab1 -"\'«»*\\(测。🙂\u0301'), maxLength: 30 });
  const letters = (terms) => terms.map((term) => term.word).join('');
  fc.assert(
    fc.property(q, (text) => {
      const pieces = parseQuery(text).flatMap((part) => analyseText(part.text).parted);
      assert.equal(letters(pieces), letters(analyseText(text).parted));
      for (const { terms } of [planQuery, planQuestion].flatMap((plan) => plan(text, []).wanted))
        assert.ok(terms.length > 0);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test('the longest queries of the worst shapes are planned', () => {
  for (const unit of [" 'a", '"', '-a ', 'aB', '测', '1,000']) {
    const q = unit.repeat(LIMITS.query / unit.length);
    assert.equal(planQuery(q, []).wanted.length + planQuery(q, []).excluded.length, parseQuery(q).length);
  }
});
