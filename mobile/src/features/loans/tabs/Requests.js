import { useTranslation } from 'react-i18next';
import { useLoans } from '../../../api/loans';
import { ChipRow, FilterChip, PagedList } from '../../../components/ui';
import { useParam } from '../../../navigation/useParam';
import { RequestRow } from '../RequestRow';
import { LoansTab } from './LoansTab';

const renderLoan = (loan) => <RequestRow loan={loan} />;

export function Requests() {
  const { t } = useTranslation('loans');
  const [only, setOnly] = useParam('only');
  const stage = only === 'held' ? 'held' : 'waiting';
  const query = useLoans({ stage });
  const filters = (
    <ChipRow>
      {['waiting', 'held'].map((value) => (
        <FilterChip
          key={value}
          label={t(`stages.${value}`)}
          selected={stage === value}
          onPress={() => setOnly(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <LoansTab tab="requests" query={query} filters={filters}>
      <PagedList
        query={query}
        renderItem={renderLoan}
        empty={{ icon: 'check-circle-outline', title: t(`empty.${stage}`) }}
      />
    </LoansTab>
  );
}
