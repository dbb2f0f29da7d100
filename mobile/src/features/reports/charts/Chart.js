import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { makeStyles, space, type } from '../../../theme';
import { formatRate } from '../figures';
import { countAxis, placeLabels, RATE_AXIS } from './axes';
import { Columns } from './Columns';
import { Bars, HEADROOM, Lines } from './marks';
import { Readout } from './Readout';

const LEAST_HEIGHT = 160;
const LABEL_WIDTH = 58;
const DIGIT_WIDTH = 8;

function Rules({ axis, formatValue, gutter }) {
  const styles = useStyles();
  return Array.from({ length: axis.sections + 1 }, (_, line) => (
    <View
      key={line}
      style={[styles.rule, line === 0 && styles.baseline, { bottom: `${(100 * line) / axis.sections}%` }]}
    >
      <Text variant="meta" tone="muted" numberOfLines={1} style={[styles.ruleLabel, { width: gutter, left: -gutter }]}>
        {formatValue((axis.top * line) / axis.sections)}
      </Text>
    </View>
  ));
}

/**
 * Bars, or with `isLine` lines, over `points` (`{ label, title }`). A series is `{ label, tone, values }`, and may add
 * `hollow`, `broken` ('dashed' or 'dotted'), `textAt(index)` and `linkAt(index)`. The axis always starts at zero.
 */
export function Chart({ label, points, series, isLine = false, isRate = false }) {
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: 0 });
  const [touched, setTouched] = useState(null);

  const formatValue = (value) => (isRate ? formatRate(value, format) : format.number(value));
  const axis = isRate ? RATE_AXIS : countAxis(Math.max(...series.flatMap((one) => one.values)));
  const gutter = formatValue(axis.top).length * DIGIT_WIDTH * fontScale + space.md;
  const labelWidth = LABEL_WIDTH * fontScale;
  const count = points.length;
  const hasMark = (value) => (isLine ? value !== null : value > 0);
  const latest = points.findLastIndex((_, index) => series.some((one) => !one.broken && hasMark(one.values[index])));
  const chosen = Math.min(touched ?? Math.max(latest, 0), count - 1);
  const Marks = isLine ? Lines : Bars;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.figure, { marginLeft: gutter, marginBottom: space.xl * fontScale }]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <View style={[styles.highlight, { left: `${(100 * chosen) / count}%`, width: `${100 / count}%` }]} />
        <Rules axis={axis} formatValue={formatValue} gutter={gutter} />
        {width > 0 && (
          <View style={styles.marks}>
            <Marks series={series} count={count} width={width} height={height} top={axis.top} />
          </View>
        )}
        {placeLabels(count, width, labelWidth).map(({ index, left }) => (
          <Text
            key={index}
            variant="meta"
            tone="muted"
            numberOfLines={1}
            style={[styles.pointLabel, { left, width: labelWidth }]}
          >
            {points[index].label}
          </Text>
        ))}
        <Columns points={points} series={series} chosen={touched} onChoose={setTouched} />
      </View>
      <Readout
        title={points[chosen].title}
        series={series}
        index={chosen}
        count={count}
        onChoose={setTouched}
        formatValue={formatValue}
        isLine={isLine}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  figure: { flexGrow: 1, minHeight: LEAST_HEIGHT, marginTop: space.sm },
  highlight: { position: 'absolute', top: 0, bottom: 0, backgroundColor: tint('text', 0.07) },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  baseline: { backgroundColor: colors.outline },
  ruleLabel: { position: 'absolute', top: -type.meta.lineHeight / 2, paddingRight: space.sm, textAlign: 'right' },
  marks: { position: 'absolute', top: -HEADROOM, left: 0, right: 0, pointerEvents: 'none' },
  pointLabel: { position: 'absolute', top: '100%', marginTop: space.xs, textAlign: 'center' },
}));
