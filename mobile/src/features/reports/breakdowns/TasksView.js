import { router, useLocalSearchParams } from 'expo-router';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { NO_ID } from '../../../../../domain/reports';
import { ChipRow, EmptyState, FilterChip, Inline, ProgressBar, StatusChip, Text } from '../../../components/ui';
import { recordsLink, reportLink } from '../address';
import { useWording } from '../periods';
import { OutcomeBar, OutcomeLegend, outcomesIn } from './bars';
import { columnsOf } from './columns';
import { Table } from './Table';

const WORK_COLUMNS = ['completed', 'assigned', 'onTimeRate', 'overdue', 'averageDays', 'open'];
const STEP_COLUMNS = ['completed', 'onTimeRate', 'overdue', 'averageDays', 'plannedDays', 'open'];

const BREAKDOWNS = {
  person: { field: 'byPerson', filter: 'personId', scope: 'user' },
  project: { field: 'byProject', filter: 'projectId', scope: 'project' },
  group: { field: 'byGroup', filter: 'groupId', scope: 'group' },
  step: { field: 'byStep', filter: 'stepId' },
};

const largest = (rows, valueOf) => Math.max(...rows.map(valueOf), 1);

function outcomeLook(rows) {
  const top = largest(rows, outcomesIn);
  return {
    keys: WORK_COLUMNS,
    order: { key: 'completed', descending: true },
    legend: <OutcomeLegend />,
    decorate: (row) => ({ bar: <OutcomeBar row={row} top={top} /> }),
  };
}

function stepLook(rows, { t, format }) {
  const top = largest(rows, (row) => (row.id ? Math.max(row.averageDays, row.plannedDays) : 0));
  function decorate({ id, processName, averageDays, plannedDays, bottleneck }) {
    if (!id) return {};
    const label = t('steps.bar', { taken: format.number(averageDays), planned: format.number(plannedDays) });
    const tone = averageDays > plannedDays ? 'amber' : 'green';
    return {
      bar: (
        <ProgressBar
          label={label}
          value={averageDays / top}
          mark={plannedDays === null ? undefined : plannedDays / top}
          tone={bottleneck ? 'red' : tone}
        />
      ),
      badge: (
        <Inline rowGap={0}>
          <Text variant="meta" tone="muted">
            {processName}
          </Text>
          {bottleneck && <StatusChip label={t('steps.bottleneck')} tone="red" icon="timer-sand" />}
        </Inline>
      ),
    };
  }
  return { keys: STEP_COLUMNS, decorate };
}

function Breakdown({ report, by }) {
  const wording = useWording();
  const { t } = wording;
  const { field, filter, scope } = BREAKDOWNS[by];
  const rows = useMemo(
    () => report[field].map((row) => (row.id ? row : { ...row, name: t(`unnamed.${by}`) })),
    [report, field, by, t],
  );
  if (rows.length === 0) return <EmptyState icon="table-off" title={t('noTasks')} message={t('tryAnother')} />;

  const { keys, order, legend, decorate } = by === 'step' ? stepLook(rows, wording) : outcomeLook(rows);
  function propsOf(row) {
    const linkOf = (figure) => recordsLink(report, 'tasks', figure, { [filter]: row.id ?? NO_ID, row: row.name });
    const href = row.canViewReport
      ? reportLink(scope, row.id, report)
      : linkOf(row.completed > 0 ? 'completed' : 'open');
    return { href, linkOf, ...decorate(row) };
  }
  const total = {
    figures: { ...report.tasks, open: sumBy(report.openByStatus, 'count') },
    linkOf: (figure) => recordsLink(report, 'tasks', figure),
  };
  return (
    <>
      <Text variant="meta" tone="muted">
        {t(`breakdownNotes.${by}`)}
      </Text>
      {legend}
      <Table
        nameLabel={t(`by.${by}`)}
        rows={rows}
        total={total}
        columns={columnsOf('tasks', keys, wording)}
        initialOrder={order}
        propsOf={propsOf}
      />
    </>
  );
}

export function TasksView({ report }) {
  const { t } = useWording();
  const asked = useLocalSearchParams().by;
  // A breakdown by the report's own kind of scope would be one row, the total.
  const choices = Object.keys(BREAKDOWNS).filter((by) => BREAKDOWNS[by].scope !== report.scope.type);
  const by = choices.includes(asked) ? asked : choices[0];
  return (
    <>
      <ChipRow>
        {choices.map((choice) => (
          <FilterChip
            key={choice}
            label={t(`by.${choice}`)}
            selected={choice === by}
            onPress={() => router.setParams({ by: choice })}
          />
        ))}
      </ChipRow>
      <Breakdown key={by} report={report} by={by} />
    </>
  );
}
