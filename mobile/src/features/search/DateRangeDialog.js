import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput, Dialog, Notice, Stack } from '../../components/ui';

export function DateRangeDialog({ range, onChoose, onClose }) {
  const { t } = useTranslation('search');
  const [from, setFrom] = useState(range.from ?? null);
  const [to, setTo] = useState(range.to ?? null);
  const backwards = Boolean(from && to) && to < from;
  const apply = {
    label: t('range.apply'),
    variant: 'primary',
    disabled: backwards,
    onPress: () => onChoose({ from: from ?? undefined, to: to ?? undefined }),
  };

  return (
    <Dialog
      title={t('range.title')}
      onClose={onClose}
      actions={[{ label: t('cancel'), variant: 'text', onPress: onClose }, apply]}
    >
      <Stack>
        <DateInput label={t('range.firstDay')} value={from} onChange={setFrom} />
        <DateInput label={t('range.lastDay')} value={to} onChange={setTo} />
        {backwards && <Notice tone="error" message={t('range.backwards')} />}
      </Stack>
    </Dialog>
  );
}
