import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBorrower } from '../../api/loans';
import { PagedList, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { makeStyles, radius, space, useIsWide } from '../../theme';
import { LoanRow } from './LoanRow';

export const FIGURES = ['borrowed', 'returned', 'returnedLate', 'overdue'];

function Counts({ borrower }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={[styles.counts, !useIsWide() && styles.inset]}>
      {FIGURES.map((figure) => (
        <View key={figure} style={styles.count}>
          <Text variant="figure" tone={figure === 'overdue' && borrower?.overdue > 0 ? 'red' : undefined}>
            {format.number(borrower?.[figure])}
          </Text>
          <Text variant="meta" tone="muted">
            {t(`counts.${figure}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const renderLoan = (loan) => <LoanRow loan={loan} />;

/** One person's counts, above all their loans. */
export function LoanHistory({ borrowerId, query }) {
  const { t } = useTranslation('loans');
  const borrower = useBorrower(borrowerId).data;
  return (
    <PagedList
      query={query}
      header={<Counts borrower={borrower} />}
      renderItem={renderLoan}
      empty={{ icon: 'history', title: t('empty.history') }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.lg },
  inset: { paddingHorizontal: space.lg },
  count: {
    flexGrow: 1,
    flexBasis: 140,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
