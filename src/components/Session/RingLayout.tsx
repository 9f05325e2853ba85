import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import { FigureTile } from '../Text/Figures';
import { layout } from '../Layout/layout';
import { Screen } from '../Layout/Screen';
import { LiveFigure } from './LiveFigure';
import { EndTime } from './SessionCaptions';
import { SessionClock } from './SessionClock';
import { SessionControls } from './SessionControls';
import { SessionHeader } from './SessionHeader';
import { SessionHints } from './SessionHints';
import { SessionRing } from './SessionProgress';
import { XpSoFar } from './XpSoFar';

/** The height of everything but the ring. */
const SURROUNDINGS = 400;

export function RingLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const diameter = clamp(Math.min(width - 64, height - SURROUNDINGS), 180, 314);
  return (
    <Screen header={<SessionHeader />} footer={<SessionControls />}>
      <View style={styles.hero}>
        <View style={[layout.centre, styles.ring, { width: diameter, height: diameter }]}>
          <SessionRing diameter={diameter} />
          <SessionClock width={diameter * 0.7} />
          <EndTime size={Math.max(13, diameter * 0.05)} />
        </View>
        <XpSoFar />
      </View>
      <View style={layout.tiles}>
        {(['steps', 'distance', 'pace'] as const).map(kind => (
          <LiveFigure key={kind} kind={kind} as={FigureTile} extra={{}} />
        ))}
      </View>
      <SessionHints />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.gap, marginTop: -space.gutter },
  ring: { alignSelf: 'center', gap: 6 },
});
