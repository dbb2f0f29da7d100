import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/ui';
import { downloadOf, useOpenDownload } from '../downloads';
import { useItemActions } from '../useItemActions';
import { DocumentRow, FolderRow } from './rows';

const isFolder = (item) => 'isRoot' in item;

/** Folders, then documents. Both are queries, and nothing shows until both have answered. */
export function ItemList({ folders, documents, onDropFiles, ...list }) {
  const { t } = useTranslation('documents');
  const { menuOf, dialog } = useItemActions();
  const download = useOpenDownload();
  const waitingFor = [folders, documents].find(({ data }) => data === undefined);
  const isLoaded = !waitingFor;
  const items = useMemo(
    () => (isLoaded ? [...folders.items, ...documents.items] : []),
    [isLoaded, folders.items, documents.items],
  );

  function renderItem(item) {
    if (isFolder(item)) return <FolderRow folder={item} menu={menuOf('folder', item)} onDropFiles={onDropFiles} />;
    const fileActions = [
      { label: t('preview.title'), icon: 'eye-outline', href: `/documents/${item.id}/preview` },
      { label: t('download'), icon: 'download-outline', onPress: () => download.run(downloadOf(item)) },
    ];
    const details = { label: t('details'), icon: 'information-outline', href: `/documents/${item.id}` };
    return (
      <DocumentRow
        document={item}
        menu={[...(item.version > 0 ? fileActions : [details]), ...menuOf('document', item)]}
      />
    );
  }

  return (
    <>
      <PagedList query={waitingFor ?? documents} items={items} renderItem={renderItem} {...list} />
      {dialog}
    </>
  );
}
