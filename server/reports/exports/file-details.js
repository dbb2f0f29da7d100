import { FORMATS } from '../../../domain/formats.js';
import { WORDS } from './words/index.js';

const NAME_LENGTH = 60;
const MIME_TYPES = { csv: 'text/csv; charset=utf-8', xlsx: FORMATS.xlsx.mimeType, pdf: FORMATS.pdf.mimeType };

export function fileDetailsOf(scope, { from, to, format, language }) {
  const name = scope.name
    .replace(/[\p{C}\\/:*?"<>|]+/gu, ' ')
    .slice(0, NAME_LENGTH)
    .trim()
    .toWellFormed();
  return { fileName: `${WORDS[language].report} ${name} ${from} ${to}.${format}`, mimeType: MIME_TYPES[format] };
}
