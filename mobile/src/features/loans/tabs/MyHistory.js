import { useLoans } from '../../../api/loans';
import { useUser } from '../../../auth/session';
import { LoanHistory } from '../LoanHistory';
import { LoansTab } from './LoansTab';

export function MyHistory() {
  const borrowerId = useUser().id;
  const query = useLoans({ borrowerId });
  return (
    <LoansTab tab="history" query={query}>
      <LoanHistory borrowerId={borrowerId} query={query} />
    </LoansTab>
  );
}
