import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/ui';

const LOAN_TONES = { available: 'green', on_loan: 'amber', reserved: 'violet' };
const TEXT_TONES = { pending: 'blue', failed: 'red' };

/** A document's loan status, and whether its text is still to be read. */
export function DocumentChips({ document: { lendable, loanStatus, textStatus } }) {
  const { t } = useTranslation('documents');
  return (
    <>
      {(lendable || loanStatus !== 'available') && (
        <StatusChip label={t(`loan.${loanStatus}`)} tone={LOAN_TONES[loanStatus]} />
      )}
      {textStatus in TEXT_TONES && <StatusChip label={t(`text.${textStatus}`)} tone={TEXT_TONES[textStatus]} />}
    </>
  );
}
