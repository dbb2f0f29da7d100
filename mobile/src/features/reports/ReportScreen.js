import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReport } from '../../api/reports';
import { QueryState, Screen, SegmentedTabs, Stack } from '../../components/ui';
import { useExactParams } from '../../navigation/useExactParams';
import { space, useIsWide } from '../../theme';
import { queryFrom } from './address';
import { LoansView } from './breakdowns/LoansView';
import { TasksView } from './breakdowns/TasksView';
import { Toolbar } from './filters/Toolbar';
import { Overview } from './overview/Overview';
import { useToday } from './periods';

const VIEWS = { overview: Overview, breakdown: TasksView, loans: LoansView };

/** The last report stays, dimmed, while the next loads. Offline the next never comes, so the last must not stand in for it. */
const withoutStranded = (report) =>
  report.isPlaceholderData && report.isPaused ? { ...report, data: undefined } : report;

export function ReportScreen({ back }) {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const params = useExactParams();
  const query = queryFrom(params, useToday());
  const report = withoutStranded(useReport(query));
  const scope = report.data?.scope;
  const scopeName = report.isPlaceholderData && scope?.id !== query.scopeId ? undefined : scope?.name;
  const view = Object.hasOwn(VIEWS, params.view) ? params.view : 'overview';
  const Content = VIEWS[view];
  const views = Object.keys(VIEWS).map((value) => ({ value, label: t(`views.${value}`) }));

  const tabs = <SegmentedTabs value={view} options={views} onChange={(chosen) => router.setParams({ view: chosen })} />;
  // A phone has no room to keep the tabs in view as well.
  const toolbar = (
    <>
      <Toolbar query={query} scopeName={scopeName} />
      {isWide && tabs}
    </>
  );

  return (
    <Screen
      title={t('nav.reports')}
      back={back}
      width="wide"
      subject={isWide ? view : undefined}
      query={report}
      toolbar={toolbar}
    >
      {!isWide && <Stack style={styles.tabs}>{tabs}</Stack>}
      <QueryState query={report}>
        {(data) => (
          <Stack aria-busy={report.isPlaceholderData} style={report.isPlaceholderData && styles.superseded}>
            <Content report={data} />
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}

/** A report opened from a row or a goal, with a way back. */
export const NestedReportScreen = () => <ReportScreen back="/reports" />;

const styles = StyleSheet.create({
  tabs: { marginTop: -space.lg },
  superseded: { opacity: 0.5 },
});
