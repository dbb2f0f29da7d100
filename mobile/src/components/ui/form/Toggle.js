import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { requireLabel } from '../actions';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldNote } from './FieldFrame';
import { useField } from './useField';

/** The whole row is the switch, which makes a far larger target than a platform's own. */
export function Toggle({ label, hint, error, value, onChange, disabled, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={requireLabel(label)}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.texts}>
        <Text>{label}</Text>
        <FieldNote error={error} hint={hint} />
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export const SwitchField = (props) => <Toggle {...useField(props)} />;

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    backgroundColor: 'transparent',
  },
  texts: { flex: 1 },
  track: { width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
