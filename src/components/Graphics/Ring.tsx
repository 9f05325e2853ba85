import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { deferred } from '../Navigation/deferred';
import type { ArcProps } from './GlidingArc';

const StillArc = (props: ArcProps): ReactElement => <Circle {...props} />;
const GlidingArc = deferred(async () => (await import('./GlidingArc')).GlidingArc, StillArc);

const MARK_OVERHANG = 3;

interface Props {
  diameter: number;
  thickness: number;
  fraction: number;
  color?: ThemeColor;
  /** Where to put the gold dot, as a fraction. */
  mark?: number;
  /** Moves smoothly to a new fraction. A ring that advances every second has no need to. */
  glides?: boolean;
}

/** Fills its parent, behind whatever the parent shows. */
export function Ring(props: Props): ReactElement {
  const { diameter, thickness, fraction, color = 'accent', mark, glides } = props;
  const colors = useColors();
  const centre = diameter / 2;
  const radius = centre - thickness / 2 - MARK_OVERHANG;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: thickness, fill: 'none' };
  const Arc = glides ? GlidingArc : StillArc;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.track} />
        {fraction > 0 && (
          <Arc
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${length} ${length}`}
            strokeDashoffset={length * (1 - Math.min(1, fraction))}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
        {mark !== undefined && (
          <Circle
            cx={centre + radius * Math.sin(2 * Math.PI * mark)}
            cy={centre - radius * Math.cos(2 * Math.PI * mark)}
            r={thickness / 2 + MARK_OVERHANG / 2}
            fill={colors.gold}
            stroke={colors.background}
            strokeWidth={MARK_OVERHANG}
          />
        )}
      </Svg>
    </View>
  );
}
