import { useTranslation } from 'react-i18next';
import { DateRangeFields, FormDialog, useForm } from '../../components/ui';

export function DateRangeDialog({ range, onChoose, onClose }) {
  const { t } = useTranslation('search');
  const form = useForm({
    defaultValues: { from: range.from ?? null, to: range.to ?? null },
    save: ({ from, to }) => onChoose({ from: from ?? undefined, to: to ?? undefined }),
    needsServer: false,
  });
  return (
    <FormDialog form={form} title={t('range.title')} submitLabel={t('range.apply')} onClose={onClose}>
      <DateRangeFields />
    </FormDialog>
  );
}
