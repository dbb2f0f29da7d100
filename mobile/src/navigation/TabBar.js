import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/ui';
import { makeStyles, radius, TAB_BAR_HEIGHT } from '../theme';
import { DESTINATIONS } from './destinations';

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const current = state.routes[state.index].name;

  // The event lets a tab that is already open return to its top.
  function open(name) {
    const target = state.routes.find((route) => route.name === name).key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current) navigation.navigate(name);
  }

  return (
    <View role="navigation" aria-label={t('nav.sections')} style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {DESTINATIONS.map(({ key, route, icon, activeIcon }) => {
          const active = route === current;
          const tone = active ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={t(`nav.${key}`)}
              aria-selected={active}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={active ? activeIcon : icon} tone={tone} />
              </View>
              <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`nav.${key}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, tint }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT },
  // Each tab is as wide as its label needs, so that the longest of six fits a small phone.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 42,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  activePill: { backgroundColor: tint('primary', dark ? 0.24 : 0.13) },
}));
