import { insertDocuments, insertVersion } from '../documents/documents.js';
import { enqueueExtractions } from '../extraction/queue.js';
import { indexDetails, indexText } from '../search/indexing.js';
import { prepareText } from '../search/prepare-text.js';

export async function addVersion(trx, actor, document, file, versionId) {
  const version = await insertVersion(trx, actor, document, file, versionId);
  await indexDetails(trx, document.id);
  if (version > 1) await indexText(trx, document.id, prepareText([]));
  await enqueueExtractions(trx, [{ documentId: document.id, version }]);
}

/** Each of `documents` is `{ fields, file }`, where `file` is absent for a paper original. */
export async function createDocuments(trx, actor, documents) {
  await enqueueExtractions(trx, await insertDocuments(trx, actor, documents));
  for (const { fields } of documents) await indexDetails(trx, fields.id);
}

export const createDocument = (trx, actor, fields, file) => createDocuments(trx, actor, [{ fields, file }]);
