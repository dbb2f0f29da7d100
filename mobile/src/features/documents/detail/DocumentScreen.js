import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDocument } from '../../../api/documents';
import { QueryState, Screen } from '../../../components/ui';
import { goBack } from '../../../navigation/goBack';
import { makeStyles, space, useIsWide } from '../../../theme';
import { folderHref } from '../places';
import { PreviewPane } from '../preview/PreviewPane';
import { useHasUploads } from '../upload/uploads';
import { UploadTray } from '../upload/UploadTray';
import { useItemActions } from '../useItemActions';
import { Access } from './Access';
import { Details } from './Details';
import { Similar } from './Similar';
import { Summary, TextNotice } from './Summary';
import { Versions } from './Versions';

export function DocumentScreen() {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const isWide = useIsWide();
  const { id } = useLocalSearchParams();
  const query = useDocument(id);
  const hasUploads = useHasUploads();
  const document = query.data;
  const back = folderHref(document?.path.at(-1) ?? { isRoot: true });
  const { menuOf, dialog } = useItemActions({ onDeleted: () => goBack(back) });
  // Where there is room, the pages stand beside the details.
  const isSplit = isWide && document?.version > 0;

  const about = (
    <QueryState query={query}>
      {() => (
        <>
          <Summary document={document} offersPreview={!isSplit} />
          <TextNotice document={document} />
          <Details document={document} />
          <Versions document={document} />
          <Access document={document} />
          <Similar document={document} />
        </>
      )}
    </QueryState>
  );

  return (
    <Screen
      title={isWide && document ? document.title : t('document')}
      back={back}
      width="form"
      query={query}
      scroll={!isSplit}
      actions={[isSplit && { label: t('preview.find'), icon: 'text-search', href: `/documents/${id}/preview` }]}
      menu={document && menuOf('document', document)}
      footer={hasUploads && <UploadTray />}
    >
      {isSplit ? (
        <View style={styles.panes}>
          <PreviewPane key={document.version} id={id} />
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {about}
          </ScrollView>
        </View>
      ) : (
        about
      )}
      {dialog}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 380, flexGrow: 0, borderLeftWidth: 1, borderColor: colors.border },
  sideContent: { gap: space.gap, padding: space.lg },
}));
