import { changeDocument } from '../documents/documents.js';
import { closeQueue } from '../loans/departures.js';
import { indexDetails } from '../search/indexing.js';

export async function editDocument(trx, actor, document, changes) {
  await changeDocument(trx, actor, document, changes);
  if (changes.lendable === false) await closeQueue(trx, actor, document.id);
  await indexDetails(trx, document.id);
}
