import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { docx, docxFromXml, pdf, pptx, relationships, xlsx } from '../samples/files.js';
import { openOffice } from '../testing/office.js';
import { seededRuns } from '../testing/property-runs.js';
import { choosePosition } from './position.js';

const preview = (person, { id }, query) => person.get(`/documents/${id}/preview`, query);

test('each format opens at the page of a hit, and steps round through its matches', async (t) => {
  const { admin } = await openOffice(t);
  const pages = ['The first invoice', 'Nothing here', 'Two invoices and an invoice'];
  const sheets = Object.fromEntries(pages.map((text, index) => [`Sheet ${index}`, [[text]]]));
  for (const bytes of [await pdf(pages), docx(...pages), pptx(...pages), await xlsx(sheets)]) {
    const document = await admin.upload('File', bytes);
    const opened = await preview(admin, document, { q: 'invoice', page: 3 });
    assert.deepEqual([opened.page, opened.pageCount, opened.match, opened.matchCount], [3, 3, 2, 3], document.format);
    assert.deepEqual([opened.html.match(/<mark/g).length, opened.html.match(/<mark class="current"/g).length], [2, 1]);
    const last = await preview(admin, document, { q: 'invoice', match: opened.nextMatch });
    assert.equal((await preview(admin, document, { q: 'invoice', match: last.nextMatch })).page, 1);
  }
});

test('markup and links in a document stay text', async (t) => {
  const { admin } = await openOffice(t);
  const markup = '<script>alert(1)</script><img src="http://example.com/x">';
  const linked = docxFromXml('<w:p><w:hyperlink r:id="rId1"><w:r><w:t>alert</w:t></w:r></w:hyperlink></w:p>', {
    'word/_rels/document.xml.rels': relationships([['hyperlink', 'javascript:alert(1)']]),
  });
  for (const bytes of [markup, docx(markup), pptx(markup), await xlsx({ '<b>': [[markup]] }), linked]) {
    const { html } = await preview(admin, await admin.upload('File.txt', bytes), { q: 'alert' });
    assert.match(html, /<mark class="current">alert<\/mark>/);
    assert.doesNotMatch(html, /<script|<img|<a\b|<b>|javascript:/);
  }
});

test('a long sheet comes in parts, each with the column letters', async (t) => {
  const { admin } = await openOffice(t);
  const document = await admin.upload(
    'Stock.xlsx',
    await xlsx({ Stock: Array.from({ length: 3000 }, (_, row) => [`item${row}`, row]) }),
  );
  const { view, viewCount, pageName, html } = await preview(admin, document, { q: 'item2999' });
  assert.deepEqual([view, pageName, viewCount > 1], [viewCount, 'Stock', true]);
  assert.match(html, /<th>B<\/th>.*<th>3000<\/th>/s);
});

test('a locked file says so, and an unreadable document does not exist', async (t) => {
  const office = await openOffice(t);
  const { id } = await office.admin.upload('Locked.pdf', await pdf(['secret'], { userPassword: 'key' }), { acl: [] });
  assert.equal(await office.admin.refusal('GET', `/documents/${id}/preview`), 'preview_locked');
  assert.equal(await (await office.addPerson('Member')).refusal('GET', `/documents/${id}/preview`), 'not_found');
});

test('from any view, stepping forward visits every match once, in the view that holds it', () => {
  const property = fc.property(fc.array(fc.nat(3), { minLength: 1, maxLength: 8 }), fc.nat(10), (counts, start) => {
    const views = counts.map((matchCount, index) => ({ page: index + 1, matchCount }));
    const expected = counts.flatMap((count, index) =>
      Array.from({ length: count }, (_, within) => `${index + 1}:${within}`),
    );
    let position = choosePosition(views, { view: start + 1 });
    const visited = expected.map(() => {
      position = choosePosition(views, { match: position.nextMatch });
      assert.equal(choosePosition(views, { match: position.nextMatch }).previousMatch, position.match);
      return `${position.view}:${position.matchInView}`;
    });
    assert.deepEqual(visited.sort(), expected);
  });
  fc.assert(property, seededRuns(7, 200));
});
