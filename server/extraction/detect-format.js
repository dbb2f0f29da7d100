import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { COMPOUND_SIGNATURE, compoundStreamNames } from './detection/compound-stream-names.js';
import { textSample } from './detection/text-sample.js';
import { zipEntryNames } from './detection/zip-entry-names.js';

const HEAD_BYTES = 8192;
// Viewers accept a PDF whose header comes this late in the file.
const PDF_HEADER_WINDOW = 1024;

const OLD_FORMATS = { docx: 'doc', xlsx: 'xls', pptx: 'ppt' };
const MAIN_PARTS = {
  docx: /^\/?word[/\\]document[^/\\]*\.xml$/i,
  xlsx: /^\/?xl[/\\]workbook\.xml$/i,
  pptx: /^\/?ppt[/\\]presentation\.xml$/i,
};
const MAIN_STREAMS = {
  doc: /^WordDocument$/i,
  xls: /^(Workbook|Book)$/i,
  ppt: /^(PowerPoint Document|PP97_DUALSTORAGE)$/i,
};
const OTHER_TEXT_FORMATS = /^\s*(<\?xml|<!doctype|<html|<svg|\{\\rtf|%!PS)/i;

/**
 * The key in FORMATS that a staged file's content matches, or null. The name decides only where the content cannot: for a
 * locked or truncated Office file, and an empty one. Reads a few small ranges, so it is cheap on any file.
 */
export async function detectFormat({ path, bytes, sizeBytes }, fileName) {
  if (bytes) return formatOf((position, length) => bytes.subarray(position, position + length), sizeBytes, fileName);
  const file = await open(path);
  async function read(position, length) {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  }
  return formatOf(read, sizeBytes, fileName).finally(() => file.close());
}

async function formatOf(read, size, fileName) {
  const extension = extname(fileName).slice(1).toLowerCase();
  const head = await read(0, HEAD_BYTES);
  const start = head.toString('latin1', 0, PDF_HEADER_WINDOW);

  if (start.startsWith('%PDF-')) return 'pdf';
  if (start.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (start.startsWith('\xff\xd8\xff')) return 'jpg';
  if (start.startsWith('PK\x03\x04')) return zipFormat(await zipEntryNames(read, size), extension);
  if (start.startsWith(COMPOUND_SIGNATURE)) return compoundFormat(await compoundStreamNames(read), extension);

  const text = textSample(head);
  if (start.includes('%PDF-') && (text === null || extension === 'pdf')) return 'pdf';
  if (text === null) return null;
  return extension === 'txt' || (text !== '' && !OTHER_TEXT_FORMATS.test(text)) ? 'txt' : null;
}

function zipFormat(names, extension) {
  return names ? formatHolding(MAIN_PARTS, names) : newFormatNamed(extension);
}

function compoundFormat(names, extension) {
  if (!names) return OLD_FORMATS[newFormatNamed(extension)] ?? null;
  if (names.includes('EncryptedPackage')) return newFormatNamed(extension);
  return formatHolding(MAIN_STREAMS, names);
}

function formatHolding(patterns, names) {
  return Object.keys(patterns).find((format) => names.some((name) => patterns[format].test(name))) ?? null;
}

function newFormatNamed(extension) {
  return Object.keys(OLD_FORMATS).find((format) => extension.startsWith(OLD_FORMATS[format])) ?? null;
}
