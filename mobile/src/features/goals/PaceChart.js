import { Chart } from '../reports/charts/Chart';
import { Panel } from '../reports/Panel';
import { useWording } from '../reports/periods';
import { isRate, STATUS_LOOKS } from './wording';

/** Straight from the latest actual to the forecast at the period's end. */
function forecastLine(pace, forecast) {
  const latest = pace.findLastIndex(({ actual }) => actual !== null);
  const { actual } = pace[latest];
  const perPoint = (forecast - actual) / Math.max(pace.length - 1 - latest, 1);
  return pace.map((_, index) => (index < latest ? null : actual + perPoint * (index - latest)));
}

export function PaceChart({ goal: { pace, metric, status, forecast } }) {
  const { t, format } = useWording('goals');
  const context = isRate(metric) ? 'rate' : undefined;
  const points = pace.map(({ day }) => ({
    label: format.dayMonth(day),
    title: t('pace.by', { day: format.weekday(day) }),
  }));
  const series = [
    { label: t('pace.actual'), tone: STATUS_LOOKS[status].tone, values: pace.map((point) => point.actual) },
    {
      label: t('pace.needed', { context }),
      tone: 'muted',
      broken: 'dashed',
      values: pace.map((point) => point.expected),
    },
  ];
  if (forecast !== null && !isRate(metric)) {
    const values = forecastLine(pace, forecast);
    series.push({
      label: t('pace.forecast'),
      tone: STATUS_LOOKS[status].tone,
      broken: 'dotted',
      values,
      textAt: (index) => format.number(values[index], 0),
    });
  }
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
