import { useTranslation } from 'react-i18next';
import { useBorrowers } from '../../../api/loans';
import { Avatar, PagedList, Row, SearchBox } from '../../../components/ui';
import { useParam } from '../../../navigation/useParam';
import { FIGURES } from '../LoanHistory';
import { LoansTab } from './LoansTab';

function BorrowerRow({ borrower }) {
  const { t } = useTranslation('loans');
  const summary = FIGURES.filter((figure) => borrower[figure] > 0)
    .map((figure) => `${t(`counts.${figure}`)}: ${borrower[figure]}`)
    .join(' · ');
  return (
    <Row
      left={<Avatar name={borrower.displayName} />}
      title={borrower.displayName}
      subtitle={summary}
      href={`/loans/borrowers/${borrower.id}`}
    />
  );
}

const renderBorrower = (borrower) => <BorrowerRow borrower={borrower} />;

export function Borrowers() {
  const { t } = useTranslation('loans');
  const [q, search] = useParam('q');
  const query = useBorrowers(q);
  return (
    <LoansTab tab="history" query={query} filters={<SearchBox label={t('findPerson')} value={q} onSearch={search} />}>
      <PagedList
        query={query}
        renderItem={renderBorrower}
        empty={{ icon: 'history', title: t(q ? 'empty.search' : 'empty.history') }}
      />
    </LoansTab>
  );
}
