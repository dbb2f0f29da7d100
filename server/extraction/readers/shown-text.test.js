// Text that a reader of the document sees, though it is not stored as the body's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { NAMESPACES, docxFromXml, pptx, relationships, xlsx, zip } from '../../samples/files.js';
import { read as readDocx } from './docx.js';
import { read as readPptx } from './pptx.js';
import { read as readText } from './text.js';
import { read as readXls } from './xls.js';
import { read as readXlsx } from './xlsx.js';

const words = ({ pages }) => pages.map((page) => page.split(/\s+/).filter(Boolean));

test('Word: WordArt, and the chosen entry of a drop-down field', () => {
  const entries = '<w:listEntry w:val="cash"/><w:listEntry w:val="card"/>';
  const body = `<w:p><w:ddList><w:result w:val="1"/>${entries}</w:ddList></w:p><w:p><w:ddList>${entries}</w:ddList></w:p>
    <w:p><v:textpath string="DRAFT"/></w:p>`;
  assert.deepEqual(words(readDocx(docxFromXml(body))), [['card', 'cash', 'DRAFT']]);
});

test('PowerPoint: the fixed text of a layout and master counts once, and their prompts never', () => {
  const shape = (text, properties = '') => `<p:sp>${properties}<a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:sp>`;
  const template = (text) => `<p:cSld ${NAMESPACES}>${shape('prompt', '<p:ph type="title"/>')}${shape(text)}</p:cSld>`;
  const toLayout = relationships([['slideLayout', '../layout.xml']]);
  const file = zip({
    ...unzipSync(pptx('one', 'two')),
    'ppt/slides/_rels/slide1.xml.rels': toLayout,
    'ppt/slides/_rels/slide2.xml.rels': toLayout,
    'ppt/layout.xml': template('Confidential'),
    'ppt/_rels/layout.xml.rels': relationships([['slideMaster', 'master.xml']]),
    'ppt/master.xml': template('Northwind'),
  });
  assert.deepEqual(words(readPptx(file)), [['one', 'Confidential', 'Northwind'], ['two']]);
});

test('Excel: a short date reads as each region shows it', async () => {
  const sheets = { Due: [[{ t: 'n', v: 46_447, z: 'm/d/yy' }]] };
  const expected = [['3/1/27', '3/1/2027', '01/03/2027', '01.03.2027', '2027-03-01', 'Due']];
  assert.deepEqual(words(readXlsx(await xlsx(sheets))), expected);
  assert.deepEqual(words(readXls(await xlsx(sheets, 'xls'))), expected);
});

test('Excel: a whole date in any format is found in the ISO form, and a time or a month is not', async () => {
  const wordsOf = async (z) => words(readXlsx(await xlsx({ Due: [[{ t: 'n', v: 46_447.5, z }]] })))[0];
  for (const z of ['d mmmm yyyy', 'dd/mm/yy hh:mm']) assert.ok((await wordsOf(z)).includes('2027-03-01'), z);
  for (const z of ['h:mm', 'mmm-yy', '0.0"days"']) assert.equal((await wordsOf(z)).length, 2, z);
});

test('an empty text file is blank, not damaged', () => {
  assert.deepEqual(readText(Buffer.alloc(0)).pages, ['']);
});
