import compact from 'lodash/compact';
import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './layout';
import { Menu } from './overlay/Menu';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `aside` ends the pressable part. `right` and the menu lie outside it, so they may hold controls of their own. */
export function Row({
  title,
  titleLines = 2,
  subtitle,
  icon,
  iconTone,
  left,
  aside,
  right,
  menu,
  style,
  children,
  ...press
}) {
  const styles = useStyles();
  const Main = press.onPress || press.href ? Touchable : View;
  const hasMenu = compact(menu).length > 0;
  return (
    <View style={[styles.row, style]}>
      <Main style={[styles.main, (right || hasMenu) && styles.mainBesideControls]} {...press}>
        {left ?? (icon ? <Icon name={icon} tone={iconTone} /> : null)}
        <View style={styles.texts}>
          <Text variant="item" numberOfLines={titleLines}>
            {title}
          </Text>
          <Subtitle>{subtitle}</Subtitle>
          {children}
        </View>
        {aside}
      </Main>
      {right ? <View style={[styles.right, !hasMenu && styles.last]}>{right}</View> : null}
      {hasMenu && <Menu items={menu} />}
    </View>
  );
}

function Subtitle({ children }) {
  if (!children) return null;
  if (typeof children === 'object') return <Inline>{children}</Inline>;
  return (
    <Text variant="meta" tone="muted" numberOfLines={2}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.gap,
  },
  mainBesideControls: { paddingRight: space.sm },
  texts: { flex: 1, gap: 2 },
  right: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '60%' },
  last: { marginRight: space.md },
}));
