import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { launchIsOver } from '../../async/launchIsOver';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { deferred } from '../Navigation/deferred';
import type { ArcProps } from './GlidingArc';
import { Circle, Svg } from './svg';

const StillArc = (props: ArcProps): ReactElement => <Circle {...props} />;
const GlidingArc = deferred(async () => {
  await launchIsOver;
  return (await import('./GlidingArc')).GlidingArc;
}, StillArc);

const MARK_OVERHANG = 3;
const LAP_CASING = 4;
const BACKING_OPACITY = 0.7;

interface Props {
  diameter: number;
  thickness: number;
  /** Past 1 it goes on into a second, golden lap. */
  fraction: number;
  color?: ThemeColor;
  /** Where to put the gold dot, as a fraction. */
  mark?: number;
  /** Moves smoothly to a new fraction. A ring that advances every second has no need to. */
  glides?: boolean;
  /** Puts a disc behind it, so that it and its figures can be read over a picture. */
  backed?: boolean;
}

/** Fills its parent, behind whatever the parent shows. */
export function Ring(props: Props): ReactElement {
  const { diameter, thickness, fraction, color = 'accent', mark, glides, backed } = props;
  const colors = useColors();
  const centre = diameter / 2;
  const radius = centre - thickness / 2 - MARK_OVERHANG;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: thickness, fill: 'none' };
  const Arc = glides ? GlidingArc : StillArc;
  const lap = (part: number, stroke: ThemeColor, strokeWidth = thickness): ReactNode =>
    part > 0 && (
      <Arc
        {...circle}
        stroke={colors[stroke]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeDasharray={`${length} ${length}`}
        strokeDashoffset={length * (1 - Math.min(1, part))}
        transform={`rotate(-90 ${centre} ${centre})`}
      />
    );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={diameter} height={diameter}>
        {backed && (
          <Circle {...circle} r={centre} fill={colors.background} fillOpacity={BACKING_OPACITY} />
        )}
        <Circle {...circle} stroke={color === 'break' ? colors.breakTrack : colors.track} />
        {lap(fraction, color)}
        {/* A gap around the second lap tells it from the first by shape too. */}
        {lap(fraction - 1, 'background', thickness + LAP_CASING)}
        {lap(fraction - 1, 'goldFill')}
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
