import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export interface GradientProps {
  /** From left to right. */
  colors: string[];
  style: ViewStyle;
}

export function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} {...props} />;
}
