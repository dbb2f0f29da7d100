import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import CFB from 'cfb';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { FORMATS } from '../../domain/formats.js';
import { docx, pptx, xlsx, zip } from '../samples/files.js';
import { scratchFolder } from '../testing/install.js';
import { seededRuns } from '../testing/property-runs.js';
import { detectFormat } from './detect-format.js';

async function detector(t) {
  const path = join(await scratchFolder(t), 'upload');
  return async (fileName, content) => {
    await writeFile(path, content);
    const bytes = Buffer.from(content);
    const format = await detectFormat({ path, sizeBytes: bytes.length }, fileName);
    assert.equal(await detectFormat({ bytes, sizeBytes: bytes.length }, fileName), format);
    return format;
  };
}

function compound(...streamPaths) {
  const file = CFB.utils.cfb_new();
  for (const path of streamPaths) CFB.utils.cfb_add(file, path, Buffer.from('data'));
  return CFB.write(file, { type: 'buffer' });
}

test('the content decides, and the name only where the content cannot', async (t) => {
  const detect = await detector(t);
  const CASES = [
    ['slides.PDF', pptx('one'), 'pptx'],
    ['truncated.docx', docx('one').subarray(0, 200), 'docx'],
    ['truncated.bin', '%PDF-1.7\n1 0 obj', 'pdf'],
    ['about-pdf.txt', 'A PDF starts with %PDF-1.7', 'txt'],
    ['locked.XLSX', compound('EncryptedPackage', 'EncryptionInfo'), 'xlsx'],
    ['with-a-letter.doc', compound('Workbook', 'Embedded/WordDocument'), 'xls'],
    ['wide.txt', iconv.encode('Счёт на оплату', 'utf16be'), 'txt'],
    ['empty.txt', '', 'txt'],
    ['empty.docx', '', null],
    ['archive.docx', zip({ 'letter.docx': docx('one') }), null],
    ['mail.doc', compound('__properties_version1.0'), null],
    ['page.pdf', '<!DOCTYPE html><p>Hello', null],
    ['program.txt', Buffer.from('4d5a90000300000004000000ffff0000', 'hex'), null],
  ];
  for (const [fileName, content, format] of CASES) assert.equal(await detect(fileName, content), format, fileName);
});

test('an Office file with any bytes changed or cut off gets an answer', async (t) => {
  const detect = await detector(t);
  const files = fc.constantFrom(docx('one'), await xlsx({ Sheet: [['one']] }, 'xls'));
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(files, changes, fc.nat(4000), async (file, bytesByPlace, length) => {
    const damaged = Buffer.from(file);
    for (const [place, byte] of bytesByPlace) damaged[place % damaged.length] = byte;
    assert.ok([null, ...Object.keys(FORMATS)].includes(await detect('file.xls', damaged.subarray(0, length))));
  });
  await fc.assert(property, seededRuns(6, 300));
});
