// The one entry point to the readers. It runs in a sandbox.
import { readFileSync } from 'node:fs';
import { LIMITS } from '../../domain/limits.js';

const READERS = { txt: 'text', jpg: 'image', png: 'image' };

const tidyText = (text) =>
  text
    .toWellFormed()
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/(?![\t\n])\p{Cc}/gu, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

function withinLimits(pages) {
  let room = LIMITS.textCharacters;
  const kept = pages.slice(0, LIMITS.pages).map((page) => {
    const text = page.slice(0, Math.max(0, room));
    room -= page.length;
    return tidyText(text);
  });
  return { pages: kept, isCut: room < 0 || pages.length > LIMITS.pages };
}

/** Gives `{ pages, isCut, needsOcr }`. Pictures are read only if `ocrLanguages` are given. */
export async function readPages({ path, format, ocrLanguages }, reportProgress) {
  async function recognise(...picture) {
    reportProgress();
    return (await import('./ocr/recognise.js')).recognise(ocrLanguages, ...picture);
  }
  const { read } = await import(`./readers/${READERS[format] ?? format}.js`);
  const { pages, isCut, needsOcr = false } = await read(readFileSync(path), { recognise: ocrLanguages && recognise });
  const kept = withinLimits(pages);
  return { pages: kept.pages, isCut: Boolean(isCut) || kept.isCut, needsOcr };
}
