import { insertDocument, insertVersion } from '../documents/documents.js';
import { enqueueExtraction } from '../extraction/queue.js';
import { indexDetails, indexText } from '../search/indexing.js';
import { prepareText } from '../search/prepare-text.js';

export async function addVersion(trx, actor, document, file, versionId) {
  const version = await insertVersion(trx, actor, document, file, versionId);
  await indexDetails(trx, document.id);
  if (version > 1) await indexText(trx, document.id, prepareText([]));
  await enqueueExtraction(trx, { documentId: document.id, version });
}

/** `file` is absent for a paper original. */
export async function createDocument(trx, actor, fields, file) {
  await insertDocument(trx, actor, fields);
  if (file) await addVersion(trx, actor, { id: fields.id, version: 0 }, file);
  else await indexDetails(trx, fields.id);
}
