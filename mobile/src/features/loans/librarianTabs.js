import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBorrowers, useCatalogue, useLoans } from '../../api/loans';
import { Avatar, ChipRow, FilterChip, Inline, PagedList, Row, SearchBox, Text } from '../../components/ui';
import { space } from '../../theme';
import { DocumentChips } from '../documents/DocumentChips';
import { FileIcon } from '../documents/FileIcon';
import { LoanButton } from './LoanActions';
import { FIGURES } from './LoanHistory';
import { LoanRow } from './LoanRow';
import { LoansTab } from './LoansTab';
import { LoanStatus } from './LoanStatus';
import { useOfficeDate } from './wording';

const search = (q) => router.setParams({ q: q || undefined });

function renderLoan(loan) {
  const action = ['approve', 'return'].find((name) => loan.can[name]);
  return (
    <LoanRow loan={loan} withBorrower>
      {action && <LoanButton loan={loan} action={action} variant="outline" />}
    </LoanRow>
  );
}

export function Requests({ only }) {
  const { t } = useTranslation('loans');
  const stage = only === 'held' ? 'held' : 'waiting';
  const query = useLoans({ stage });
  const filters = (
    <ChipRow>
      {['waiting', 'held'].map((value) => (
        <FilterChip
          key={value}
          label={t(`stages.${value}`)}
          selected={stage === value}
          onPress={() => router.setParams({ only: value })}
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

export function Borrowers({ q = '' }) {
  const { t } = useTranslation('loans');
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

function CatalogueRow({ entry: { id, title, type, loanStatus, loan, queueLength } }) {
  const { t } = useTranslation('loans');
  const date = useOfficeDate();
  const details = [
    loan?.borrowerName,
    loan && t('dueOn', { date: date(loan.dueAt) }),
    queueLength > 0 && t('inQueue', { number: queueLength }),
  ];
  return (
    <Row left={<FileIcon type={type} />} title={title} href={loan ? `/loans/${loan.id}` : `/documents/${id}`}>
      <Inline gap={space.xs}>
        {loan ? <LoanStatus loan={loan} /> : <DocumentChips document={{ lendable: true, loanStatus }} />}
        <Text variant="meta" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Inline>
    </Row>
  );
}

const renderEntry = (entry) => <CatalogueRow entry={entry} />;

export function Catalogue({ q = '' }) {
  const { t } = useTranslation('loans');
  const query = useCatalogue(q);
  const empty = q ? { title: t('empty.search') } : { title: t('empty.catalogue'), message: t('empty.catalogueHint') };
  return (
    <LoansTab
      tab="catalogue"
      query={query}
      filters={<SearchBox label={t('findTitle')} value={q} onSearch={search} />}
      fab={{ label: t('addPaperOriginal'), icon: 'plus', href: '/documents/new', writes: true }}
    >
      <PagedList query={query} renderItem={renderEntry} empty={{ icon: 'bookshelf', ...empty }} />
    </LoansTab>
  );
}
