import { LIMITS } from '../../domain/limits.js';
import { Problem } from '../errors.js';
import { detectFormat } from '../extraction/detect-format.js';
import { storable } from '../http/schemas.js';

const EXTENSION = /(?<=.)\.[a-z][a-z0-9]{1,4}$/i;
const LONGEST_EXTENSION = 6;

// A script is text, and a desktop decides by the name alone whether to run a saved file.
const RUNNING_EXTENSIONS = {
  pages: 'htm html shtml xht xhtml mht mhtml svg xml hta',
  scripts: 'bat cmd ps1 vb vbs vbe js jse ws wsf wsh sct sh bash command py pyw pl rb',
  programs: 'exe com scr pif cpl msi msc jar jnlp apk reg inf lnk url scf rdp desktop iqy slk',
};
// Windows drops the dots and spaces at the end of a name.
const RUNS = new RegExp(`\\.(${Object.values(RUNNING_EXTENSIONS).join(' ').replaceAll(' ', '|')})[. ]*$`, 'i');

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
  const name = tidyFileName(givenName);
  const format = await detectFormat(staged, name);
  if (!format) throw new Problem('unsupported_file');
  return { ...staged, format, fileName: RUNS.test(name) ? tidyFileName(`${name}.${format}`) : name };
}
