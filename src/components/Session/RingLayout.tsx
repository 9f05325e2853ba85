import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { layout } from '../Layout/layout';
import { FigureTile } from '../Text/Figures';
import { RunningStrip } from './BlockStrip';
import { LiveFigure } from './LiveFigure';
import { ComingUp } from './SessionCaptions';
import { SessionClock } from './SessionClock';
import { SessionRing } from './SessionProgress';
import type { LayoutProps, Room } from './useRoom';
import { XpSoFar } from './XpSoFar';

/** The height of everything but the ring. */
const SURROUNDINGS = { usual: 450, short: 400, wide: 124 };
/** The least in which the three figures share a row. */
const FIGURES_WIDTH = 274;

function ringDiameter({ width, height, isWide, isShort }: Room): number {
  const upright = isShort ? 'short' : 'usual';
  const widest = width - (isWide ? FIGURES_WIDTH + space.gutter : 28);
  return clamp(Math.min(widest, height - SURROUNDINGS[isWide ? 'wide' : upright]), 136, 314);
}

export function RingLayout({ status, room }: LayoutProps): ReactElement {
  const diameter = ringDiameter(room);
  return (
    <View style={room.isWide ? styles.beside : [layout.column, styles.stacked]}>
      <View style={[layout.centre, styles.ring, { width: diameter, height: diameter }]}>
        <SessionRing status={status} diameter={diameter} />
        <SessionClock status={status} width={diameter * 0.7} />
        <ComingUp status={status} size={Math.max(13, diameter * 0.05)} />
      </View>
      <View style={[layout.stack, room.isWide && styles.side]}>
        {status.rounds > 1 && <RunningStrip status={status} width={room.width} />}
        <XpSoFar />
        <View style={layout.tiles}>
          {(['steps', 'distance', 'pace'] as const).map(kind => (
            <LiveFigure key={kind} kind={kind} as={FigureTile} extra={{}} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flexGrow: 1, justifyContent: 'space-around', gap: space.tight },
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gutter,
  },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: FIGURES_WIDTH, maxWidth: size.column },
  ring: { alignSelf: 'center', gap: 6 },
});
