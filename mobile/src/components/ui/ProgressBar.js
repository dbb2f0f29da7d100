import clamp from 'lodash/clamp';
import { View } from 'react-native';
import { makeStyles, radius, useTheme } from '../../theme';
import { requireLabel } from './actions';

const percentOf = (fraction) => clamp(fraction ?? 0, 0, 1) * 100;

/** `mark` draws a tick at another fraction, such as where a goal should be today. */
export function ProgressBar({ value, label, tone = 'primary', mark }) {
  const { colors, tint } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={requireLabel(label)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(value))}
      style={[styles.bar, { backgroundColor: tint(tone, 0.18) }]}
    >
      <View style={[styles.bar, { width: `${percentOf(value)}%`, backgroundColor: colors[tone] }]} />
      {typeof mark === 'number' && <View style={[styles.mark, { left: `${percentOf(mark)}%` }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 8, borderRadius: radius.sm },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: colors.text },
}));
