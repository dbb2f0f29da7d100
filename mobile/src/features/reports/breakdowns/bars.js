import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Text } from '../../../components/ui';
import { space } from '../../../theme';
import { useSeriesPaint } from '../charts/marks';

// No task is in two of these.
const OUTCOMES = [
  { name: 'onTime', tone: 'green', countIn: (row) => row.onTime },
  { name: 'late', tone: 'amber', hollow: true, countIn: (row) => row.completed - row.onTime },
  { name: 'overdue', tone: 'red', countIn: (row) => row.overdue },
];

export const outcomesIn = (row) => row.completed + row.overdue;

function Segment({ outcome, width }) {
  const { fill, stroke } = useSeriesPaint()(outcome);
  return (
    <View
      style={[
        styles.segment,
        outcome.name === 'overdue' && styles.thin,
        { width, backgroundColor: fill, borderColor: stroke },
      ]}
    />
  );
}

/** Draws what the row's figures already say, so a screen reader skips it. */
export function OutcomeBar({ row, top }) {
  return (
    <Inline aria-hidden gap={0} wrap={false}>
      {OUTCOMES.filter((outcome) => outcome.countIn(row) > 0).map((outcome) => (
        <Segment key={outcome.name} outcome={outcome} width={`${(100 * outcome.countIn(row)) / top}%`} />
      ))}
    </Inline>
  );
}

export function OutcomeLegend() {
  const { t } = useTranslation('reports');
  return (
    <Inline aria-hidden gap={space.md} rowGap={0}>
      {OUTCOMES.map((outcome) => (
        <Inline key={outcome.name} gap={space.xs} wrap={false}>
          <Segment outcome={outcome} width={10} />
          <Text variant="meta" tone="muted">
            {t(`legend.${outcome.name}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  segment: { height: 10, borderWidth: 1 },
  thin: { height: 4 },
});
