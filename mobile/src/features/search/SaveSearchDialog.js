import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { saveSearch } from '../../api/search';
import { FormDialog, TextField, useForm } from '../../components/ui';
import { toStored } from './searchParams';

export function SaveSearchDialog({ search, onClose }) {
  const { t } = useTranslation('search');
  const form = useForm({
    defaultValues: { name: search.q?.trim().slice(0, LIMITS.name) ?? '' },
    save: ({ name }) => saveSearch({ name, ...toStored(search) }),
    success: t('searchSaved'),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('saveSearch')} onClose={onClose}>
      <TextField
        name="name"
        label={t('searchName')}
        hint={t('searchNameHint')}
        required
        maxLength={LIMITS.name}
        autoFocus
      />
    </FormDialog>
  );
}
