import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../../api/errors';
import { Dialog, FormDialog, Inline, Notice, Stack, Text, useForm } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import { AudienceField, toAcl } from '../permissions/AudienceField';
import { folderName } from '../places';
import { refusalOf } from './pickFiles';
import { startUploads } from './uploads';

const FILES_NAMED = 6;
const NAME = { flex: 1 };

/** Names the files and who will see them, before anything is sent. */
export function UploadDialog({ files, folder, onClose }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const [refused, accepted] = partition(files, refusalOf);
  const form = useForm({
    defaultValues: { acl: null },
    save: ({ acl }) =>
      startUploads(accepted, '/documents', { folderId: folder.id, ...(acl && { acl: JSON.stringify(toAcl(acl)) }) }),
    onSaved: onClose,
  });

  const title = t('upload.to', { folder: folderName(folder) });
  const refusals = refused.map((file, index) => (
    <Notice key={index} tone="error" message={`${file.name}: ${errorMessage(refusalOf(file))}`} />
  ));
  if (accepted.length === 0)
    return (
      <Dialog title={title} onClose={onClose}>
        {refusals}
      </Dialog>
    );

  return (
    <FormDialog form={form} title={title} submitLabel={t('upload.start', { count: accepted.length })} onClose={onClose}>
      {refusals}
      <Stack gap={space.xs}>
        {accepted.slice(0, FILES_NAMED).map((file, index) => (
          <Inline key={index} wrap={false}>
            <Text numberOfLines={2} style={NAME}>
              {file.name}
            </Text>
            <Text variant="meta" tone="muted">
              {format.size(file.size)}
            </Text>
          </Inline>
        ))}
        {accepted.length > FILES_NAMED && (
          <Text tone="muted">{t('andMore', { count: accepted.length - FILES_NAMED })}</Text>
        )}
      </Stack>
      <AudienceField folderId={folder.id} />
    </FormDialog>
  );
}
