import { router } from 'expo-router';
import { MenuChip } from '../../../components/ui';
import { intervalsFor, recordsLink } from '../address';
import { formatRate } from '../figures';
import { Panel } from '../Panel';
import { periodName, useWording } from '../periods';
import { Chart } from './Chart';

const periodOf = ({ start, end }) => ({ from: start, to: end });

function IntervalChooser({ report }) {
  const { t } = useWording();
  const options = intervalsFor(report).map((value) => ({ value, label: t(`intervals.${value}`) }));
  return (
    <MenuChip
      label={t('interval')}
      value={report.interval}
      options={options}
      onChange={(interval) => router.setParams({ interval })}
    />
  );
}

/** A chart of the report's series. Each of `figures` is `{ name, list }`, with the look of a Chart's series. */
function Trend({ report, name, records, figures, ...kind }) {
  const wording = useWording();
  const { t, format } = wording;
  const { interval, series: parts } = report;

  const points = parts.map((part) => ({
    label: interval === 'month' ? format.shortMonth(part.start) : format.dayMonth(part.start),
    title: interval === 'day' ? format.weekday(part.start) : periodName(periodOf(part), wording),
  }));
  const series = figures.map(({ name: figure, list = figure, ...look }) => ({
    ...look,
    label: t(`legend.${figure}`),
    values: parts.map((part) => (part.future ? null : part[figure])),
    linkAt: (index) => recordsLink(report, records, list, periodOf(parts[index])),
  }));
  const isEmpty = series.every(({ values }) => values.every((value) => (kind.isRate ? value === null : !value)));

  const title = t(`trends.${name}`);
  return (
    <Panel title={title} control={<IntervalChooser report={report} />} empty={isEmpty && t(`trends.${name}Empty`)}>
      <Chart
        key={`${report.scope.id} ${report.from} ${report.to} ${interval}`}
        label={t('chart.label', { title })}
        points={points}
        series={series}
        {...kind}
      />
    </Panel>
  );
}

export function WorkTrend({ report }) {
  const figures = [
    { name: 'assigned', tone: 'blue', hollow: true },
    { name: 'completed', tone: 'green' },
  ];
  return <Trend report={report} name="work" records="tasks" figures={figures} />;
}

export function RateTrend({ report }) {
  const { t, format } = useWording();
  function textAt(index) {
    const part = report.series[index];
    const rate = formatRate(part.onTimeRate, format);
    return part.completed > 0 ? t('rateWithCounts', { rate, onTime: part.onTime, completed: part.completed }) : rate;
  }
  const figures = [{ name: 'onTimeRate', list: 'completed', tone: 'violet', textAt }];
  return <Trend report={report} name="rate" records="tasks" figures={figures} isLine isRate />;
}

export function LoanTrend({ report }) {
  const figures = [
    { name: 'borrowed', tone: 'blue', hollow: true },
    { name: 'returned', tone: 'green' },
  ];
  return <Trend report={report} name="loans" records="loans" figures={figures} />;
}
