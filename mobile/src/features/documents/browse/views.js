import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS, READING_LIMITS } from '../../../../../domain/limits';
import {
  restoreDocument,
  retryText,
  useBin,
  useSharedDocuments,
  useSharedFolders,
  useUnreadDocuments,
} from '../../../api/documents';
import { useAction } from '../../../api/useAction';
import { Button, PagedList, Row, SegmentedTabs, Stack } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { useParam } from '../../../navigation/useParam';
import { space } from '../../../theme';
import { removeDownload, useDownloads, useOpenDownload } from '../downloads';
import { FileIcon } from '../FileIcon';
import { VIEWS } from '../places';
import { ItemList } from './ItemList';

const UNREAD_STATUSES = ['pending', 'failed'];

function useEmpty(view) {
  const { t } = useTranslation('documents');
  return { icon: VIEWS[view], title: t(`nothing.${view}`), message: t(`about.${view}`, { days: LIMITS.binDays }) };
}

function Shared({ onDropFiles }) {
  return (
    <ItemList
      folders={useSharedFolders()}
      documents={useSharedDocuments()}
      empty={useEmpty('shared')}
      onDropFiles={onDropFiles}
    />
  );
}

function Downloads() {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { files } = useDownloads();
  const open = useOpenDownload();
  const renderFile = (file) => (
    <Row
      title={file.title}
      subtitle={`${t('versions.number', { version: file.version })} · ${format.size(file.sizeBytes)}`}
      left={<FileIcon type={file.type} />}
      onPress={() => open.run(file)}
      menu={[
        { label: t('details'), icon: 'information-outline', href: `/documents/${file.documentId}` },
        { label: t('removeDownload'), icon: 'close', onPress: () => removeDownload(file) },
      ]}
    />
  );
  return <PagedList query={{ data: files }} items={files} renderItem={renderFile} empty={useEmpty('downloads')} />;
}

function Unread() {
  const { t } = useTranslation('documents');
  const [asked, setStatus] = useParam('status');
  const status = UNREAD_STATUSES.includes(asked) ? asked : UNREAD_STATUSES[0];
  const retry = useAction(retryText, { success: t('text.retrying') });
  const renderDocument = (document) => (
    <Row
      title={document.title}
      subtitle={document.textProblem && t(`text.problems.${document.textProblem}`, READING_LIMITS)}
      left={<FileIcon type={document.type} />}
      href={`/documents/${document.id}`}
      right={document.canRetry && <Button variant="text" label={t('retry')} onPress={() => retry.run(document)} />}
    />
  );
  return (
    <>
      <Stack style={styles.tabs}>
        <SegmentedTabs
          value={status}
          options={UNREAD_STATUSES.map((value) => ({ value, label: t(`text.${value}`) }))}
          onChange={setStatus}
        />
      </Stack>
      <PagedList query={useUnreadDocuments(status)} renderItem={renderDocument} empty={useEmpty('unread')} />
    </>
  );
}

function Bin() {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const restore = useAction(restoreDocument, { success: t('bin.restored') });
  const renderDocument = (document) => (
    <Row
      title={document.title}
      subtitle={t('bin.keptUntil', { date: format.date(document.purgeAt) })}
      left={<FileIcon type={document.type} />}
      right={<Button variant="text" label={t('bin.restore')} onPress={() => restore.run(document)} />}
    />
  );
  return <PagedList query={useBin()} renderItem={renderDocument} empty={useEmpty('bin')} />;
}

export const VIEW_LISTS = { shared: Shared, downloads: Downloads, unread: Unread, bin: Bin };

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
