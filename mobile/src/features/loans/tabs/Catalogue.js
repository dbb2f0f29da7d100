import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../../api/loans';
import { Inline, PagedList, Row, SearchBox, Text } from '../../../components/ui';
import { useParam } from '../../../navigation/useParam';
import { space } from '../../../theme';
import { DocumentChips } from '../../documents/DocumentChips';
import { FileIcon } from '../../documents/FileIcon';
import { LoanStatus } from '../LoanStatus';
import { useOfficeDate } from '../wording';
import { LoansTab } from './LoansTab';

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

export function Catalogue() {
  const { t } = useTranslation('loans');
  const [q, search] = useParam('q');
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
