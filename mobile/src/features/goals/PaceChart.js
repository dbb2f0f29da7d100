import { Chart } from '../reports/charts/Chart';
import { Panel } from '../reports/Panel';
import { useWording } from '../reports/periods';
import { isRate, STATUS_LOOKS } from './wording';

export function PaceChart({ goal: { pace, metric, status } }) {
  const { t, format } = useWording('goals');
  const context = isRate(metric) ? 'rate' : undefined;
  const points = pace.map(({ day }) => ({
    label: format.dayMonth(day),
    title: t('pace.by', { day: format.weekday(day) }),
  }));
  const series = [
    { label: t('pace.actual'), tone: STATUS_LOOKS[status].tone, values: pace.map((point) => point.actual) },
    { label: t('pace.needed', { context }), tone: 'muted', dashed: true, values: pace.map((point) => point.expected) },
  ];
  return (
    <Panel title={t('pace.title')} note={t('pace.note', { context })}>
      <Chart
        isLine
        isRate={isRate(metric)}
        label={t('reports:chart.label', { title: t('pace.title') })}
        points={points}
        series={series}
      />
    </Panel>
  );
}
