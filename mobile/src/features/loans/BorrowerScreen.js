import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBorrower, useLoans } from '../../api/loans';
import { QueryState, Screen } from '../../components/ui';
import { LoanHistory } from './LoanHistory';

export function BorrowerScreen() {
  const { t } = useTranslation('loans');
  const { id } = useLocalSearchParams();
  const borrower = useBorrower(id);
  const loans = useLoans({ borrowerId: id });
  return (
    <Screen
      title={t('tabs.history')}
      subtitle={borrower.data?.displayName}
      back="/loans?tab=history"
      scroll={false}
      query={loans}
    >
      <QueryState query={borrower}>{() => <LoanHistory borrowerId={id} query={loans} />}</QueryState>
    </Screen>
  );
}
