import { Inline, Row, Text } from '../../components/ui';
import { space } from '../../theme';
import { LoanStatus } from './LoanStatus';
import { useLoanWording } from './wording';

/** `children` are controls, which go beside the row. */
export function LoanRow({ loan, withBorrower, children }) {
  const { title, dates, queue } = useLoanWording(loan);
  const details = [withBorrower && loan.borrowerName, queue].filter(Boolean).join(' · ');
  return (
    <Row title={title} href={`/loans/${loan.id}`} right={children}>
      <Inline gap={space.xs}>
        <LoanStatus loan={loan} />
        <Text variant="meta" tone="muted">
          {dates}
        </Text>
      </Inline>
      {details ? (
        <Text variant="meta" tone="muted">
          {details}
        </Text>
      ) : null}
    </Row>
  );
}
