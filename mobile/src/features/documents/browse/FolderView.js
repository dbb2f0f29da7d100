import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDocuments, useSubfolders } from '../../../api/documents';
import { isRefusal } from '../../../api/errors';
import { Button, IconButton, Inline, Menu, SearchBox, Text } from '../../../components/ui';
import { useParam } from '../../../navigation/useParam';
import { useFileDrop } from '../../../platform/fileDrop';
import { makeStyles, radius, space, TOUCH_TARGET, useIsWide } from '../../../theme';
import { FolderResults } from '../../search/FolderResults';
import { folderHref, folderName } from '../places';
import { useItemActions } from '../useItemActions';
import { Breadcrumbs } from './Breadcrumbs';
import { ItemList } from './ItemList';
import { NewFolderDialog } from './NewFolderDialog';
import { SharedShortcut } from './SharedShortcut';

function FolderTools({ folder, upload }) {
  const { t } = useTranslation('documents');
  const isWide = useIsWide();
  const [adding, setAdding] = useState(false);
  const { menuOf, dialog } = useItemActions({
    onDeleted: () => router.replace(folderHref(folder.path.at(-1) ?? { isRoot: true })),
  });
  const newFolder = {
    label: t('newFolder'),
    icon: 'folder-plus-outline',
    writes: true,
    onPress: () => setAdding(true),
  };
  const paper = {
    label: t('addPaper'),
    icon: 'book-plus-outline',
    writes: true,
    href: `/documents/new?folderId=${folder.id}`,
  };
  return (
    <>
      {folder.can.edit && (isWide ? <Button variant="outline" {...newFolder} /> : <IconButton {...newFolder} />)}
      {isWide && upload && <Button {...upload} />}
      <Menu label={t('folderActions')} items={[folder.can.edit && paper, ...menuOf('folder', folder)]} />
      {adding && <NewFolderDialog parent={folder} onClose={() => setAdding(false)} />}
      {dialog}
    </>
  );
}

/** One folder: where it is, what can be done in it, and its contents or what a search in it finds. */
export function FolderView({ id, folder, upload, placesButton, onDropFiles }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const isWide = useIsWide();
  const [q, setQ] = useParam('q');
  const folders = useSubfolders(id);
  const documents = useDocuments(id);
  const { ref, hovering } = useFileDrop((files) => onDropFiles(files, folder), Boolean(upload));
  const empty = upload
    ? { icon: 'file-upload-outline', title: t('empty'), message: t('accepted') }
    : { icon: 'folder-open-outline', title: t('emptyFolder') };

  return (
    <View ref={ref} style={styles.view}>
      <View style={styles.top}>
        {folder?.isRoot === false && (
          <View style={styles.trail}>
            <Breadcrumbs folders={folder.path} last={isWide ? 5 : 2} />
          </View>
        )}
        <Inline wrap={false} gap={isWide ? space.sm : 0} style={[styles.heading, !isWide && styles.flush]}>
          {placesButton}
          {folder && (
            <Text
              role="heading"
              aria-level={2}
              variant={isWide ? 'title' : 'section'}
              numberOfLines={2}
              style={styles.view}
            >
              {folderName(folder)}
            </Text>
          )}
          {folder && <FolderTools folder={folder} upload={upload} />}
        </Inline>
        {!isRefusal(documents.error) && (
          <SearchBox label={t(folder?.isRoot ? 'searchAll' : 'searchHere')} value={q} onSearch={setQ} />
        )}
      </View>
      {q.trim() ? (
        <FolderResults q={q} folderId={folder?.isRoot ? undefined : id} />
      ) : (
        <ItemList
          folders={folders}
          documents={documents}
          header={folder?.isRoot && <SharedShortcut />}
          empty={empty}
          onDropFiles={onDropFiles}
        />
      )}
      {hovering && (
        <View style={styles.dropArea}>
          <Text variant="item" tone="onFill" style={styles.dropLabel}>
            {t('dropHere', { folder: folderName(folder) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  view: { flex: 1 },
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  heading: { minHeight: TOUCH_TARGET },
  trail: { marginTop: -space.sm, marginBottom: -space.xs },
  flush: { marginHorizontal: -space.gap, marginVertical: -space.xs },
  dropArea: {
    position: 'absolute',
    inset: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tint('primary', 0.08),
    pointerEvents: 'none',
  },
  dropLabel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
