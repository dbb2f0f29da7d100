import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { Problem } from '../errors.js';
import { parseInput } from '../http/input.js';
import { flag, text } from '../http/schemas.js';
import { acceptFile, fileTooLarge } from './accept-file.js';
import { documentFields } from './schemas.js';

const FIELD_BYTES = 128 * 1024;
const OTHER_PARTS = 20;
// A network disk may say that it is full only as the file closes.
const DISK_CALLS = ['open', 'write', 'fdatasync', 'close'];

export const MULTIPART_OPTIONS = {
  throwFileSizeLimit: false,
  limits: {
    fileSize: LIMITS.uploadBytes,
    files: 1,
    fieldSize: FIELD_BYTES,
    parts: LIMITS.tagsPerDocument + OTHER_PARTS,
  },
};

function jsonField(value) {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

export const versionForm = z.object({ fileName: text(FIELD_BYTES).optional() });
export const documentForm = versionForm
  .extend({
    ...documentFields,
    title: text(LIMITS.title).pipe(z.literal('').or(documentFields.title)),
    lendable: flag,
    acl: z.preprocess(jsonField, documentFields.acl),
  })
  .partial()
  .required({ folderId: true });

// Browsers escape these three, and the parser leaves them so.
const unescapeFileName = (name = '') => name.replace(/%(22|0D|0A)/g, decodeURIComponent);

async function readParts(request, storage, upload) {
  for await (const part of request.parts()) {
    if (part.type === 'file') {
      // The parser cuts an oversize file short, and then reads on to its end as if nothing were wrong.
      part.file.once('limit', () => part.file.destroy(fileTooLarge()));
      upload.staged = await storage.stage(part.file);
      upload.fields.fileName ||= unescapeFileName(part.filename);
    } else if (part.valueTruncated) {
      throw new Problem('invalid', { reason: `A field of an upload takes at most ${FIELD_BYTES / 1024} KB.` });
    } else if (part.fieldname === 'tags') upload.fields.tags.push(part.value);
    // A form sends a field that was left blank as an empty part.
    else if (part.value !== '') upload.fields[part.fieldname] = part.value;
  }
}

function uploadProblem(error) {
  if (error instanceof Problem || DISK_CALLS.includes(error.syscall)) return error;
  if (error.statusCode !== 413) return new Problem('upload_broken');
  return new Problem('invalid', { reason: `An upload takes one file and at most ${LIMITS.tagsPerDocument} tags.` });
}

/** Streams a multipart request to a scratch file, and gives the result of `save(fields, file)`. Leaves no scratch file. */
export async function receiveUpload(request, storage, form, save) {
  if (!request.isMultipart()) throw new Problem('unsupported_body');
  const upload = { fields: { tags: [] } };
  try {
    await readParts(request, storage, upload).catch((error) => Promise.reject(uploadProblem(error)));
    await request.admit();
    if (!upload.staged) throw new Problem('file_missing');
    const { fileName = '', ...fields } = parseInput(form, upload.fields);
    const file = await acceptFile(upload.staged, fileName);
    // What a repeat of this request is recognised by.
    request.body = { ...fields, fileName, content: file.key };
    return await save(fields, file);
  } finally {
    await upload.staged?.discard();
  }
}
