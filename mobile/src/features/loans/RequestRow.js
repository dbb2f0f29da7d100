import { LoanButton } from './LoanActions';
import { LoanRow } from './LoanRow';

/** A loan as the Librarian sees it, with the next thing to do about it. */
export function RequestRow({ loan }) {
  const action = ['approve', 'return'].find((name) => loan.can[name]);
  return (
    <LoanRow loan={loan} withBorrower>
      {action && <LoanButton loan={loan} action={action} variant="outline" />}
    </LoanRow>
  );
}
