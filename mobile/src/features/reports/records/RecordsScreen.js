import { router } from 'expo-router';
import { useReportRecords } from '../../../api/reports';
import { PagedList, Screen, SegmentedTabs, Text } from '../../../components/ui';
import { useExactParams } from '../../../navigation/useExactParams';
import { queryFrom } from '../address';
import { periodName, useToday, useWording } from '../periods';
import { LoanRecord, TaskRecord } from './rows';

const KINDS = {
  tasks: { renderItem: (task) => <TaskRecord task={task} />, parts: ['completed', 'onTime', 'late'] },
  loans: { renderItem: (loan) => <LoanRecord loan={loan} />, parts: ['returned', 'returnedOnTime', 'returnedLate'] },
};

/** The tasks or loans behind a figure. */
export function RecordsScreen() {
  const wording = useWording();
  const { t } = wording;
  const { records: asked, name, row, ...params } = useExactParams();
  const records = asked === 'loans' ? asked : 'tasks';
  const query = { ...params, ...queryFrom(params, useToday()) };
  const list = useReportRecords(records, query);
  const { renderItem, parts } = KINDS[records];
  const { figure, status, age } = params;

  const facts = [
    list.firstPage && t(`records.${records}`, { count: list.firstPage.total }),
    row,
    status && t(`tasks:statuses.${status}`),
    age && t(`ages.${age}`),
    figure === 'open' ? t('open.note') : periodName(query, wording),
  ];
  const toolbar = (
    <>
      {parts.includes(figure) && (
        <SegmentedTabs
          value={figure}
          options={parts.map((value) => ({ value, label: t(`records.parts.${value}`) }))}
          onChange={(chosen) => router.setParams({ figure: chosen })}
        />
      )}
      <Text variant="meta" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  return (
    <Screen
      title={t([`${records}.${figure}`, 'nav.reports'])}
      subtitle={name}
      back="/reports"
      scroll={false}
      query={list}
      toolbar={toolbar}
    >
      <PagedList query={list} renderItem={renderItem} empty={{ icon: 'check-all', title: t('records.empty') }} />
    </Screen>
  );
}
