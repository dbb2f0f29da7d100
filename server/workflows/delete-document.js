import { DAY, HOUR } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { exists } from '../database/rows.js';
import { storeAcl } from '../documents/acl.js';
import { updateDocument } from '../documents/documents.js';
import { markLoose } from '../documents/loose-files.js';
import { assertNotHeld, closeQueue } from '../loans/departures.js';
import { indexDetails, removeFromIndex } from '../search/indexing.js';

export async function binDocument(trx, actor, document) {
  assertNotHeld(document);
  await closeQueue(trx, actor, document.id);
  await updateDocument(trx, document.id, { deletedAt: Date.now() });
  await indexDetails(trx, document.id);
}

export async function restoreDocument(trx, document) {
  await updateDocument(trx, document.id, { deletedAt: null });
  await indexDetails(trx, document.id);
}

async function purgeDocument(trx, { id, workspaceId }) {
  const versions = await trx.selectFrom('documentVersions').select('storageKey').where('documentId', '=', id).execute();
  await markLoose(
    trx,
    versions.map((version) => version.storageKey),
  );
  await removeFromIndex(trx, id);
  await storeAcl(trx, workspaceId, id, null);
  await trx.deleteFrom('documents').where('id', '=', id).execute();
}

export const binPurge = {
  name: 'bin purge',
  every: HOUR,
  async run({ db }) {
    const before = Date.now() - LIMITS.binDays * DAY;
    const expired = (from) => from.selectFrom('documents').where('deletedAt', '<=', before);
    for (const document of await expired(db.read).select(['id', 'workspaceId']).execute()) {
      await db.write(async (trx) => {
        if (await exists(expired(trx).where('id', '=', document.id))) await purgeDocument(trx, document);
      });
    }
  },
};
