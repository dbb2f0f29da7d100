const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** The formats that can be uploaded. `pageUnit` is what a page number counts, or null where the file records no pages. */
export const FORMATS = {
  pdf: { type: 'pdf', mimeType: 'application/pdf', pageUnit: 'page' },
  doc: { type: 'word', mimeType: 'application/msword', pageUnit: null },
  docx: { type: 'word', mimeType: `${OFFICE}.wordprocessingml.document`, pageUnit: 'page' },
  xls: { type: 'excel', mimeType: 'application/vnd.ms-excel', pageUnit: 'sheet' },
  xlsx: { type: 'excel', mimeType: `${OFFICE}.spreadsheetml.sheet`, pageUnit: 'sheet' },
  ppt: { type: 'slides', mimeType: 'application/vnd.ms-powerpoint', pageUnit: 'slide' },
  pptx: { type: 'slides', mimeType: `${OFFICE}.presentationml.presentation`, pageUnit: 'slide' },
  txt: { type: 'text', mimeType: 'text/plain', pageUnit: null },
  jpg: { type: 'image', mimeType: 'image/jpeg', pageUnit: null },
  png: { type: 'image', mimeType: 'image/png', pageUnit: null },
};

/** Null for a document without a file. */
export const typeOfFormat = (format) => FORMATS[format]?.type ?? null;

export const DOCUMENT_TYPES = [...new Set(Object.values(FORMATS).map(({ type }) => type))];

/** Why a document has no text, or only a part of it, with the `textStatus` that each reason leads to. */
export const TEXT_PROBLEMS = {
  blank: 'none',
  locked: 'none',
  damaged: 'failed',
  too_large: 'failed',
  timed_out: 'failed',
  server_error: 'failed',
  incomplete: 'ready',
};
