// The chart library draws the bars and lines. It labels nothing for a screen reader and lets axis labels collide, so
// the axes and the touch handling are Chart's.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { useTheme } from '../../../theme';

/** Room above the axis's top, or a dot at 100% would be cut. */
export const HEADROOM = 10;

const BARE = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: HEADROOM,
  endSpacing: 0,
  disableScroll: true,
  disablePress: true,
  // Even unanimated, a line chart runs timers for five times this long, and does not stop them when it goes.
  animationDuration: 0,
};
const WIDEST_BAR = 22;
const DOT_RADIUS = 3;
// The library cuts a dot at its zero in half, so lines are drawn in pixels above a lower zero.
const FOOTROOM = DOT_RADIUS + 1;
const DASHES = { dashed: [5, 4], dotted: [1.5, 3] };

/** A hollow series is outlined, so that colour is not all that tells it from its neighbour. */
export function useSeriesPaint() {
  const { colors, tint } = useTheme();
  return ({ tone, hollow }) => ({ stroke: colors[tone], fill: hollow ? tint(tone, 0.2) : colors[tone] });
}

export function Bars({ series, count, width, height, top }) {
  const paintOf = useSeriesPaint();
  const column = width / count;
  const barWidth = Math.min((column * 0.8) / series.length, WIDEST_BAR);
  const gap = column - barWidth * series.length;

  const barOf = (index) => (one, position) => {
    const { fill, stroke } = paintOf(one);
    const value = one.values[index] ?? 0;
    return {
      value,
      frontColor: fill,
      barBorderColor: stroke,
      barBorderWidth: one.hollow && value > 0 ? 1 : 0,
      spacing: position === series.length - 1 ? gap : 0,
    };
  };
  const data = Array.from({ length: count }, (_, index) => series.map(barOf(index))).flat();
  return (
    <BarChart
      {...BARE}
      data={data}
      width={width}
      height={height}
      maxValue={top}
      barWidth={barWidth}
      initialSpacing={gap / 2}
    />
  );
}

/** A null value is a gap. A point between two gaps keeps its dot even where dots are off, or it would vanish. */
export function Lines({ series, count, width, height, top }) {
  const { colors } = useTheme();
  const column = width / count;
  const isRoomy = column >= 2 * DOT_RADIUS;

  const dataSet = series.map(({ values, tone, broken }) => ({
    data: values.map((value, index) => {
      const isAlone = (values[index - 1] ?? values[index + 1] ?? null) === null;
      return {
        value: value === null ? undefined : FOOTROOM + (height * value) / top,
        hideDataPoint: value === null || !(isAlone || (isRoomy && !broken)),
      };
    }),
    color: colors[tone],
    dataPointsColor: colors[tone],
    dataPointsRadius: DOT_RADIUS,
    thickness: broken ? 1.5 : 2,
    strokeDashArray: DASHES[broken],
  }));
  return (
    <LineChart
      {...BARE}
      dataSet={dataSet}
      width={width}
      height={FOOTROOM + height}
      maxValue={FOOTROOM + height}
      spacing={column}
      initialSpacing={column / 2}
      interpolateMissingValues={false}
      extrapolateMissingValues={false}
    />
  );
}
