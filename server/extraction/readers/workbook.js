// The cells of an XLS or XLSX, as they are shown.
import { SSF, read as readWithSheetJs, set_cptable as setCodePages } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import { LIMITS } from '../../../domain/limits.js';
import { Unreadable } from '../unreadable.js';

setCodePages(codePages);

function parse(bytes) {
  try {
    return readWithSheetJs(bytes, {
      dense: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
      sheetRows: LIMITS.sheetRows,
    });
  } catch (error) {
    throw /password|encrypt/i.test(error.message) ? new Unreadable('locked') : error;
  }
}

// The General format shows a long account number in scientific notation, which nobody searches for.
const shown = ({ t: type, v: value = '', w: formatted = String(value) }) =>
  type === 'n' && Number.isSafeInteger(value) && /\dE\+/.test(formatted) ? String(value) : formatted;

// Excel shows its "short date" in the form of each reader's region, so every common form of it is searchable.
const SHORT_DATE = 'm/d/yy';
const ISO_DATE = 'yyyy-mm-dd';
const REGIONAL_DATES = ['m/d/yyyy', 'dd/mm/yyyy', 'dd"."mm"."yyyy', ISO_DATE];

/** Any other date gains only the one form that cannot be taken for another day. */
function furtherFormsOf({ z: format }) {
  if (format === SHORT_DATE) return REGIONAL_DATES;
  const showsDay = /d/i.test(format) && /y/i.test(format) && SSF.is_date(format);
  return showsDay && !format.startsWith(ISO_DATE) ? [ISO_DATE] : [];
}

function furtherDates(cells, date1904) {
  const spellings = (cell) => furtherFormsOf(cell).map((form) => SSF.format(form, Math.floor(cell.v), { date1904 }));
  const lines = cells.flat().map((cell) => (cell?.t === 'n' ? spellings(cell).join('\t') : ''));
  return [...new Set(lines)].filter(Boolean);
}

/** Gives `{ name, rows, dates, isCut }` for each sheet. `rows` and each row are sparse arrays of text. */
export function readSheets(bytes) {
  const workbook = parse(bytes);
  return workbook.SheetNames.map((name) => {
    const cells = workbook.Sheets[name]?.['!data'] ?? [];
    return {
      name,
      rows: cells.map((row) => row?.map((cell) => (cell ? shown(cell) : '')) ?? []),
      dates: furtherDates(cells, workbook.Workbook?.WBProps?.date1904),
      isCut: cells.length >= LIMITS.sheetRows,
    };
  });
}

/** Print headers hold codes for alignment, font, size, colour and fields. */
export const withoutHeaderCodes = (header) =>
  header.replace(/&(&|"[^"]*"|K[\dA-F]{2}[\dA-F+-]{4}|\d+|[A-Z])/gi, (_, code) => (code === '&' ? '&' : ' '));

/** Each sheet has `extras`: the text that lies outside its cells. */
export function workbookText(sheets) {
  const pages = sheets.map(({ name, rows, dates, extras }) => {
    const lines = rows.map((row) => row.filter(Boolean).join('\t')).filter(Boolean);
    const text = [...lines, ...new Set(extras), ...dates].join('\n');
    return text.trim() ? `${text}\n${name}` : '';
  });
  return { pages, sheets, isCut: sheets.some((sheet) => sheet.isCut) };
}
