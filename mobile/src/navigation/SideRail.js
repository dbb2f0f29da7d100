import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '../auth/session';
import { Icon, Inline, Logo, Text, Touchable } from '../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET } from '../theme';
import { DESTINATIONS, isAt } from './destinations';
import { useAccountDestinations } from './useAccountDestinations';

function RailItem({ destination }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = isAt(destination, usePathname());
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      onPress={() => router.navigate(destination.href)}
      style={[styles.item, active && styles.active]}
    >
      <Icon name={active ? destination.activeIcon : destination.icon} tone={active ? 'primary' : 'muted'} />
      <Text tone={active ? 'primary' : 'text'} bold={active} numberOfLines={1}>
        {t(`nav.${destination.key}`)}
      </Text>
    </Touchable>
  );
}

export function SideRail() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const itemsOf = (destinations) =>
    destinations.map((destination) => <RailItem key={destination.key} destination={destination} />);
  return (
    <View
      role="navigation"
      aria-label={t('nav.sections')}
      style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Inline wrap={false} gap={space.gap} style={styles.brand}>
        <Logo size={32} />
        <Text variant="section" numberOfLines={2} style={styles.fill}>
          {useWorkspace().name}
        </Text>
      </Inline>
      <ScrollView role="tablist" aria-orientation="vertical" contentContainerStyle={styles.items}>
        {itemsOf(DESTINATIONS)}
        <View style={styles.fill} />
        {itemsOf(useAccountDestinations())}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  rail: { width: 216, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
  brand: { minHeight: 56, paddingHorizontal: space.lg },
  fill: { flex: 1 },
  items: { flexGrow: 1, gap: 2, padding: space.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  active: { backgroundColor: tint('primary') },
}));
