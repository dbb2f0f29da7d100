import { LIMITS } from '../../../domain/limits.js';
import { Unreadable } from '../unreadable.js';
import { withPdf } from './pdfium.js';

// A scanner or a signing service often stamps a line of real text on the picture.
const LETTERS_IN_A_STAMP = 100;
const SCAN_SCALE = 300 / 72;
const LONGEST_SCAN_SIDE = 3500;

function readPage(page) {
  const text = page.text();
  const letters = text.replace(/[^\p{L}\p{N}]/gu, '').length;
  const isScan = letters === 0 ? !page.isEmpty() : letters < LETTERS_IN_A_STAMP && page.hasPicture();
  return { text: [text, ...page.notes()].join('\n'), isScan };
}

const renderScan = (page) => page.render(Math.min(SCAN_SCALE, LONGEST_SCAN_SIDE / Math.max(page.width, page.height)));

/** Without `recognise`, pages that are pictures are left as they are, and `needsOcr` says so. */
export const read = (bytes, { recognise }) =>
  withPdf(bytes, async ({ pageCount, withPage }) => {
    const read = Array.from({ length: Math.min(pageCount, LIMITS.pages) }, (_, index) => withPage(index, readPage));
    if (!read.some(Boolean)) throw new Unreadable('damaged');
    const pages = read.map((page) => page?.text ?? '');
    const scans = read.flatMap((page, index) => (page?.isScan ? [index] : []));
    const isCut = pageCount > LIMITS.pages || read.includes(undefined);
    if (!recognise) return { pages, isCut, needsOcr: scans.length > 0 };

    for (const index of scans.slice(0, LIMITS.scannedPages)) {
      const { data, raw } = withPage(index, renderScan);
      const seen = await recognise(data, { raw });
      // OCR sees the page's own text again.
      const known = new Set(pages[index].split(/\s*[\r\n]\s*/));
      pages[index] = [pages[index], ...seen.split('\n').filter((line) => !known.has(line))].join('\n');
    }
    return { pages, isCut: isCut || scans.length > LIMITS.scannedPages };
  });
