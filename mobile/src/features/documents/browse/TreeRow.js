import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';

// Deeper levels stop stepping in, or their names would have no room.
const DEEPEST_INDENT = 6;

export function TreeRow({ label, icon, depth = 0, current, lit, dropRef, children, ...press }) {
  const styles = useStyles();
  const tone = current ? 'primary' : 'text';
  return (
    <View ref={dropRef} style={[styles.row, (current || lit) && styles.current]}>
      <Touchable
        aria-current={current ? 'page' : undefined}
        style={[styles.main, { paddingLeft: space.md + Math.min(depth, DEEPEST_INDENT) * space.lg }]}
        {...press}
      >
        <Icon name={icon} size={20} tone={current ? 'primary' : 'muted'} />
        <Text tone={tone} bold={current} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md },
  current: { backgroundColor: tint('primary') },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
}));
