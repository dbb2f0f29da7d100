/**
 * The documents as one reader sees them. It is the in-memory twin of `readableDocuments`: `aclIds` are the ACLs that
 * name the reader, or null for an Administrator. Every statistic of the ranking comes from here, so that not even the
 * order of results depends on what they cannot read.
 */
export function readerOf(documents, folders, workspaceId, aclIds) {
  const allows = (aclId) => aclIds === null || aclIds.has(aclId);
  const isOurs = (folder) => folder?.workspaceId === workspaceId;
  const mayReadFolder = (folder) => isOurs(folder) && allows(folder.aclId);

  const folderOfCode = documents.dictionaries.folder.values.map((id) => folders.get(id));
  const readableFolders = Uint8Array.from(folderOfCode, mayReadFolder);
  const { ids } = documents;
  const { folder, hasOwnAcl, textWords } = documents.columns;
  const readable = new Uint8Array(ids.length);
  let count = 0;
  let words = 0;
  for (let number = 0; number < ids.length; number++) {
    if (ids[number] === null) continue;
    const code = folder[number];
    if (hasOwnAcl[number] ? isOurs(folderOfCode[code]) && allows(ids[number]) : readableFolders[code]) {
      readable[number] = 1;
      count++;
      words += textWords[number];
    }
  }

  return {
    documents,
    readable,
    count,
    averageWords: Math.ceil(words / count) || 1,
    /** The folder, if they may read it. */
    folder: (id) => (mayReadFolder(folders.get(id)) ? folders.get(id) : undefined),
    /** The readable ones among a folder and those above it, from the top down. Everyone knows of the root. */
    foldersDownTo(id) {
      const path = [];
      for (let at = folders.get(id); at; at = folders.get(at.parentId)) {
        if (at.parentId === null ? isOurs(at) : mayReadFolder(at)) path.unshift(at);
      }
      return path;
    },
  };
}
