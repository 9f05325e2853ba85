import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export interface GradientProps {
  /** From left to right, unless it runs `downwards`. */
  colors: string[];
  downwards?: boolean;
  style: ViewStyle;
}

export function Gradient({ downwards, ...rest }: GradientProps): ReactElement {
  const end = downwards ? { x: 0, y: 1 } : { x: 1, y: 0 };
  return <LinearGradient start={{ x: 0, y: 0 }} end={end} {...rest} />;
}
