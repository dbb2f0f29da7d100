import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TASK_STATUSES } from '../../../../../domain/tasks.js';
import { useTaskCounts, useTasks } from '../../../api/tasks';
import { Button, Card, ChipRow, FilterChip, Inline, QueryState, Screen, Text } from '../../../components/ui';
import { space, useIsDesk, useTheme } from '../../../theme';
import { STATUS_TONES, countLabel } from '../statuses';
import { TaskRow } from '../TaskRow';
import { toQuery } from './filters';

const PAGE_SIZE = 10;

function Column({ status, count, query, style }) {
  const { t } = useTranslation('tasks');
  const { tint } = useTheme();
  const tasks = useTasks({ ...query, status, limit: PAGE_SIZE });
  const tone = STATUS_TONES[status];
  return (
    <Card padded={false} role="region" aria-label={t(`statuses.${status}`)} style={style}>
      <Inline spread style={[styles.strip, { backgroundColor: tint(tone) }]}>
        <Text role="heading" aria-level={2} variant="section" tone={tone}>
          {t(`statuses.${status}`)}
        </Text>
        <Text bold tone={tone}>
          {countLabel(count)}
        </Text>
      </Inline>
      <QueryState query={tasks} rows={2}>
        {() => tasks.items.map((task) => <TaskRow key={task.id} task={task} isOnBoard />)}
      </QueryState>
      {tasks.firstPage?.items.length === 0 && (
        <Text variant="meta" tone="muted" style={styles.strip}>
          {t('emptyColumn')}
        </Text>
      )}
      {tasks.hasNextPage && (
        <Button variant="text" label={t('showMore')} busy={tasks.isFetchingNextPage} onPress={tasks.fetchNextPage} />
      )}
    </Card>
  );
}

/** Short of a desk's width the columns are stacked, so a count chip shows one of them alone. */
function CountChips({ counts, chosen }) {
  const { t } = useTranslation('tasks');
  return (
    <ChipRow>
      {TASK_STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={`${t(`statuses.${status}`)} ${countLabel(counts[status])}`}
          selected={status === chosen}
          onPress={() => router.setParams({ status: status === chosen ? undefined : status })}
        />
      ))}
    </ChipRow>
  );
}

export function Board({ filters, screen }) {
  const isDesk = useIsDesk();
  const query = toQuery(filters);
  const counted = useTaskCounts(query);
  const statuses = filters.status && !isDesk ? [filters.status] : TASK_STATUSES;
  return (
    <Screen {...screen} query={counted}>
      <QueryState query={counted}>
        {(counts) => (
          <View style={[styles.board, isDesk && styles.sideBySide]}>
            {!isDesk && <CountChips counts={counts} chosen={filters.status} />}
            {statuses.map((status) => (
              <Column
                key={status}
                status={status}
                count={counts[status]}
                query={query}
                style={isDesk && styles.share}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.gap, marginTop: -space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  share: { flex: 1 },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.gap },
});
