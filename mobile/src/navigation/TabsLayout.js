import { Tabs } from 'expo-router/js-tabs';
import { AboveTabBar } from '../components/ui/screen/screenLayout';
import { useIsWide } from '../theme';
import { DESTINATIONS } from './destinations';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <AboveTabBar value={!isWide}>
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (isWide ? null : <TabBar {...props} />)}
      >
        {DESTINATIONS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
