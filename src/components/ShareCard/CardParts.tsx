import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Type, type TypeProps } from '../Text/Type';
import { useCardUnit } from './cardGrid';

/** Text whose size is in units. It is white, the one colour that every backdrop is dark enough for. */
export function CardText({ size, ...rest }: TypeProps & { size: number }): ReactElement {
  return <Type size={size * useCardUnit()} {...rest} />;
}

interface RowProps {
  gap: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CardRow({ gap, style, children }: RowProps): ReactElement {
  const row: ViewStyle = { flexDirection: 'row', alignItems: 'center', gap: gap * useCardUnit() };
  return <View style={[row, style]}>{children}</View>;
}
