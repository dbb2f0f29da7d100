// Small valid files for the demo and for tests, built in memory.
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const FONT = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

/** The prefixes that the XML given to these builders may use. */
export const NAMESPACES = Object.entries({
  a: `${SCHEMAS}/drawingml/2006/main`,
  c: `${SCHEMAS}/drawingml/2006/chart`,
  mc: `${SCHEMAS}/markup-compatibility/2006`,
  p: `${SCHEMAS}/presentationml/2006/main`,
  r: RELATIONSHIPS,
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
})
  .map(([prefix, address]) => `xmlns:${prefix}="${address}"`)
  .join(' ');

const escapeXml = (text) => text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

/** `files` maps each name to a string or bytes. */
export function zip(files) {
  const entries = Object.entries(files).map(([name, data]) => [name, typeof data === 'string' ? strToU8(data) : data]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** A relationships part from `[type, target]` pairs, whose ids are rId1, rId2 and so on. */
export function relationships(links) {
  const items = links.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

function officePackage(mainPart, contentType, parts) {
  return zip({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/${mainPart}" ContentType="application/vnd.openxmlformats-officedocument.${contentType}.main+xml"/>
    </Types>`,
    '_rels/.rels': relationships([['officeDocument', mainPart]]),
    ...parts,
  });
}

export const wordParagraph = (text) => `<w:p><w:r><w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r></w:p>`;

/** A DOCX from the XML of its body, and any further parts by name. */
export function docxFromXml(body, parts = {}) {
  return officePackage('word/document.xml', 'wordprocessingml.document', {
    'word/document.xml': `<w:document ${NAMESPACES}><w:body>${body}</w:body></w:document>`,
    ...parts,
  });
}

/** A DOCX with one string a page; each line is a paragraph. */
export function docx(...pages) {
  const pageBreak = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';
  return docxFromXml(pages.map((page) => page.split('\n').map(wordParagraph).join('')).join(pageBreak));
}

/** A PPTX with one string a slide; each line is a paragraph. */
export function pptx(...slides) {
  const paragraph = (line) => `<a:p><a:r><a:t>${escapeXml(line)}</a:t></a:r></a:p>`;
  const slideXml = (text) =>
    `<p:sld ${NAMESPACES}><p:cSld><p:spTree><p:sp><p:txBody>${text.split('\n').map(paragraph).join('')}</p:txBody></p:sp></p:spTree></p:cSld></p:sld>`;
  const ids = slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="rId${index + 1}"/>`);
  return officePackage('ppt/presentation.xml', 'presentationml.presentation', {
    'ppt/presentation.xml': `<p:presentation ${NAMESPACES}><p:sldIdLst>${ids.join('')}</p:sldIdLst></p:presentation>`,
    'ppt/_rels/presentation.xml.rels': relationships(
      slides.map((_, index) => ['slide', `slides/slide${index + 1}.xml`]),
    ),
    ...Object.fromEntries(slides.map((text, index) => [`ppt/slides/slide${index + 1}.xml`, slideXml(text)])),
  });
}

/** Resolves to a workbook from `{ sheetName: rows }`. `bookType` is 'xlsx' or 'xls'. */
export async function xlsx(sheets, bookType = 'xlsx') {
  const { utils, write } = await import('@e965/xlsx');
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return write(workbook, { type: 'buffer', bookType });
}

/** Resolves to a PDF. Each page is a string, the bytes of an image (a scan), or a function that draws with PDFKit. */
export async function pdf(pages, options = {}) {
  const { default: PdfDocument } = await import('pdfkit');
  const document = new PdfDocument({ autoFirstPage: false, font: FONT, ...options });
  for (const page of pages) {
    document.addPage();
    if (typeof page === 'function') page(document);
    else if (typeof page === 'string') document.fontSize(11).text(page);
    else document.image(page, 0, 0, { fit: [document.page.width, document.page.height] });
  }
  document.end();
  return buffer(document);
}

/** Resolves to a picture of some text, like a scan, turned clockwise by `angle` degrees. */
export async function png(text = ' ', { angle = 0 } = {}) {
  const { default: sharp } = await import('sharp');
  const background = 'white';
  const lines = { text: escapeXml(text), font: 'DejaVu Sans 12', fontfile: FONT, dpi: 200, width: 1200, spacing: 12 };
  const source = text.trim()
    ? sharp({ text: lines }).negate()
    : sharp({ create: { width: 200, height: 200, channels: 3, background } });
  const upright = await source.png().toBuffer();
  const padded = await sharp(upright).extend({ top: 80, bottom: 80, left: 80, right: 80, background }).toBuffer();
  return sharp(padded).rotate(angle, { background }).toBuffer();
}
