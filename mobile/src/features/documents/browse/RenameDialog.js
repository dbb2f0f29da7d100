import { useTranslation } from 'react-i18next';
import { FormDialog, TextField, useForm } from '../../../components/ui';

export function RenameDialog({ kind, item, onClose }) {
  const { t } = useTranslation('documents');
  const { nameField, nameLimit, update } = kind;
  const form = useForm({
    defaultValues: { [nameField]: item[nameField] },
    record: item,
    save: (changes) => update(item.id, changes),
    errorFields: { name_taken: nameField },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('rename')} onClose={onClose}>
      <TextField
        name={nameField}
        label={t(`fields.${nameField}`)}
        required
        maxLength={nameLimit}
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}
