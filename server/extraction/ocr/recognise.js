import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { OEM, PSM, createWorker } from 'tesseract.js';
import { prepareForOcr } from './prepare.js';

const SURE = 70;
// The share of its letters that must be in sure words for a page to count as upright.
const UPRIGHT_SHARE = 0.6;

let engine;

async function startEngine(languages) {
  // tesseract.js takes one folder for all languages, and without one it would call a CDN.
  const langPath = await mkdtemp(join(tmpdir(), 'ewms-ocr-'));
  try {
    for (const [code, path] of Object.entries(languages)) await copyFile(path, join(langPath, `${code}.traineddata`));
    // With no errorHandler, a broken picture ends the process instead of failing its own call.
    const worker = await createWorker(Object.keys(languages), OEM.LSTM_ONLY, {
      langPath,
      gzip: false,
      cacheMethod: 'none',
      errorHandler() {},
    });
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, user_defined_dpi: '300' });
    return worker;
  } finally {
    await rm(langPath, { recursive: true });
  }
}

const letterCount = (words) => words.reduce((sum, word) => sum + word.text.length, 0);
const isSure = ({ text, confidence }) => confidence >= SURE && /[\p{L}\p{N}]{3}|\p{Ideographic}/u.test(text);

async function readTurned(worker, { data, raw }, angle) {
  const image = await sharp(data, { raw }).rotate(angle).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  const { data: page } = await worker.recognize(image, { rotateAuto: true }, { text: false, blocks: true });
  const lines = (page.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  const words = lines.flatMap((line) => line.words);
  const sureLetters = letterCount(words.filter(isSure));
  return {
    sureLetters,
    isUpright: sureLetters > UPRIGHT_SHARE * letterCount(words),
    // A line with no trustworthy word is the grain of a photograph.
    text: lines
      .filter((line) => line.confidence >= SURE || line.words.some(isSure))
      .map((line) => line.text.trim())
      .join('\n'),
  };
}

/** The text in a picture (anything that sharp reads, with its `options`), whichever way up it is. */
export async function recognise(languages, bytes, options) {
  const pixels = await prepareForOcr(bytes, options);
  engine ??= await startEngine(languages);
  let best = { sureLetters: 0, text: '' };
  for (const angle of [0, 90, 180, 270]) {
    const reading = await readTurned(engine, pixels, angle);
    if (reading.sureLetters > best.sureLetters) best = reading;
    if (best.isUpright) break;
  }
  // U+FFFE marks a hyphen at the end of a line, as in PDFium's text.
  return best.text.replace(/(?<=\p{L})-\n(?=\p{Ll})/gu, '\ufffe');
}
