import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientProps } from './Gradient';

export function Gradient({ colors, downwards, style }: GradientProps): ReactElement {
  const backgroundImage = `linear-gradient(${downwards ? 180 : 90}deg, ${colors.join()})`;
  const filled = { ...style, backgroundImage };
  return <View style={filled} />;
}
