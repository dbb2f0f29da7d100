import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { error: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline' };

export function Notice({ message, tone = 'primary', icon = ICONS[tone] ?? 'information-outline', action, style }) {
  const { tint } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint(tone, 0.1) }, style]}
    >
      <View style={styles.words}>
        <Icon name={icon} size={20} tone={tone} />
        <Text style={styles.message}>{message}</Text>
      </View>
      {action ? <Button variant="text" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.md,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
  },
  message: { flex: 1 },
});
