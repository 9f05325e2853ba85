import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { cardPoints, useCard } from './cardGrid';

const DISCS = 64;
const REACH = 290;

export interface CardGlowProps {
  color: ThemeColor;
  /** The centre, in design units. */
  x: number;
  y: number;
}

/** Flat discs, since a true gradient is dithered, and its noise takes the PNG past 1 MB. */
export function CardGlow({ color, x, y }: CardGlowProps): ReactElement {
  const colors = useColors();
  const card = useCard();
  const shade = (depth: number): string =>
    interpolateColor(depth ** 1.4, [0, 1], [colors.background, colors[color]], 'RGB', { gamma: 1 });
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...cardPoints(card)}>
        {range(DISCS).map(disc => (
          <Circle
            key={disc}
            cx={x * card.unit}
            cy={y * card.unit}
            r={REACH * card.unit * (1 - disc / DISCS)}
            fill={shade(disc / DISCS)}
          />
        ))}
      </Svg>
    </View>
  );
}
