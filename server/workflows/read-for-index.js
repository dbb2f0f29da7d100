// Runs in a sandbox, where analysing the text for the index costs the server nothing either.
import { LIMITS } from '../../domain/limits.js';
import { readPages } from '../extraction/read-pages.js';
import { prepareText } from '../search/prepare-text.js';

async function readDocument(file, reportProgress) {
  const { pages, isCut, needsOcr } = await readPages(file, reportProgress);
  const text = pages.filter(Boolean).join('\n');
  return {
    textProblem: text ? (isCut ? 'incomplete' : null) : 'blank',
    textExcerpt: text.slice(0, LIMITS.textExcerpt).replaceAll('\ufffe', ''),
    pageCount: pages.length,
    prepared: prepareText(text ? pages : []),
    needsOcr,
  };
}

export async function readForIndex({ files, ocrLanguages }, reportProgress) {
  const readings = [];
  for (const { path, format } of files)
    readings.push(await readDocument({ path, format, ocrLanguages }, reportProgress));
  return readings;
}
