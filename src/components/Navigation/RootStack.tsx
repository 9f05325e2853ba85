import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useStillMotion } from '../../hooks/useStillMotion';
import { ActiveSessionScreen } from '../../screens/ActiveSessionScreen';
import { SummaryScreen } from '../../screens/SummaryScreen';
import type { AppState } from '../../store/state';
import { BrowserBack } from './BrowserBack';
import { deferred } from './deferred';
import { layout } from '../Layout/layout';
import { OverlayHost } from '../Overlays/Overlay';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

const ShareScreen = deferred(async () => (await import('../../screens/ShareScreen')).ShareScreen);
const SessionDetailScreen = deferred(
  async () => (await import('../../screens/SessionDetailScreen')).SessionDetailScreen,
);
const SettingsScreen = deferred(
  async () => (await import('../../screens/SettingsScreen')).SettingsScreen,
);

/** These two screens follow the timer, since a session can end with no tap, or across a restart. */
function sessionRoute({ data: { timer } }: AppState): 'ActiveSession' | 'Summary' | null {
  if (timer.open) return 'ActiveSession';
  return timer.summary ? 'Summary' : null;
}

export function RootStack(): ReactElement {
  const colors = useColors();
  const still = useStillMotion();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const route = useAppState(sessionRoute);
  const stack = useMemo(
    () => ({ routes: [{ name: 'Tabs', key: 'tabs' }, ...(route ? [{ name: route }] : [])] }),
    [route],
  );
  const shown = useRef(stack);

  useEffect(() => {
    if (shown.current !== stack) navigation.resetRoot(stack);
    shown.current = stack;
  }, [navigation, stack]);

  const theme = useMemo(() => {
    const { isDark, accent, background, text, border } = colors;
    const own = { primary: accent, background, card: background, text, border };
    return { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...own } };
  }, [colors]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={stack}
      // The browser tab's title shows the countdown.
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator
          screenLayout={screen => (
            <>
              {screen.route.name !== 'Tabs' && <BrowserBack onBack={screen.navigation.goBack} />}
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
      </OverlayHost>
    </NavigationContainer>
  );
}
