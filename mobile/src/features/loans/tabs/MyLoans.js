import { useTranslation } from 'react-i18next';
import { useLoans } from '../../../api/loans';
import { useUser } from '../../../auth/session';
import { ChipRow, FilterChip, PagedList } from '../../../components/ui';
import { useParam } from '../../../navigation/useParam';
import { LoanRow } from '../LoanRow';
import { LoansTab } from './LoansTab';

const renderLoan = (loan) => <LoanRow loan={loan} />;

export function MyLoans() {
  const { t } = useTranslation('loans');
  const [only, setOnly] = useParam('only');
  const isFiltered = only === 'out';
  const query = useLoans({ borrowerId: useUser().id, stage: isFiltered ? 'out' : 'open' });
  const filters = (
    <ChipRow>
      <FilterChip label={t('all')} selected={!isFiltered} onPress={() => setOnly('')} />
      <FilterChip label={t('statuses.active')} selected={isFiltered} onPress={() => setOnly('out')} />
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
