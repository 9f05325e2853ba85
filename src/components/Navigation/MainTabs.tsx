import type { ReactElement } from 'react';
import { TimerScreen } from '../../screens/TimerScreen';
import { deferred } from './deferred';
import { createBottomTabNavigator } from './navigators';
import type { TabRoutes } from './routes';
import { StillWhileCovered } from './StillWhileCovered';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const StatsScreen = deferred(async () => (await import('../../screens/StatsScreen')).StatsScreen);
const BadgesScreen = deferred(
  async () => (await import('../../screens/BadgesScreen')).BadgesScreen,
);
const ProfileScreen = deferred(
  async () => (await import('../../screens/ProfileScreen')).ProfileScreen,
);

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenLayout={screen => <StillWhileCovered>{screen.children}</StillWhileCovered>}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="timer" component={TimerScreen} />
      <Tabs.Screen name="stats" component={StatsScreen} />
      <Tabs.Screen name="badges" component={BadgesScreen} />
      <Tabs.Screen name="profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
