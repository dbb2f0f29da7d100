import fc from 'fast-check';
import { parseServerAddress, safeReturnPath } from './addresses';

test.each([
  [' EWMS.Example.com ', 'https://ewms.example.com'],
  ['https://ewms.example.com/invite?token=abc', 'https://ewms.example.com'],
  ['http://intranet:3000/', 'http://intranet:3000'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['office.local', 'http://office.local'],
  ['10.example.com', 'https://10.example.com'],
  ['203.0.113.5', 'https://203.0.113.5'],
  ['', null],
  ['two words', null],
  ['ftp://example.com', null],
  ['ada@example.com', null],
])('the server address %j is %j', (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});

test('whatever a link says, the path after sign-in stays on this site', () => {
  const pieces = fc.array(fc.constantFrom('/', '\\', '\t', '\n', ' ', 'https:', 'other.example', '.', '?', '@'));
  const property = fc.property(pieces, (parts) => {
    expect(new URL(safeReturnPath(parts.join('')), 'https://ewms.example').origin).toBe('https://ewms.example');
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(safeReturnPath('/tasks?filter=mine')).toBe('/tasks?filter=mine');
});
