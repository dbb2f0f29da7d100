import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { LIMITS } from '../../../domain/limits.js';
import { NAMESPACES, docx, docxFromXml, pptx, relationships, wordParagraph, zip } from '../../samples/files.js';
import { seededRuns } from '../../testing/property-runs.js';
import { read as readDocx } from './docx.js';
import { readSections } from './office-xml.js';
import { read as readPptx } from './pptx.js';
import { decodeText } from './text.js';
import { read as readXls } from './xls.js';
import { read as readXlsx } from './xlsx.js';

const words = ({ pages }) => pages.map((page) => page.split(/\s+/).filter(Boolean).join(' '));
const run = (text) => `<w:r><w:t>${text}</w:t></w:r>`;
const RENDERED_BREAK = '<w:r><w:lastRenderedPageBreak/></w:r>';

test('Word: runs join, tracked deletions and fallback copies are left out, and notes go on their page', () => {
  const body = `<w:p>${run('pro')}<w:del>${run('gone')}</w:del><w:ins>${run('curement')}</w:ins></w:p>
    <w:p><w:r><w:br w:type="page"/></w:r></w:p>
    <w:p>${RENDERED_BREAK}${run('second')}<w:r><w:footnoteReference w:id="2"/></w:r>
      <mc:AlternateContent><mc:Choice>${wordParagraph('boxed')}</mc:Choice><mc:Fallback>${wordParagraph('boxed')}</mc:Fallback></mc:AlternateContent></w:p>
    <w:tbl><w:tr><w:tc><w:p>${RENDERED_BREAK}${run('left')}</w:p></w:tc><w:tc><w:p>${RENDERED_BREAK}${run('right')}</w:p></w:tc></w:tr></w:tbl>`;
  const file = docxFromXml(body, {
    'word/_rels/document.xml.rels': relationships([
      ['footnotes', 'footnotes.xml'],
      ['header', '/word/Header1.xml'],
    ]),
    'word/footnotes.xml': `<w:footnotes ${NAMESPACES}><w:footnote w:id="2">${wordParagraph('noted')}</w:footnote></w:footnotes>`,
    'word/header1.xml': `<w:hdr ${NAMESPACES}>${wordParagraph('letterhead')}</w:hdr>`,
  });
  assert.deepEqual(words(readDocx(file)), ['procurement letterhead', 'second boxed noted', 'left right']);
});

test('whatever text is written to pages and slides is read back from them', () => {
  const page = fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `x${text}`);
  const property = fc.property(fc.array(page, { minLength: 1, maxLength: 4 }), (pages) => {
    assert.deepEqual(words(readDocx(docx(...pages))), words({ pages }));
    assert.deepEqual(words(readPptx(pptx(...pages))), words({ pages }));
  });
  fc.assert(property, seededRuns(3, 50));
});

test('no jumble of Office markup breaks the XML reader, or gives text that is not in it', () => {
  const names = [
    'w:t',
    'w:p',
    'w:del',
    'w:tr',
    'w:br',
    'w:sectPr',
    'w:footnote',
    'c:v',
    'c:chart',
    'mc:Fallback',
    'constructor',
  ];
  const tags = names.flatMap((name) => [`<${name}>`, `</${name}>`, `<${name} w:type="page"/>`]);
  const piece = fc.constantFrom(...tags, 'é', '<', '&', '<![CDATA[', '<!DOCTYPE a [<!ENTITY b "Z">]>&b;', '\0');
  const property = fc.property(fc.array(piece, { maxLength: 60 }), (pieces) => {
    const xml = pieces.join('');
    const text = readSections(xml)
      .map((section) => section.text)
      .join('');
    assert.ok(text.split('é').length <= xml.split('é').length);
  });
  fc.assert(property, seededRuns(4, 500));
});

test('a package that unpacks past the limit is refused before it is unpacked', () => {
  // Large enough to claim that size, at deflate's best ratio of about a thousand to one.
  const file = zip({ 'word/document.xml': randomBytes(2 ** 20) });
  const UNPACKED_SIZE = 24;
  file.writeUInt32LE(LIMITS.unpackedBytes + 1, file.lastIndexOf('PK\x01\x02', undefined, 'latin1') + UNPACKED_SIZE);
  assert.throws(() => readDocx(file), { problem: 'too_large' });
});

test('Excel, old and new: cells read as they are shown, sheet by sheet, with comments', () => {
  const workbook = utils.book_new();
  const cells = [
    { t: 'n', v: 1234.5, z: '#,##0.00' },
    { t: 'n', v: 46_447, z: 'yyyy-mm-dd' },
    { t: 'n', v: 4_006_381_333_931 },
  ];
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([cells]), 'Sums');
  utils.book_append_sheet(
    workbook,
    utils.aoa_to_sheet([[], [{ t: 's', v: 'Итого', c: [{ a: 'A', t: 'checked' }] }]]),
    'Notes',
  );
  for (const [bookType, read] of [
    ['xlsx', readXlsx],
    ['biff8', readXls],
  ]) {
    const pages = words(read(write(workbook, { type: 'buffer', bookType })));
    assert.deepEqual(pages, ['1,234.50 2027-03-01 4006381333931 Sums', 'Итого checked Notes'], bookType);
  }
});

test('text is read in the encodings that people save it in', () => {
  const russian = 'Договор аренды склада подписан обеими сторонами и вступает в силу с первого марта.';
  const french = 'Le contrat de location a été signé à Genève, et entre en vigueur dès février.';
  const CASES = [
    [russian, 'utf8'],
    [russian, 'utf8', true],
    [russian, 'utf16le', true],
    [russian, 'win1251'],
    [russian, 'koi8-r'],
    [french, 'win1252'],
  ];
  for (const [text, encoding, addBOM] of CASES)
    assert.equal(decodeText(iconv.encode(text, encoding, { addBOM })), text, encoding);
});
