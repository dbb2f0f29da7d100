import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { requireOnline } from '../../api/connection';
import { useFolder } from '../../api/documents';
import { isRefusal } from '../../api/errors';
import { useWorkspace } from '../../auth/session';
import { Dialog, IconButton, Inline, Screen, Text } from '../../components/ui';
import { useExactParams } from '../../navigation/useExactParams';
import { makeStyles, space, TOUCH_TARGET, useIsWide } from '../../theme';
import { FolderView } from './browse/FolderView';
import { Places } from './browse/Places';
import { VIEW_LISTS } from './browse/views';
import { pickFiles } from './upload/pickFiles';
import { UploadDialog } from './upload/UploadDialog';
import { UploadTray } from './upload/UploadTray';
import { useHasUploads } from './upload/uploads';

/** The folder or the list that the URL names. Someone who may not read the root starts at "Shared with me". */
function usePlace() {
  const params = useExactParams();
  const { rootFolderId } = useWorkspace();
  const named = Object.hasOwn(VIEW_LISTS, params.view) ? params.view : null;
  const id = params.folder ?? rootFolderId;
  const query = useFolder(named ? null : id);
  const view = named ?? (id === rootFolderId && isRefusal(query.error) ? 'shared' : null);
  return { id, view, query, folder: query.data };
}

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const isWide = useIsWide();
  const hasUploads = useHasUploads();
  const { id, view, query, folder } = usePlace();
  const [showsPlaces, setShowsPlaces] = useState(false);
  const [offered, setOffered] = useState(null);

  const offer = (files, target) => files.length > 0 && requireOnline() && setOffered({ files, folder: target });
  const choose = async () => offer(await pickFiles({ multiple: true }), folder);
  const upload = folder?.can.edit && { label: t('upload.title'), icon: 'upload', writes: true, onPress: choose };

  function open(href) {
    setShowsPlaces(false);
    router.push(href);
  }

  const places = <Places folder={folder} view={view} onOpen={open} onDropFiles={offer} />;
  const placesButton = !isWide && (
    <IconButton label={t('folders')} icon="file-tree-outline" tone="primary" onPress={() => setShowsPlaces(true)} />
  );
  const List = VIEW_LISTS[view];

  return (
    <Screen
      title={t('nav.documents')}
      width="wide"
      scroll={false}
      query={query}
      fab={!isWide && upload}
      footer={hasUploads && <UploadTray />}
    >
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {places}
          </ScrollView>
        )}
        {List ? (
          <View style={styles.list}>
            <Inline gap={0} wrap={false} style={isWide ? styles.wideHeading : styles.heading}>
              {placesButton}
              <Text role="heading" aria-level={2} variant={isWide ? 'title' : 'section'}>
                {t(`views.${view}`)}
              </Text>
            </Inline>
            <List onDropFiles={offer} />
          </View>
        ) : (
          <FolderView
            key={id}
            id={id}
            folder={folder}
            upload={upload}
            placesButton={placesButton}
            onDropFiles={offer}
          />
        )}
      </View>
      {showsPlaces && (
        <Dialog title={t('folders')} onClose={() => setShowsPlaces(false)}>
          {places}
        </Dialog>
      )}
      {offered && <UploadDialog {...offered} onClose={() => setOffered(null)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 248, flexGrow: 0, borderRightWidth: 1, borderColor: colors.border },
  sideContent: { padding: space.sm },
  list: { flex: 1 },
  heading: { paddingHorizontal: space.lg - space.gap, paddingVertical: space.xs },
  wideHeading: { minHeight: TOUCH_TARGET, marginHorizontal: space.lg, marginVertical: space.sm },
}));
