import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientProps } from './Gradient';

export function Gradient({ colors, style }: GradientProps): ReactElement {
  const filled = { ...style, backgroundImage: `linear-gradient(90deg, ${colors.join()})` };
  return <View style={filled} />;
}
