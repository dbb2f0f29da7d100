import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLoans } from '../../api/loans';
import { useUser } from '../../auth/session';
import { ChipRow, FilterChip, PagedList } from '../../components/ui';
import { LoanHistory } from './LoanHistory';
import { LoanRow } from './LoanRow';
import { LoansTab } from './LoansTab';

const renderLoan = (loan) => <LoanRow loan={loan} />;

export function MyLoans({ only }) {
  const { t } = useTranslation('loans');
  const isFiltered = only === 'out';
  const query = useLoans({ borrowerId: useUser()?.id, stage: isFiltered ? 'out' : 'open' });
  const filters = (
    <ChipRow>
      <FilterChip label={t('all')} selected={!isFiltered} onPress={() => router.setParams({ only: undefined })} />
      <FilterChip
        label={t('statuses.active')}
        selected={isFiltered}
        onPress={() => router.setParams({ only: 'out' })}
      />
    </ChipRow>
  );
  return (
    <LoansTab
      tab="mine"
      query={query}
      filters={filters}
      fab={{ label: t('borrow'), icon: 'plus', href: '/loans/new', writes: true }}
    >
      <PagedList
        query={query}
        renderItem={renderLoan}
        empty={{ icon: 'book-open-outline', title: t('empty.mine'), message: t('empty.mineHint') }}
      />
    </LoansTab>
  );
}

export function MyHistory() {
  const borrowerId = useUser()?.id;
  const query = useLoans({ borrowerId });
  return (
    <LoansTab tab="history" query={query}>
      <LoanHistory borrowerId={borrowerId} query={query} />
    </LoansTab>
  );
}
