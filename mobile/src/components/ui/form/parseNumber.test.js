import fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each([
  [' ', null],
  ['1 200', 1200],
  ['87,5 %', 87.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['1,200', NaN],
  ['1.2.3', NaN],
  ['0x10', NaN],
  ['12 days', NaN],
])('%j is read as %d', (typed, number) => {
  expect(parseNumber(typed)).toBe(number);
});

test('a number written the Russian or the English way reads back as itself', () => {
  const property = fc.property(fc.integer({ min: -1e9, max: 1e9 }), (cents) => {
    expect(parseNumber((cents / 100).toLocaleString('ru'))).toBe(cents / 100);
    expect(parseNumber(String(cents / 100))).toBe(cents / 100);
  });
  fc.assert(property, { seed: 1 });
});
