// Each search thread keeps a few facts of every document in memory. A request first brings them up to its own
// snapshot, so a change holds at once, whichever process made it.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { hasPermission } from '../../../domain/permissions.js';
import { compiledOnce } from '../../database/compiled-once.js';
import { isAmong } from '../../database/rows.js';
import { engineOf } from '../index/engine.js';
import { synonymsOf } from '../synonyms.js';
import { Documents } from './documents.js';
import { LongLists } from './long-lists.js';
import { readerOf } from './reader.js';
import { Vocabulary } from './vocabulary.js';

const READERS_BYTES = 8_000_000;

const vocabulary = new Vocabulary();
const readers = new LRUCache({
  maxSize: READERS_BYTES,
  sizeCalculation: (reader, key) => reader.readable.length + key.length,
});
export const longLists = new LongLists();
const documents = new Documents((number) => {
  longLists.noteChange(number);
  if (readers.size > 0) readers.clear();
});
let folders;
let folderChanges;

async function loadFolders(trx) {
  const { rows } = await sql`select "id", "workspaceId", "parentId", "name", "aclId" from "folders"`.execute(trx);
  return new Map(rows.map((folder) => [folder.id, folder]));
}

const loadOpening = compiledOnce(
  (trx, { principalIds, workspaceId }) => sql`
    select ${engineOf(trx).openingColumns}, "count", ${synonymsOf(workspaceId)},
      (select coalesce(string_agg("aclId", ','), '') from "aclEntries"
        where ${isAmong(trx, 'principalId', principalIds)}) as "aclIds"
    from "searchFolderChanges"`,
);

/** The actor's `reader` and `synonyms`, and the vocabulary, which is loaded only once a spelling needs it. */
export async function openCatalogue(trx, actor) {
  const engine = engineOf(trx);
  await engine.beginSearch?.(trx);
  const isAdmin = hasPermission(actor, 'admin');
  const [{ count, aclIds, synonyms, settled, horizon }] = await loadOpening(trx, {
    principalIds: isAdmin ? [] : actor.principalIds,
    workspaceId: actor.workspaceId,
  });
  const stampBounds = { settled, horizon };

  await documents.catchUp(trx, stampBounds);
  if (count !== folderChanges) {
    [folders, folderChanges] = [await loadFolders(trx), count];
    readers.clear();
  }

  const key = `${actor.workspaceId} ${isAdmin} ${aclIds}`;
  let reader = readers.get(key);
  if (!reader) {
    reader = readerOf(documents, folders, actor.workspaceId, isAdmin ? null : new Set(aclIds.split(',')));
    reader.scope = engine.scopeOf(reader);
    readers.set(key, reader);
  }
  return {
    reader,
    synonyms: JSON.parse(synonyms),
    loadVocabulary: () => vocabulary.catchUp(trx, stampBounds).then(() => vocabulary),
  };
}
