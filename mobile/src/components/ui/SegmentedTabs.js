import compact from 'lodash/compact';
import { ScrollView } from 'react-native';
import { makeStyles, space, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The tabs share the width, and scroll sideways when their labels need more. */
export function SegmentedTabs({ value, options, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {compact(options).map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'primary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            {option.icon ? <Icon name={option.icon} size={18} tone={tone} /> : null}
            <Text tone={tone} numberOfLines={1} style={styles.label}>
              {typeof option.count === 'number' ? `${option.label} ${option.count}` : option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  label: { fontWeight: '600' },
}));
