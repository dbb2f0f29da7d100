import fc from 'fast-check';
import { splitList } from './splitList';

test('entries are parted by any usual separator, and each is kept once', () => {
  expect(splitList(' PO,purchase   order;\npo，合同, ')).toEqual(['PO', 'purchase order', '合同']);
});

test('a list that is shown for editing reads back the same', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'aAbя ,;\n、') });
  fc.assert(
    fc.property(typed, (text) => {
      const entries = splitList(text);
      expect(splitList(entries.join(', '))).toEqual(entries);
    }),
    { seed: 1 },
  );
});
