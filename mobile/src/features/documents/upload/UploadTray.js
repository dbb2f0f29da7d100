import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { errorMessage, isTransient } from '../../../api/errors';
import { Button, Icon, IconButton, Inline, ProgressBar, Stack, Text } from '../../../components/ui';
import { space, TOUCH_TARGET } from '../../../theme';
import { dismissUploads, isUnderWay, retryUploads, useUploads } from './uploads';

const ROWS_SHOWN = 30;
const ORDER = ['sending', 'failed', 'waiting'];

const canRetry = ({ status, error }) => status === 'failed' && isTransient(error);

function UploadRow({ upload }) {
  const { t } = useTranslation('documents');
  const { file, error, progress } = upload;
  return (
    <Inline wrap={false} gap={space.xs}>
      <Stack gap={space.xs} style={styles.fill}>
        <Text numberOfLines={1}>{file.name}</Text>
        {error ? (
          <Text role="alert" variant="meta" tone="error">
            {errorMessage(error)}
          </Text>
        ) : (
          <ProgressBar value={progress} label={file.name} />
        )}
      </Stack>
      {canRetry(upload) && (
        <IconButton
          label={t('upload.retry', { name: file.name })}
          icon="refresh"
          tone="primary"
          writes
          onPress={() => retryUploads([upload])}
        />
      )}
      <IconButton
        label={t(error ? 'removeNamed' : 'upload.cancel', { name: file.name })}
        icon="close"
        onPress={() => dismissUploads([upload])}
      />
    </Inline>
  );
}

/** How far the uploads are, with a row for each that has not arrived. */
export function UploadTray() {
  const { t } = useTranslation('documents');
  const { uploads } = useUploads();
  const open = sortBy(
    uploads.filter(({ status }) => status !== 'done'),
    ({ status }) => ORDER.indexOf(status),
  );
  const retriable = open.filter(canRetry);

  return (
    <View role="region" aria-label={t('upload.tray')}>
      <Inline wrap={false} style={styles.heading}>
        {open.length === 0 && <Icon name="check-circle" tone="success" size={20} />}
        <Text role="status" variant="item" style={styles.fill}>
          {t('upload.progress', { done: uploads.length - open.length, total: uploads.length })}
        </Text>
        {retriable.length > 1 && (
          <Button variant="text" label={t('upload.retryAll')} writes onPress={() => retryUploads(retriable)} />
        )}
        <Button
          variant="text"
          label={t(open.some(isUnderWay) ? 'upload.stop' : 'close')}
          onPress={() => dismissUploads(uploads)}
        />
      </Inline>
      <ScrollView style={styles.rows}>
        {open.slice(0, ROWS_SHOWN).map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { minHeight: TOUCH_TARGET },
  rows: { maxHeight: 3.5 * TOUCH_TARGET },
});
