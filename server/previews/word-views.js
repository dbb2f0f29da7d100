import { unzipSync, zipSync } from 'fflate';
import mammoth from 'mammoth';
import { openPicture } from '../extraction/ocr/picture.js';
import { read } from '../extraction/readers/docx.js';
import { partKey } from '../extraction/readers/office-package.js';
import { parseXml } from '../extraction/readers/office-xml.js';
import { pictureUrl } from './pictures.js';
import { createViews } from './views.js';

const KEPT_TAGS = /^(p|h[1-6]|ul|ol|li|table|thead|tbody|tr|td|th|strong|em|u|s|sup|sub)$/;
const STYLE_MAP = ["p[style-name='Title'] => h1:fresh", "p[style-name='Subtitle'] => h2:fresh", 'u => u'];
const PAGE_MARK = /\u{10fffd}(\d+);/u;

/** mammoth knows nothing of pages, so each one's first text is marked with the number that search gives it. */
function withPageMarks(bytes, { sections, file }) {
  const xml = file.xmlOf(file.mainPart);
  const starts = sections.flatMap(({ start }, index) => (start && index > 0 ? [{ start, page: index + 1 }] : []));
  const marked = starts.map(
    ({ start, page }, index) => `\u{10fffd}${page};${xml.slice(start, starts[index + 1]?.start)}`,
  );
  const parts = unzipSync(bytes);
  const mainName = Object.keys(parts).find((name) => partKey(name) === file.mainPart);
  parts[mainName] = Buffer.from(xml.slice(0, starts[0]?.start) + marked.join(''));
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function inlinePicture(image) {
  try {
    return { src: await pictureUrl((await openPicture(await image.readAsBuffer())).picture, 1000) };
  } catch {
    // Word's own vector formats, which no browser shows either.
    return { src: '' };
  }
}

const spans = ({ colspan = 1, rowspan = 1 }) => ` colspan="${Number(colspan)}" rowspan="${Number(rowspan)}"`;

export async function wordViews(bytes) {
  const document = read(bytes);
  const options = {
    styleMap: STYLE_MAP,
    includeEmbeddedStyleMap: false,
    externalFileAccess: false,
    convertImage: mammoth.images.imgElement(inlinePicture),
  };
  const { value: html } = await mammoth.convertToHtml({ buffer: withPageMarks(bytes, document) }, options);

  const out = createViews();
  let page = 1;
  // mammoth gathers notes at the end. They go under their own page instead, with the headers and comments that it drops.
  function turnTo(nextPage) {
    const extras = document.sections.slice(page - 1, nextPage - 1).flatMap((section) => section.extras);
    out.aside(extras.join('\n').trim());
    if (nextPage <= document.sections.length) out.begin((page = nextPage));
  }
  let noteDepth = 0;
  out.begin(page);
  parseXml(`<div>${html}</div>`, {
    open(tag, attributes) {
      if (noteDepth > 0 || /^(foot|end)note-(?!ref)/.test(attributes.id ?? '')) noteDepth++;
      else if (tag === 'br') out.lineBreak();
      else if (tag === 'img' && /^data:image\/webp;base64,[\w+/=]+$/.test(attributes.src))
        out.markup(`<img alt="" src="${attributes.src}">`);
      else if (KEPT_TAGS.test(tag)) out.open(tag, /^t[dh]$/.test(tag) ? spans(attributes) : '');
    },
    close(tag) {
      if (noteDepth > 0) noteDepth--;
      else if (KEPT_TAGS.test(tag)) out.close();
    },
    text(text) {
      if (noteDepth > 0) return;
      for (const [index, piece] of text.split(PAGE_MARK).entries()) {
        if (index % 2 === 0) out.text(piece);
        else if (Number(piece) > page) turnTo(Number(piece));
      }
    },
  });
  turnTo(Infinity);
  return out.views;
}
