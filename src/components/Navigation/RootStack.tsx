import { DefaultTheme, useNavigationContainerRef } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useAppStore } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useStillMotion } from '../../hooks/useStillMotion';
import { RewardBanner } from '../Celebration/RewardBanner';
import { BrowserBack } from './BrowserBack';
import { deferred } from './deferred';
import { layout } from '../Layout/layout';
import { OverlayHost } from '../Overlays/OverlayHost';
import { TimerOverlays } from '../Timer/TimerOverlays';
import { FocusReturn } from './FocusReturn';
import { FollowTimer, timerRoute } from './FollowTimer';
import { MainTabs } from './MainTabs';
import { createStackNavigator, NavigationContainer } from './navigators';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

/** The others come and go with the timer. */
const OPENED_BY_USER: (keyof StackRoutes)[] = ['SessionDetail', 'Share', 'Settings'];

const ActiveSessionScreen = deferred(
  async () => (await import('../../screens/ActiveSessionScreen')).ActiveSessionScreen,
);
const SummaryScreen = deferred(
  async () => (await import('../../screens/SummaryScreen')).SummaryScreen,
);
const ShareScreen = deferred(async () => (await import('../../screens/ShareScreen')).ShareScreen);
const SessionDetailScreen = deferred(
  async () => (await import('../../screens/SessionDetailScreen')).SessionDetailScreen,
);
const SettingsScreen = deferred(
  async () => (await import('../../screens/SettingsScreen')).SettingsScreen,
);

export function RootStack(): ReactElement {
  const colors = useColors();
  const still = useStillMotion();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const { state } = useAppStore();
  const [initialState] = useState(() => ({
    routes: compact(['Tabs', timerRoute(state.getState())]).map(name => ({ name })),
  }));

  const theme = useMemo(() => {
    const { isDark, accent, background, text, border } = colors;
    const own = { primary: accent, background, card: background, text, border };
    return { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...own } };
  }, [colors]);

  return (
    <NavigationContainer ref={navigation} theme={theme} initialState={initialState}>
      <FollowTimer navigation={navigation} />
      <OverlayHost>
        <Stack.Navigator
          screenLayout={screen => (
            <>
              {screen.route.name !== 'Tabs' && <BrowserBack onBack={screen.navigation.goBack} />}
              {OPENED_BY_USER.includes(screen.route.name) && <FocusReturn />}
              {screen.children}
            </>
          )}
          screenOptions={{
            headerShown: false,
            cardStyle: layout.fill,
            // A list keeps its measurements and its place while another screen covers it.
            detachPreviousScreen: false,
            ...(still && { animation: 'none' }),
          }}
        >
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} />
          <Stack.Screen
            name="Summary"
            component={SummaryScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
        <RewardBanner />
        <TimerOverlays />
      </OverlayHost>
    </NavigationContainer>
  );
}
