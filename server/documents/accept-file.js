import { LIMITS } from '../../domain/limits.js';
import { Problem } from '../errors.js';
import { detectFormat } from '../extraction/detect-format.js';
import { storable } from '../http/schemas.js';

const EXTENSION = /(?<=.)\.[a-z][a-z0-9]{1,4}$/i;
const LONGEST_EXTENSION = 6;

export const fileTooLarge = () => new Problem('file_too_large', { megabytes: LIMITS.uploadBytes / 2 ** 20 });

export const titleOf = (fileName) => fileName.replace(EXTENSION, '').trim();

/** One line with no path, in composed form (macOS sends accents apart), cut before its extension if it is too long. */
export function tidyFileName(given) {
  const name =
    storable(given)
      .split(/[/\\]/)
      .at(-1)
      .normalize()
      .replace(/\p{Cc}+/gu, ' ')
      .trim() || 'file';
  if (name.length <= LIMITS.fileName) return name;
  return storable(name.slice(0, LIMITS.fileName - LONGEST_EXTENSION)) + (EXTENSION.exec(name)?.[0] ?? '');
}

/** A staged file with its name and format, unless its content is of no supported type. */
export async function acceptFile(staged, givenName) {
  const fileName = tidyFileName(givenName);
  const format = await detectFormat(staged, fileName);
  if (!format) throw new Problem('unsupported_file');
  return { ...staged, fileName, format };
}
