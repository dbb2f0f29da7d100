import { useState } from 'react';
import { Button, Section, Text } from '../../../components/ui';
import { GoalCard } from '../../goals/GoalCard';
import { RateTrend, WorkTrend } from '../charts/trends';
import { Grid } from '../Grid';
import { periodName, useWording } from '../periods';
import { AllTiles } from '../Tiles';
import { FlatteringEdits, OpenWork, OverdueWork } from './workload';

const GOALS_AT_FIRST = 3;

function Caption({ report: { running, comparison, scope } }) {
  const wording = useWording();
  const { t } = wording;
  const sentences = [
    t(running ? 'caption.running' : 'caption.whole', { period: periodName(comparison, wording) }),
    scope.loansGroupName && t('caption.groupLoans', { group: scope.loansGroupName }),
  ];
  return (
    <Text variant="meta" tone="muted">
      {sentences.filter(Boolean).join(' · ')}
    </Text>
  );
}

function Goals({ report: { goals, scope, can } }) {
  const { t } = useWording('goals');
  const [limit, setLimit] = useState(GOALS_AT_FIRST);
  if (goals.length === 0 && !can.setGoals) return null;
  const params = { scopeType: scope.type, scopeId: scope.id, scopeName: scope.name };
  return (
    <Section
      title={t('title')}
      action={can.setGoals && { label: t('new'), icon: 'plus', href: { pathname: '/goals/new', params }, writes: true }}
    >
      {goals.length === 0 && <Text tone="muted">{t('noneInReport')}</Text>}
      <Grid wide={Math.min(Math.max(goals.length, 2), GOALS_AT_FIRST)}>
        {goals.slice(0, limit).map((goal) => (
          <GoalCard key={goal.id} goal={goal} withScope={goal.scopeId !== scope.id} />
        ))}
      </Grid>
      {goals.length > limit && (
        <Button
          variant="text"
          label={t('reports:table.more', { hidden: goals.length - limit })}
          onPress={() => setLimit(limit + 4 * GOALS_AT_FIRST)}
        />
      )}
    </Section>
  );
}

export function Overview({ report }) {
  return (
    <>
      <Caption report={report} />
      <AllTiles report={report} />
      <Goals report={report} />
      <Grid wide={2}>
        <WorkTrend report={report} />
        <RateTrend report={report} />
      </Grid>
      <Grid wide={3}>
        <OpenWork report={report} />
        <OverdueWork report={report} />
        <FlatteringEdits report={report} />
      </Grid>
    </>
  );
}
