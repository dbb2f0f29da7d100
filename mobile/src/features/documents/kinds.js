import { LIMITS } from '../../../../domain/limits';
import { updateDocument, updateFolder, useDocument, useFolder } from '../../api/documents';
import { folderHref, folderName } from './places';

/** How folders and documents differ, for the screens that rename, move or share either. */
export const KINDS = {
  folder: {
    path: '/folders',
    useItem: useFolder,
    update: updateFolder,
    nameOf: folderName,
    hrefOf: folderHref,
    nameField: 'name',
    nameLimit: LIMITS.fileName,
    parentField: 'parentId',
  },
  document: {
    path: '/documents',
    useItem: useDocument,
    update: updateDocument,
    nameOf: ({ title }) => title,
    hrefOf: ({ id }) => `/documents/${id}`,
    nameField: 'title',
    nameLimit: LIMITS.title,
    parentField: 'folderId',
  },
};
