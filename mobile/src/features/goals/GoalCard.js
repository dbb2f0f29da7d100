import { StyleSheet } from 'react-native';
import { Card, Inline, Stack, Text } from '../../components/ui';
import { useWording } from '../reports/periods';
import { GoalProgress, GoalStatus } from './GoalProgress';
import { formatAmount, goalPeriodName, isRunning, outlookOf } from './wording';

export function GoalCard({ goal, withScope = true }) {
  const wording = useWording('goals');
  const { t, format } = wording;
  const metric = t(`metrics.${goal.metric}`);
  const period = goalPeriodName(goal, wording);
  const forecast =
    goal.forecast !== null && t('forecastIs', { amount: formatAmount(goal.metric, goal.forecast, format) });
  // Overdue tasks are why a rate above its target can be at risk.
  const overdue = isRunning(goal) && goal.counts?.overdue > 0 && t('overdueCount', goal.counts);
  const outlook = [overdue, outlookOf(goal, wording)].filter(Boolean).join(' · ');
  return (
    <Card href={`/goals/${goal.id}`} style={styles.card}>
      <Stack gap={2}>
        <Inline spread wrap={false} style={styles.heading}>
          <Text variant="item" numberOfLines={2} style={styles.title}>
            {withScope ? goal.scopeName : metric}
          </Text>
          <GoalStatus status={goal.status} />
        </Inline>
        <Text variant="meta" tone="muted">
          {withScope ? `${metric} · ${period}` : period}
        </Text>
      </Stack>
      <GoalProgress goal={goal} />
      <Inline spread rowGap={0}>
        {[outlook, forecast].filter(Boolean).map((text) => (
          <Text key={text} variant="meta" tone="muted">
            {text}
          </Text>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  heading: { alignItems: 'flex-start' },
  title: { flex: 1 },
});
