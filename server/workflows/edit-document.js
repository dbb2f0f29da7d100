import { changeDocument } from '../documents/documents.js';
import { indexDetails } from '../search/indexing.js';

export async function editDocument(trx, actor, document, changes) {
  await changeDocument(trx, actor, document, changes);
  await indexDetails(trx, document.id);
}
