// Damaged DOC and XLS files through the whole reading path. Each stream is damaged apart, since most changes to a whole
// file fall on its container or its padding and reach no reader.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { scratchFolder } from '../../testing/install.js';
import { compound, word95, word97 } from '../../testing/old-office-files.js';
import { seededRuns } from '../../testing/property-runs.js';
import { createSandbox } from '../sandbox/sandbox.js';
import { openCompound } from './compound-file.js';
import { textOutsideCells } from './xls.js';

const READ_PAGES = new URL('../read-pages.js', import.meta.url);

function workbook() {
  const cells = [
    ['Lease', 'Итого', 1234.5, { t: 'n', v: 46_447, z: 'm/d/yy' }],
    [{ t: 's', v: 'Sum', c: [{ a: 'A', t: 'seen' }] }],
  ];
  const bytes = write(utils.book_new(utils.aoa_to_sheet(cells)), { type: 'buffer', bookType: 'biff8' });
  return { Workbook: openCompound(bytes)('Workbook') };
}

/** The bytes with a few changed, at or just after those that are in use. */
function damaged(intact) {
  const used = [...intact.keys()].filter((at) => intact[at] !== 0);
  const change = fc.tuple(fc.constantFrom(...used), fc.nat(3), fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0xff)));
  return fc.array(change, { minLength: 1, maxLength: 4 }).map((changes) => {
    const bytes = Buffer.from(intact);
    for (const [at, further, byte] of changes) bytes[at + further] = byte;
    return bytes;
  });
}

const damagedFiles = (streams) => [
  damaged(compound(streams)),
  ...Object.entries(streams).map(([name, bytes]) =>
    damaged(bytes).map((stream) => compound({ ...streams, [name]: stream })),
  ),
];

async function outcomesOf(t, format, intactFiles) {
  const path = join(await scratchFolder(t), 'file');
  const sandbox = createSandbox({ seconds: 15, megabytes: 600 });
  t.after(sandbox.close);
  const files = fc.sample(fc.oneof(...intactFiles.flatMap(damagedFiles)), { ...seededRuns(9, 400), unbiased: true });
  const outcomes = new Set();
  async function read(bytes) {
    await writeFile(path, bytes);
    return sandbox.run(READ_PAGES, 'readPages', { path, format }).catch((error) => error);
  }
  for (const bytes of files) outcomes.add((await read(bytes)).problem ?? 'read');
  assert.match((await read(compound(intactFiles[0]))).pages[0], /Lease/);
  return outcomes;
}

test('a damaged DOC gives text or a reason, and neither hangs nor exhausts its reader', async (t) => {
  const texts = ['Lease ', 'struck ', '\x13 PAGE \x141\x15\r', 'Цена\x07'];
  const outcomes = await outcomesOf(t, 'doc', [word97(texts, 1), word95(Buffer.from('Lease of the store'))]);
  outcomes.delete('locked');
  assert.deepEqual(outcomes, new Set(['read', 'damaged']));
});

test('a damaged XLS gives text or a reason, and costs no other file its text', async (t) => {
  const outcomes = await outcomesOf(t, 'xls', [workbook()]);
  // SheetJS can loop on a damaged formula, which the sandbox ends.
  for (const problem of ['locked', 'timed_out', 'too_large']) outcomes.delete(problem);
  assert.deepEqual(outcomes, new Set(['read', 'damaged']));
});

test('no run of XLS records breaks our reader of the text outside cells, or gives more text than it holds', () => {
  const [SHEET, HEADER, TEXT_BOX, CONTINUATION, CHART_TEXT] = [0x85, 0x14, 0x1b6, 0x3c, 0x100d];
  const head = (type, length) => Buffer.from(Uint16Array.of(type, length).buffer);
  const record = fc
    .tuple(
      fc.constantFrom(SHEET, HEADER, TEXT_BOX, CONTINUATION, CHART_TEXT),
      fc.uint8Array({ size: 'medium' }),
      fc.nat(1),
    )
    .map(([type, body, surplus]) => Buffer.concat([head(type, body.length + surplus), body]));
  // A sheet that begins right after this record, so that the text which follows belongs to one.
  const firstSheet = Buffer.concat([head(SHEET, 4), Buffer.of(8, 0, 0, 0)]);
  const property = fc.property(fc.array(record), (records) => {
    const stream = Buffer.concat([firstSheet, ...records]);
    assert.ok(textOutsideCells(stream).flat().join('').length <= stream.length);
  });
  fc.assert(property, seededRuns(9, 2000));
});
