import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Controls/Button';
import { layout } from '../components/Layout/layout';
import { Screen } from '../components/Layout/Screen';
import { PadChip } from '../components/Pad/PadChip';
import { mainControl, startControl } from '../components/Session/timerControls';
import { FloatButton } from '../components/Timer/FloatButton';
import { JourneyPicture } from '../components/Timer/JourneyPicture';
import { LabelChip } from '../components/Timer/LabelChip';
import { PlanCard } from '../components/Timer/PlanCard';
import { ReturnButton, SessionInProgress } from '../components/Timer/SessionInProgress';
import { SpaceKey } from '../components/Timer/SpaceKey';
import { TimerHeader } from '../components/Timer/TimerHeader';
import { TodaySessions } from '../components/Timer/TodaySessions';
import { TypeTiles } from '../components/Timer/TypeTiles';
import { useTimerFit } from '../components/Timer/useTimerFit';
import { useActions } from '../contexts/StoreContext';
import { useLargeText } from '../contexts/TextScaleContext';
import { useTimerStatus } from '../hooks/useLive';
import { usePlanChoice } from '../hooks/usePlanChoice';
import { space } from '../theme';

export function TimerScreen(): ReactElement {
  const [actions, status, choice] = [useActions(), useTimerStatus(), usePlanChoice()];
  const { isSideways, compact, width, pictureHeight } = useTimerFit(status === null);
  const main = status ? mainControl(status, actions) : startControl(choice.plan, actions);

  const group = compact ? styles.packedGroup : styles.group;
  const chips = (
    <View style={[layout.tiles, !useLargeText() && styles.chips]}>
      <LabelChip testID="label-open" />
      <PadChip />
      {status && <FloatButton testID="timer-float" />}
    </View>
  );
  return (
    <Screen
      inTabs
      lead={
        <View style={group}>
          <TimerHeader />
          <JourneyPicture width={width} height={pictureHeight} />
          {isSideways && chips}
        </View>
      }
      footer={status ? <ReturnButton testID="return-to-session" /> : <Button {...main} />}
    >
      <View style={group}>
        {status ? (
          <SessionInProgress status={status} width={width} />
        ) : (
          <>
            <TypeTiles {...choice} compact={compact} />
            <PlanCard {...choice} compact={compact} />
          </>
        )}
        {!isSideways && chips}
      </View>
      <TodaySessions isRunning={status !== null} />
      <SpaceKey onPress={main.onPress} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.tight },
  packedGroup: { gap: 7, marginTop: -5 },
  // A chip's target is taller than its pill, and may lie in the gap around the row.
  chips: { columnGap: 8, rowGap: 0, marginVertical: -5 },
});
