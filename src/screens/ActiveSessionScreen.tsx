import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glow } from '../components/Graphics/Glow';
import { layout } from '../components/Layout/layout';
import { ScreenFrame } from '../components/Layout/Screen';
import { Scroller } from '../components/Layout/Scroller';
import { StillWhileCovered } from '../components/Navigation/StillWhileCovered';
import { BreakLayout } from '../components/Session/BreakLayout';
import { fitsOneRow, PadCaptions, PadLayout } from '../components/Session/PadLayout';
import { RingLayout } from '../components/Session/RingLayout';
import { SessionTitle } from '../components/Session/SessionCaptions';
import { SessionControls } from '../components/Session/SessionControls';
import { SessionExtras } from '../components/Session/SessionExtras';
import { SessionHeader } from '../components/Session/SessionHeader';
import { isBetweenRounds } from '../components/Session/status';
import { useRoom } from '../components/Session/useRoom';
import { TextScaleContext } from '../contexts/TextScaleContext';
import { useTimerStatus } from '../hooks/useLive';
import { useSetting } from '../hooks/useRecords';
import { space } from '../theme';

function PresentStage(): ReactElement | null {
  const status = useTimerStatus();
  const isPadMode = useSetting('walkingPadMode');
  const room = useRoom(isPadMode);
  if (!status) return null;

  const SessionLayout = isPadMode ? PadLayout : RingLayout;
  const Layout = isBetweenRounds(status) ? BreakLayout : SessionLayout;
  return (
    <TextScaleContext value={room.textScale}>
      <View style={styles.stage}>
        {status.stage.kind !== 'round' && (
          <View style={[styles.glow, room.isWide && styles.wideGlow]}>
            <Glow color="breakGlow" />
          </View>
        )}
        <View style={[styles.frame, { maxWidth: room.frameWidth }, room.isWide && styles.beside]}>
          <View style={layout.fill}>
            <SessionHeader>
              <SessionTitle status={status} />
              {Layout === PadLayout && fitsOneRow(room) && <PadCaptions status={status} />}
            </SessionHeader>
            <Scroller
              style={layout.fill}
              contentContainerStyle={[styles.body, room.isShort && styles.packed]}
            >
              <Layout status={status} room={room} />
              <SessionExtras status={status} room={room} />
            </Scroller>
          </View>
          <SessionControls status={status} room={room} />
        </View>
      </View>
    </TextScaleContext>
  );
}

export function ActiveSessionScreen(): ReactElement {
  return (
    <StillWhileCovered>
      <ScreenFrame>
        <PresentStage />
      </ScreenFrame>
    </StillWhileCovered>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1, width: '100%', alignSelf: 'center' },
  glow: { position: 'absolute', top: '-12%', bottom: '30%', left: '-35%', right: '-35%' },
  wideGlow: { top: '-30%', bottom: '-10%', left: '-10%', right: '10%' },
  beside: { flexDirection: 'row' },
  body: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: space.tight,
    paddingHorizontal: space.gutter,
  },
  packed: { gap: 2 },
});
