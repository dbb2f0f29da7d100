import { router } from 'expo-router';
import chunk from 'lodash/chunk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOAL_STATUSES } from '../../../../domain/goals';
import { useGoals } from '../../api/goals';
import { useScopeTypes } from '../../api/reports';
import { ChipRow, FilterChip, PagedList, Screen, SegmentedTabs } from '../../components/ui';
import { useExactParams } from '../../navigation/useExactParams';
import { space, useIsWide } from '../../theme';
import { Grid } from '../reports/Grid';
import { CopyDialog } from './CopyDialog';
import { GoalCard } from './GoalCard';
import { GoalStatus } from './GoalProgress';

const TIMES = ['current', 'upcoming', 'past'];

const renderRow = (goals) => (
  <View style={styles.row}>
    <Grid wide={2}>
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </Grid>
  </View>
);

export function GoalsScreen() {
  const { t } = useTranslation('goals');
  const params = useExactParams();
  const isWide = useIsWide();
  const [copying, setCopying] = useState(false);
  const when = TIMES.includes(params.when) ? params.when : 'current';
  const mine = params.mine === 'true' || undefined;
  const goals = useGoals({ when, mine });
  const maySet = useScopeTypes().data?.goalTypes.length > 0;
  const copyable = goals.items.filter((goal) => goal.can.copy);
  const counts = goals.firstPage?.statusCounts ?? {};

  const header = (
    <ChipRow style={styles.summary}>
      <FilterChip
        label={t('onlyMine')}
        selected={Boolean(mine)}
        onPress={() => router.setParams({ mine: mine ? undefined : 'true' })}
      />
      {GOAL_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View key={status}>
          <GoalStatus status={status} count={counts[status]} />
        </View>
      ))}
    </ChipRow>
  );
  const tabs = (
    <SegmentedTabs
      value={when}
      options={TIMES.map((value) => ({ value, label: t(`when.${value}`) }))}
      onChange={(chosen) => router.setParams({ when: chosen })}
    />
  );

  return (
    <Screen
      title={t('title')}
      back="/reports"
      scroll={false}
      query={goals}
      toolbar={tabs}
      links={[
        copyable.length > 0 && {
          label: t('copy.action'),
          icon: 'content-copy',
          writes: true,
          onPress: () => setCopying(true),
        },
      ]}
      fab={maySet && { label: t('new'), href: '/goals/new', writes: true }}
    >
      <PagedList
        query={goals}
        items={chunk(goals.items, isWide ? 2 : 1)}
        keyOf={([first]) => first.id}
        renderItem={renderRow}
        header={header}
        empty={{
          icon: 'flag-checkered',
          title: t(`empty.${when}`),
          message: t(maySet ? 'empty.setOne' : 'empty.managersSet'),
        }}
        contentStyle={styles.list}
      />
      {copying && <CopyDialog goals={copyable} onClose={() => setCopying(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  summary: { marginBottom: space.sm },
  row: { marginBottom: space.gap },
});
