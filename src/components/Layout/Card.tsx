import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { radius, space } from '../../theme';

export function useCardStyle(selected = false): StyleProp<ViewStyle> {
  const { track, accent, card, border } = useColors();
  const [backgroundColor, borderColor] = selected ? [track, accent] : [card, border];
  return [styles.card, { backgroundColor, borderColor }];
}

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useCardStyle(), style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.inset, gap: space.gap },
});
