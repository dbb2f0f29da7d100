import fc from 'fast-check';
import { joinList, splitList } from './typedList';

test('entries are parted by any usual separator, and each is kept once', () => {
  expect(splitList(' PO,purchase   order;\npo，合同, ')).toEqual(['PO', 'purchase order', '合同']);
});

test('quotes around a whole entry keep its commas, and any others are text', () => {
  expect(splitList('"Smith, John" , 24" screen, "Heron" Ltd')).toEqual(['Smith, John', '24" screen', '"Heron" Ltd']);
});

test('a list that is shown for editing reads back the same', () => {
  const entry = fc.string({ unit: fc.constantFrom('a', 'я', 'a b', ',', ';', '、', '"'), minLength: 1 });
  fc.assert(
    fc.property(fc.uniqueArray(entry), (entries) => {
      expect(splitList(joinList(entries))).toEqual(entries);
    }),
    { seed: 1 },
  );
});
