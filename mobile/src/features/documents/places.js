import { i18n } from '../../i18n';

/** The lists that stand beside the folder tree, by their `view` in the URL. */
export const VIEWS = {
  shared: 'account-multiple-outline',
  downloads: 'download-outline',
  unread: 'text-recognition',
  bin: 'delete-outline',
};

export const folderName = (folder) => (folder.isRoot ? i18n.t('documents:root') : folder.name);
export const folderHref = ({ id, isRoot }) => (isRoot ? '/documents' : `/documents?folder=${id}`);
export const viewHref = (view) => `/documents?view=${view}`;

/** Where a search hit lies, in words. */
export function placeOf({ folderId, folderPath }) {
  if (!folderId) return i18n.t('documents:views.shared');
  return folderPath.map(({ name }) => name).join(' › ') || i18n.t('documents:root');
}
