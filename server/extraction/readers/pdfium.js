// PDFium's C interface, with the memory that it hands out given back.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { Unreadable } from '../unreadable.js';

const LOCKED_ERRORS = [4, 5];
const [IMAGE_OBJECT, FORM_OBJECT] = [3, 5];
const [LINK, POPUP, WIDGET] = [2, 16, 20];
const FIELDS_WITH_TEXT = [4, 5, 6];
const [WITH_ANNOTATIONS, AS_RGB] = [0x01, 0x10];
const WHITE = 0xffffffff;

// Without the bytes, it would fetch them from a CDN.
const api = await init({
  wasmBinary: await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')),
});
api.PDFiumExt_Init();
const { malloc, free } = api.pdfium.wasmExports;
const heapAt = (pointer, length) => Buffer.from(api.pdfium.HEAPU8.buffer, pointer, length);
const times = (count, make) => Array.from({ length: Math.max(0, count) }, (_, index) => make(index));

function withMemory(length, work) {
  const pointer = malloc(length);
  if (!pointer) throw new Unreadable('too_large');
  try {
    return work(pointer);
  } finally {
    free(pointer);
  }
}

/** `fill(pointer, length)` gives the bytes that its string needs, and writes it if there is room. */
function readString(fill) {
  const length = fill(0, 0);
  if (length <= 2) return '';
  return withMemory(length, (pointer) => heapAt(pointer, fill(pointer, length) - 2).toString('utf16le'));
}

function annotationText(page, form, index) {
  const annotation = api.FPDFPage_GetAnnot(page, index);
  const subtype = api.FPDFAnnot_GetSubtype(annotation);
  let text = '';
  if (subtype === WIDGET && FIELDS_WITH_TEXT.includes(api.FPDFAnnot_GetFormFieldType(form, annotation))) {
    text = readString((pointer, length) => api.FPDFAnnot_GetFormFieldValue(form, annotation, pointer, length));
  } else if (![LINK, POPUP, WIDGET].includes(subtype)) {
    text = readString((pointer, length) => api.FPDFAnnot_GetStringValue(annotation, 'Contents', pointer, length));
  }
  api.FPDFPage_CloseAnnot(annotation);
  return text;
}

function describePage(page, textPage, form) {
  const [width, height] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  const objectTypes = () =>
    times(api.FPDFPage_CountObjects(page), (index) => api.FPDFPageObj_GetType(api.FPDFPage_GetObject(page, index)));
  return {
    width,
    height,
    isEmpty: () => api.FPDFPage_CountObjects(page) <= 0,
    hasPicture: () => objectTypes().some((type) => type === IMAGE_OBJECT || type === FORM_OBJECT),
    /** Form values and comments. */
    notes: () => times(api.FPDFPage_GetAnnotCount(page), (index) => annotationText(page, form, index)).filter(Boolean),
    text() {
      const count = api.FPDFText_CountChars(textPage);
      if (count <= 0) return '';
      return withMemory(4 * count + 2, (pointer) => {
        const written = api.FPDFText_GetText(textPage, 0, count, pointer);
        return heapAt(pointer, 2 * Math.max(0, written - 1)).toString('utf16le');
      });
    },
    /** Where a range of `text()` is drawn: `{ left, top, right, bottom }` boxes, as fractions of the page as shown. */
    boxesOf(start, end) {
      const [first, last] = [start, end - 1].map((index) => api.FPDFText_GetCharIndexFromTextIndex(textPage, index));
      return times(api.FPDFText_CountRects(textPage, first, last - first + 1), (index) => boxOf(page, textPage, index));
    },
    /** Gives `{ data, raw }`, as sharp takes pixels. */
    render(scale) {
      const [columns, rows] = [width, height].map((points) => Math.max(1, Math.round(points * scale)));
      const bitmap = api.FPDFBitmap_Create(columns, rows, 1);
      if (!bitmap) throw new Unreadable('too_large');
      api.FPDFBitmap_FillRect(bitmap, 0, 0, columns, rows, WHITE);
      api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, columns, rows, 0, WITH_ANNOTATIONS | AS_RGB);
      api.FPDF_FFLDraw(form, bitmap, page, 0, 0, columns, rows, 0, WITH_ANNOTATIONS | AS_RGB);
      const data = Buffer.from(heapAt(api.FPDFBitmap_GetBuffer(bitmap), 4 * columns * rows));
      api.FPDFBitmap_Destroy(bitmap);
      return { data, raw: { width: columns, height: rows, channels: 4 } };
    },
  };
}

function boxOf(page, textPage, index) {
  const GRID = 10_000;
  return withMemory(32, (pointer) => {
    api.FPDFText_GetRect(textPage, index, pointer, pointer + 8, pointer + 16, pointer + 24);
    const [left, top, right, bottom] = times(4, (side) => heapAt(pointer, 32).readDoubleLE(8 * side));
    const [xs, ys] = [[], []];
    for (const [x, y] of [
      [left, top],
      [right, bottom],
    ]) {
      api.FPDF_PageToDevice(page, 0, 0, GRID, GRID, 0, x, y, pointer, pointer + 4);
      xs.push(heapAt(pointer, 8).readInt32LE(0) / GRID);
      ys.push(heapAt(pointer, 8).readInt32LE(4) / GRID);
    }
    return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
  });
}

/** Gives the result of `work({ pageCount, withPage(index, read) })`. A page that cannot be loaded reads as undefined. */
export async function withPdf(bytes, work) {
  const pointer = malloc(bytes.length);
  heapAt(pointer, bytes.length).set(bytes);
  const document = api.FPDF_LoadMemDocument(pointer, bytes.length, '');
  if (!document) {
    free(pointer);
    throw new Unreadable(LOCKED_ERRORS.includes(api.FPDF_GetLastError()) ? 'locked' : 'damaged');
  }
  const formInfo = api.PDFiumExt_OpenFormFillInfo();
  const form = api.PDFiumExt_InitFormFillEnvironment(document, formInfo);

  function withPage(index, read) {
    const page = api.FPDF_LoadPage(document, index);
    if (!page) return undefined;
    api.FORM_OnAfterLoadPage(page, form);
    const textPage = api.FPDFText_LoadPage(page);
    try {
      return read(describePage(page, textPage, form));
    } finally {
      api.FPDFText_ClosePage(textPage);
      api.FORM_OnBeforeClosePage(page, form);
      api.FPDF_ClosePage(page);
    }
  }

  try {
    return await work({ pageCount: api.FPDF_GetPageCount(document), withPage });
  } finally {
    api.PDFiumExt_ExitFormFillEnvironment(form);
    api.PDFiumExt_CloseFormFillInfo(formInfo);
    api.FPDF_CloseDocument(document);
    free(pointer);
  }
}
