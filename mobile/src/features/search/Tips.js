import { useTranslation } from 'react-i18next';
import { Dialog, Stack, Text } from '../../components/ui';

const TIPS = ['words', 'phrase', 'exclude', 'numbers', 'question'];

export function TipsDialog({ onClose }) {
  const { t } = useTranslation('search');
  return (
    <Dialog title={t('tips.title')} onClose={onClose}>
      <Stack>
        {TIPS.map((tip) => (
          <Stack key={tip} gap={0}>
            <Text bold tone="primary">
              {t(`tips.${tip}.example`)}
            </Text>
            <Text tone="muted">{t(`tips.${tip}.meaning`)}</Text>
          </Stack>
        ))}
      </Stack>
    </Dialog>
  );
}
