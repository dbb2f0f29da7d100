import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLoan } from '../../api/loans';
import { Card, Inline, LabelValue, QueryState, Row, Screen, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { FileIcon } from '../documents/FileIcon';
import { LoanActions } from './LoanActions';
import { LoanStatus } from './LoanStatus';
import { useLoanWording, useOfficeDate } from './wording';

function Facts({ loan }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const date = useOfficeDate();
  const wasLent = !['requested', 'rejected', 'withdrawn'].includes(loan.status);
  return (
    <Card>
      <LabelValue label={t('borrower')} value={loan.borrowerName} />
      <LabelValue label={t('requestedAt')} value={format.dateTime(loan.requestedAt)} />
      <LabelValue label={t('startDate')} value={date(loan.startAt)} />
      <LabelValue label={t('days')} value={format.number(loan.days)} />
      <LabelValue label={t('dueDate')} value={wasLent ? date(loan.dueAt) : null} />
      <LabelValue label={t('returnedAt')} value={loan.returnedAt && format.dateTime(loan.returnedAt)} />
      <LabelValue label={t(loan.status === 'rejected' ? 'rejectedBy' : 'approvedBy')} value={loan.approverName} />
      <LabelValue label={t('requestNote')} value={loan.requestNote} />
    </Card>
  );
}

function Loan({ loan }) {
  const { t } = useTranslation('loans');
  const { title, dates, queue } = useLoanWording(loan);
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Inline>
          <LoanStatus loan={loan} />
          <Text tone="muted">{queue || dates}</Text>
        </Inline>
        <LabelValue label={t(loan.status === 'rejected' ? 'reject.reason' : 'note')} value={loan.note} />
        <LoanActions loan={loan} />
      </Card>
      <Facts loan={loan} />
      <Card padded={false}>
        {loan.documentState === 'readable' && (
          <Row
            left={<FileIcon type={loan.documentType} />}
            title={t('openDocument')}
            href={`/documents/${loan.documentId}`}
          />
        )}
        <Row
          icon="history"
          title={t('historyOf', { name: loan.borrowerName })}
          href={`/loans/borrowers/${loan.borrowerId}`}
        />
      </Card>
    </>
  );
}

export function LoanScreen() {
  const { t } = useTranslation('loans');
  const query = useLoan(useLocalSearchParams().id);
  return (
    <Screen title={t('loan')} back="/loans" width="form" query={query}>
      <QueryState query={query}>{(loan) => <Loan loan={loan} />}</QueryState>
    </Screen>
  );
}
