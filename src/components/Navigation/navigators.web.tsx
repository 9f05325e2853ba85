/**
 * The same routers as on a phone, under plain views. In a browser the libraries' own views would
 * show no transition, gesture or header, and yet be a quarter of the launch's script.
 */
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../Layout/layout';
import { pageMarks } from '../Layout/pageMarks';
import type { TabBarProps } from './TabBar';

export { BaseNavigationContainer as NavigationContainer } from '@react-navigation/native';

interface ScenesProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render(): ReactElement }>;
}

interface TabsProps {
  tabBar(props: TabBarProps): ReactElement;
  children: ReactNode;
}

/** Drawn from its first time on top. A list keeps its measurements and its place while covered. */
function Scene({ isOnTop, children }: { isOnTop: boolean; children: ReactNode }): ReactNode {
  const [isDrawn, setDrawn] = useState(isOnTop);
  if (isOnTop && !isDrawn) setDrawn(true);
  if (!isDrawn) return null;
  return (
    <View aria-hidden={!isOnTop} {...pageMarks.coverable} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function Scenes({ state, descriptors }: ScenesProps): ReactElement {
  return (
    <View style={styles.scenes}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isOnTop={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </View>
  );
}

function Stack(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes state={state} descriptors={descriptors} />);
}

function Tabs({ tabBar, ...props }: TabsProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <View style={layout.fill}>
      <Scenes state={state} descriptors={descriptors} />
      {tabBar({ state, navigation })}
    </View>,
  );
}

export const createStackNavigator = createNavigatorFactory(Stack);
export const createBottomTabNavigator = createNavigatorFactory(Tabs);

const styles = StyleSheet.create({ scenes: { flex: 1, overflow: 'hidden' } });
