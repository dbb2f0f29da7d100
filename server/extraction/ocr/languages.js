import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { CommandError } from '../../command-error.js';

const BUNDLED = ['eng', 'vie'];

function dataFile(code, folder) {
  const own = folder && join(folder, `${code}.traineddata`);
  if (own && existsSync(own)) return own;
  if (BUNDLED.includes(code)) {
    return createRequire(import.meta.url).resolve(`@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`);
  }
  throw new CommandError(`The OCR language ${code} needs the file ${code}.traineddata in OCR_DATA_DIR.`);
}

/** The path of each language's data by its code, or null if OCR is off. */
export function ocrLanguages({ OCR_LANGUAGES, OCR_DATA_DIR }) {
  const codes = OCR_LANGUAGES.toLowerCase().match(/\w+/g) ?? [];
  if (codes.length === 0 || codes[0] === 'off') return null;
  return Object.fromEntries(codes.map((code) => [code, dataFile(code, OCR_DATA_DIR)]));
}
