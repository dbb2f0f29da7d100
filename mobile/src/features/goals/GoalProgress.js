import { StyleSheet } from 'react-native';
import { Inline, ProgressBar, Stack, StatusChip, Text } from '../../components/ui';
import { space } from '../../theme';
import { useWording } from '../reports/periods';
import { formatAmount, isRunning, STATUS_LOOKS } from './wording';

export function GoalStatus({ status, count }) {
  const { t, format } = useWording('goals');
  const name = t(`statuses.${status}`);
  return <StatusChip label={count ? `${name}: ${format.number(count)}` : name} {...STATUS_LOOKS[status]} />;
}

export function GoalProgress({ goal }) {
  const { t, format } = useWording('goals');
  const { metric, actual, target, progress, expected, status } = goal;
  return (
    <Stack gap={space.sm}>
      <Inline wrap={false} gap={space.xs} style={styles.figures}>
        <Text variant="figure">{formatAmount(metric, progress === null ? null : actual, format)}</Text>
        <Text tone="muted" style={styles.target}>
          {t('ofTarget', { target: formatAmount(metric, target, format), context: metric })}
        </Text>
        {progress !== null && (
          // Rounded down, so that only a goal that is reached reads 100%.
          <Text variant="meta" tone="muted">
            {t('progressShare', { share: format.percent(Math.floor(Math.min(progress, 1) * 100 + 1e-9) / 100) })}
          </Text>
        )}
      </Inline>
      <ProgressBar
        label={t('progress')}
        value={progress}
        tone={STATUS_LOOKS[status].tone}
        mark={isRunning(goal) ? expected / target : undefined}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
  target: { flex: 1 },
});
