import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits';
import { createFolder } from '../../../api/documents';
import { FormDialog, TextField, useForm } from '../../../components/ui';
import { AudienceField, toAcl } from '../permissions/AudienceField';

export function NewFolderDialog({ parent, onClose }) {
  const { t } = useTranslation('documents');
  const form = useForm({
    defaultValues: { name: '', acl: null },
    save: ({ name, acl }) => createFolder({ parentId: parent.id, name, acl: toAcl(acl) }),
    errorFields: { name_taken: 'name' },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('newFolder')} submitLabel={t('create')} onClose={onClose}>
      <TextField name="name" label={t('fields.name')} required maxLength={LIMITS.fileName} autoFocus />
      <AudienceField folderId={parent.id} />
    </FormDialog>
  );
}
