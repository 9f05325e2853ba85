import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { layout } from '../Layout/layout';
import { ScreenFrame } from '../Layout/Screen';
import { DeskPanel } from './DeskPanel';
import { LargeFigures } from './LargeFigures';
import { EndTime } from './SessionCaptions';
import { SessionClock } from './SessionClock';
import { SessionControls } from './SessionControls';
import { SessionHeader } from './SessionHeader';
import { SessionHints } from './SessionHints';
import { SessionBar } from './SessionProgress';
import { BonusCountdown } from './XpSoFar';

const CONTROLS_WIDTH = 104;
/** The clock's least share of the screen's width, with a margin over the promised 60%. */
const CLOCK_SHARE = 0.64;
/** A phone on its side is shorter than this, and has no height to spare. */
const ROOMY_HEIGHT = 440;

/** Large print, to be read from a metre away. It fills the window, upright or on its side. */
export function PadLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = width > height;
  const isShort = height < ROOMY_HEIGHT;
  const room =
    width - insets.left - insets.right - 2 * space.gutter - (isWide ? CONTROLS_WIDTH : 0);
  const clockWidth = Math.min(room, Math.max(width * CLOCK_SHARE, height * 1.3));
  const status = (
    <>
      <EndTime />
      <BonusCountdown />
    </>
  );
  return (
    <ScreenFrame>
      <View style={[layout.fill, isWide && styles.beside]}>
        <View style={layout.fill}>
          <SessionHeader>{isWide && status}</SessionHeader>
          <ScrollView contentContainerStyle={[styles.body, isShort && styles.packed]}>
            <View style={isShort ? styles.packed : layout.stack}>
              <SessionClock width={clockWidth} />
              <SessionBar />
              {!isWide && <View style={layout.spread}>{status}</View>}
            </View>
            <LargeFigures
              width={room}
              columns={isWide ? 4 : 2}
              largest={isWide ? Math.min(room / 14, height / 10) : Math.min(room / 7, height / 17)}
            />
            <View style={styles.aside}>
              <DeskPanel compact={isShort} />
              <SessionHints />
            </View>
          </ScrollView>
        </View>
        <View style={isWide ? styles.controlsBeside : [layout.column, styles.controlsBelow]}>
          <SessionControls vertical={isWide} />
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  body: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingBottom: space.tight,
  },
  packed: { gap: 4, paddingBottom: 2 },
  aside: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: space.tight },
  controlsBeside: { width: CONTROLS_WIDTH, justifyContent: 'center', paddingRight: space.gutter },
  controlsBelow: { paddingTop: space.tight, paddingBottom: space.inset },
});
