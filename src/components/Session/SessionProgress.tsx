import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useIsPaused, useStageClock } from '../../hooks/useLive';
import { completionSec, limitSec } from '../../rules/session/plans';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Ring } from '../Graphics/Ring';

const BAR_HEIGHT = 12;
const MARK = 20;

/** Where the session starts to count as completed. */
const useBonusMark = (): number =>
  useAppState(({ data: { timer } }) =>
    timer.open ? completionSec(timer.open) / limitSec(timer.open) : 0,
  );

const useFraction = (): number => useStageClock(clock => clock.fraction) ?? 0;

export function SessionRing({ diameter }: { diameter: number }): ReactElement {
  const color = useIsPaused() ? 'faint' : 'accent';
  return (
    <Ring
      diameter={diameter}
      thickness={14}
      fraction={useFraction()}
      mark={useBonusMark()}
      color={color}
    />
  );
}

export function SessionBar(): ReactElement {
  const colors = useColors();
  const dot = { backgroundColor: colors.gold, borderColor: colors.background };
  return (
    <View>
      <ProgressBar
        fraction={useFraction()}
        height={BAR_HEIGHT}
        tone={useIsPaused() ? 'muted' : 'accent'}
      />
      <View style={[styles.mark, dot, { left: `${useBonusMark() * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARK) / 2,
    marginLeft: -MARK / 2,
    width: MARK,
    height: MARK,
    borderRadius: MARK / 2,
    borderWidth: 3,
  },
});
