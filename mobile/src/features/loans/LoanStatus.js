import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/ui';

const TONES = {
  requested: 'blue',
  approved: 'violet',
  active: 'amber',
  overdue: 'red',
  returned: 'green',
  rejected: 'slate',
  withdrawn: 'slate',
};

export function LoanStatus({ loan: { status, returnedLate } }) {
  const { t } = useTranslation('loans');
  if (returnedLate) return <StatusChip label={t('returnedLate')} tone="orange" />;
  return <StatusChip label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
