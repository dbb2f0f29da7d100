// Runs in a sandbox. It remembers the last documents and their matches, so that stepping through one is quick.
import { readFile } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import { FORMATS } from '../../domain/formats.js';
import { LIMITS } from '../../domain/limits.js';
import { readPages } from '../extraction/read-pages.js';
import { createMatcher } from '../search/matcher.js';
import { htmlPage, markedPicture, markedText } from './html.js';
import { choosePosition } from './position.js';
import { createViews } from './views.js';

const remembered = new LRUCache({ max: 4 });

async function textViews(file) {
  const { pages } = await readPages(file);
  const out = createViews();
  for (const [index, text] of (pages.length > 0 ? pages : ['']).entries()) {
    out.begin(index + 1);
    out.lines('div', text);
  }
  return out.views;
}

async function loadViews({ path, format }) {
  if (format === 'docx') return (await import('./word-views.js')).wordViews(await readFile(path));
  if (FORMATS[format].type === 'excel')
    return (await import('./sheet-views.js')).sheetViews(await readFile(path), format);
  return textViews({ path, format });
}

/** `draw(view, matches, current)` gives the markup of the chosen view. */
async function show(views, findMatches, { format, wanted, theme, q, synonyms }, draw) {
  const query = JSON.stringify([q, synonyms]);
  for (const view of views.filter((some) => some.query !== query))
    Object.assign(view, { query, matches: findMatches(view.text) });
  const counts = views.map(({ page, matches }) => ({ page, matchCount: matches.length }));
  const { matchInView, ...position } = choosePosition(counts, wanted);
  const view = views[position.view - 1];
  return {
    ...position,
    html: htmlPage(await draw(view, view.matches, matchInView), theme),
    viewCount: views.length,
    page: view.page,
    pageCount: views.at(-1).page,
    pageName: view.pageName ?? null,
    pageUnit: FORMATS[format].pageUnit,
  };
}

/** `storedPages` is the indexed text of a PDF or image, which includes what OCR read. */
export async function renderPreview(request) {
  const { path, storageKey, format, storedPages, q, synonyms } = request;
  const findMatches = q.trim() ? createMatcher(q, synonyms) : () => [];
  if (!storedPages) {
    const key = `${storageKey}.${format}`;
    if (!remembered.has(key)) remembered.set(key, await loadViews(request));
    return show(remembered.get(key), findMatches, request, markedText);
  }

  const { imagePicture, pdfPicture } = await import('./pictures.js');
  const showPictures = (count, pictureOf) => {
    const views = Array.from({ length: count }, (_, index) => ({ page: index + 1, text: storedPages[index] ?? '' }));
    return show(views, findMatches, request, async (view, ...marks) =>
      markedPicture(await pictureOf(view.page - 1), view, ...marks),
    );
  };
  const bytes = await readFile(path);
  if (format !== 'pdf') return showPictures(1, () => imagePicture(bytes));
  const { withPdf } = await import('../extraction/readers/pdfium.js');
  return withPdf(bytes, (pdf) =>
    showPictures(Math.min(pdf.pageCount, LIMITS.pages), (index) => pdfPicture(pdf, index, findMatches)),
  );
}
