import { View } from 'react-native';
import { Icon, Inline, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../../theme';

/** Labelled bars on one scale, from zero to `top`. A bar is `{ label, value, tone }`, and may add `text` and `href`. */
export function BarList({ bars, top = Math.max(...bars.map((bar) => bar.value), 1) }) {
  const styles = useStyles();
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <View>
      {bars.map(({ label, value, text = format.number(value), tone, href }, index) => {
        const Container = href ? Touchable : View;
        return (
          <Container key={index} href={href} style={styles.row}>
            <Inline wrap={false} gap={space.xs}>
              <Text numberOfLines={2} style={styles.label}>
                {label}
              </Text>
              <Text bold>{text}</Text>
              {href && <Icon name="chevron-right" size={16} />}
            </Inline>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * value) / top}%`, backgroundColor: colors[tone] }]} />
            </View>
          </Container>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  label: { flex: 1 },
  track: { borderRadius: radius.sm, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.sm },
}));
