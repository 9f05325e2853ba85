import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../theme';

/** Centres a list's column with padding, so that its margins scroll it too. */
export function useListPadding(padding: number): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const spare = Math.max(0, useWindowDimensions().width - left - right - size.column);
  return { paddingVertical: padding, paddingHorizontal: padding + spare / 2 };
}
