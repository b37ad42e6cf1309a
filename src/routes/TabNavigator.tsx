import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { createLazyScreens, renderScreenBoundary } from './lazyScreens';
import { TAB_SCREENS, type TabParams } from './routeTable';
import { TabBar } from './TabBar';
import { useIncomingApkNavigation } from './useIncomingApkNavigation';

const Tabs = createBottomTabNavigator<TabParams>();
const LAZY_TABS = createLazyScreens(TAB_SCREENS);

export function TabNavigator(): ReactElement {
  useIncomingApkNavigation();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false }}
    >
      {LAZY_TABS.map(screen => (
        <Tabs.Screen key={screen.name} {...screen} />
      ))}
    </Tabs.Navigator>
  );
}
