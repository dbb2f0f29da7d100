import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { pdf, png } from '../../samples/files.js';
import { read } from './pdf.js';

test('past the limit of scanned pages OCR stops, typed pages are still read, and the text is marked as cut', async (t) => {
  const { scannedPages } = LIMITS;
  LIMITS.scannedPages = 2;
  t.after(() => Object.assign(LIMITS, { scannedPages }));
  const scan = await png('Notice');
  const readAs = async (contents) => {
    const { pages, isCut } = await read(await pdf(contents), { recognise: async () => 'seen' });
    return [pages.map((page) => page.trim()), isCut];
  };

  assert.deepEqual(await readAs([scan, scan, 'Typed']), [['seen', 'seen', 'Typed'], false]);
  assert.deepEqual(await readAs([scan, scan, scan, 'Typed']), [['seen', 'seen', '', 'Typed'], true]);
});
