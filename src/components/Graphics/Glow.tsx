import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { layout } from '../Layout/layout';
import { Defs, RadialGradient, Rect, Stop, Svg } from './svg';

interface Props {
  color: ThemeColor;
  /** The centre and the reach, in hundredths of the parent's width and height. */
  x?: number;
  y?: number;
  reach?: number;
}

/** A soft pool of light that fills its parent. */
export function Glow({ color, x = 50, y = 50, reach = 50 }: Props): ReactElement {
  const id = useId();
  const tint = useColors()[color];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, layout.untouchable]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx={x} cy={y} r={reach} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={tint} stopOpacity={1} />
            <Stop offset={0.55} stopColor={tint} stopOpacity={0.4} />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
