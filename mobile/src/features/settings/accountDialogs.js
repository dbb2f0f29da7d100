import { useTranslation } from 'react-i18next';
import { changePassword, renameMe } from '../../api/accounts';
import { FormDialog, TextField, useForm } from '../../components/ui';
import { NewPasswordField, OwnNameField } from '../accounts/entryForm';

export function NameDialog({ user, onClose }) {
  const { t } = useTranslation('settings');
  const form = useForm({
    defaultValues: { displayName: user.displayName },
    save: renameMe,
    success: t('saved'),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('changeName')} onClose={onClose}>
      <OwnNameField />
    </FormDialog>
  );
}

export function PasswordDialog({ onClose }) {
  const { t } = useTranslation('settings');
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    save: changePassword,
    success: t('passwordChanged'),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('changePassword')} onClose={onClose}>
      <TextField name="currentPassword" kind="password" label={t('currentPassword')} required autoFocus />
      <NewPasswordField name="newPassword" label={t('accounts:newPassword')} />
    </FormDialog>
  );
}
