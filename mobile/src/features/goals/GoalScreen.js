import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GOAL_METRICS, periodOfGoal } from '../../../../domain/goals';
import { deleteGoal, useGoal } from '../../api/goals';
import { useAction } from '../../api/useAction';
import { Card, Inline, LabelValue, QueryState, Row, Screen, Text } from '../../components/ui';
import { goBack } from '../../navigation/goBack';
import { recordsLink, reportLink } from '../reports/address';
import { Grid } from '../reports/Grid';
import { useWording } from '../reports/periods';
import { CopyDialog } from './CopyDialog';
import { GoalProgress, GoalStatus } from './GoalProgress';
import { PaceChart } from './PaceChart';
import { formatAmount, goalPeriodName, isRate, isRunning, outlookOf } from './wording';

function Standing({ goal }) {
  const wording = useWording('goals');
  const { t, format } = wording;
  const { metric, expected, forecast, counts, status } = goal;
  const amount = (value) => formatAmount(metric, value, format);
  return (
    <Card style={styles.fill}>
      <Inline spread>
        <Text role="heading" aria-level={2} variant="section">
          {goalPeriodName(goal, wording)}
        </Text>
        <GoalStatus status={status} />
      </Inline>
      <GoalProgress goal={goal} />
      {isRunning(goal) ? (
        <>
          <Text variant="meta" tone="muted">
            {t(isRate(metric) ? 'markOfRate' : 'markOfCount', { amount: amount(expected) })}
          </Text>
          <LabelValue label={t('fromHere')} value={outlookOf(goal, wording)} />
          <LabelValue
            label={t('forecast')}
            value={
              forecast === null ? t('noForecast') : t('forecastBasis', { amount: amount(forecast), context: metric })
            }
          />
        </>
      ) : (
        <Text>{outlookOf(goal, wording)}</Text>
      )}
      {counts && status !== 'not_started' && <LabelValue label={t('behindRate')} value={t('counts', counts)} />}
      <LabelValue label={t('setBy')} value={goal.createdByName} />
    </Card>
  );
}

function Evidence({ goal }) {
  const { t } = useWording('goals');
  const { scopeType, scopeId, scopeName, metric, counts } = goal;
  const { records, figure } = GOAL_METRICS[metric];
  const period = periodOfGoal(goal);
  const linkOf = (list) =>
    recordsLink({ scope: { type: scopeType, id: scopeId, name: scopeName }, ...period }, records, list);
  return (
    <Card padded={false}>
      <Row title={t(`evidence.${records}`)} icon="format-list-checks" href={linkOf(figure)} />
      {counts?.overdue > 0 && <Row title={t('evidence.overdue')} icon="clock-alert-outline" href={linkOf('overdue')} />}
      <Row title={t('evidence.report')} icon="chart-bar" href={reportLink(scopeType, scopeId, period)} />
    </Card>
  );
}

export function GoalScreen() {
  const { t } = useWording('goals');
  const { id } = useLocalSearchParams();
  const query = useGoal(id);
  const [copying, setCopying] = useState(false);
  const remove = useAction(() => deleteGoal(id), {
    confirm: { title: t('remove.title'), message: t('remove.message'), confirmLabel: t('delete'), danger: true },
    success: t('remove.done'),
    onSuccess: () => goBack('/goals'),
  });
  const { can = {}, metric, scopeName } = query.data ?? {};

  return (
    <Screen
      title={metric ? t(`metrics.${metric}`) : t('goal')}
      subtitle={scopeName}
      back="/goals"
      query={query}
      actions={[can.edit && { label: t('edit'), icon: 'pencil-outline', href: `/goals/${id}/edit`, writes: true }]}
      menu={[
        can.copy && { label: t('copy.action'), icon: 'content-copy', writes: true, onPress: () => setCopying(true) },
        can.delete && { label: t('delete'), icon: 'delete-outline', danger: true, onPress: () => remove.run() },
      ]}
    >
      <QueryState query={query}>
        {(goal) => (
          <>
            <Grid wide={2}>
              <Standing goal={goal} />
              <PaceChart goal={goal} />
            </Grid>
            {can.viewReport && goal.status !== 'not_started' && <Evidence goal={goal} />}
            {copying && <CopyDialog goals={[goal]} onClose={() => setCopying(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
