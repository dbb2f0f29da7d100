import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { actOnLoan } from '../../api/loans';
import { useAction } from '../../api/useAction';
import { Button, ButtonRow, FormDialog, TextField, useForm } from '../../components/ui';
import { useLoanWording } from './wording';

/** A button that approves, withdraws or returns. What cannot be undone, or passes over the queue, asks first. */
export function LoanButton({ loan, action, variant }) {
  const { t } = useTranslation('loans');
  const { title } = useLoanWording(loan);
  const asksFirst = action !== 'approve' || loan.queuePosition > 1;
  const { run, busy } = useAction(() => actOnLoan(loan, action), {
    success: t(`${action}.done`),
    confirm: asksFirst && {
      title: t(`${action}.question`),
      message: t(`${action}.message`, { title, name: loan.borrowerName }),
      confirmLabel: t(`${action}.label`),
    },
  });
  return <Button label={t(`${action}.label`)} variant={variant} busy={busy} onPress={() => run()} />;
}

function RejectDialog({ loan, onClose }) {
  const { t } = useTranslation('loans');
  const form = useForm({
    defaultValues: { note: '' },
    save: (body) => actOnLoan(loan, 'reject', body),
    success: t('reject.done'),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('reject.question')} submitLabel={t('reject.label')} onClose={onClose}>
      <TextField name="note" label={t('reject.reason')} hint={t('reject.hint')} maxLength={LIMITS.loanNote} autoFocus />
    </FormDialog>
  );
}

export function LoanActions({ loan }) {
  const { t } = useTranslation('loans');
  const [isRejecting, setRejecting] = useState(false);
  const { can } = loan;
  return (
    <>
      <ButtonRow>
        {can.approve && <LoanButton loan={loan} action="approve" variant="primary" />}
        {can.return && <LoanButton loan={loan} action="return" variant="primary" />}
        {can.reject && (
          <Button label={t('reject.label')} variant="outline" danger writes onPress={() => setRejecting(true)} />
        )}
        {can.withdraw && <LoanButton loan={loan} action="withdraw" variant="outline" />}
      </ButtonRow>
      {isRejecting && <RejectDialog loan={loan} onClose={() => setRejecting(false)} />}
    </>
  );
}
