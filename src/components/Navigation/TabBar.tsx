import type { NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable } from '../Controls/Tappable';
import { Type, useFontSize } from '../Text/Type';

const TABS = [
  { name: 'timer', icon: 'timer-outline' },
  { name: 'stats', icon: 'chart-bar' },
  { name: 'badges', icon: 'medal-outline' },
  { name: 'profile', icon: 'account-outline' },
] as const;

/** Four labels of this size still fit side by side at 320 points. */
const LARGEST_LABEL = 18;

export interface TabBarProps {
  state: NavigationState;
  navigation: { navigate(tab: string): void };
}

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const labelSize = Math.min(useFontSize('label'), LARGEST_LABEL);
  const bar = { borderTopWidth: 1, borderColor: colors.border, paddingBottom: insets.bottom };
  return (
    <View style={bar}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? 'accent' : 'secondary';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              testID={`tab-${name}`}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={26} color={color} />
              <Type variant="strong" size={labelSize} color={color}>
                {t(`common.tabs.${name}`)}
              </Type>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
});
