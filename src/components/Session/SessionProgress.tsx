import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useStageProgress } from '../../hooks/useLive';
import { completionSec, limitSec } from '../../rules/session/plans';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Ring } from '../Graphics/Ring';
import { RunningStrip } from './BlockStrip';
import { stageColor, type StatusProps } from './status';

const BAR_HEIGHT = 12;
const MARK = 20;

type BarProps = StatusProps & { width: number };

/** Where the session starts to count as completed. */
const useBonusMark = (): number =>
  useAppState(({ data: { timer } }) =>
    timer.open ? completionSec(timer.open) / limitSec(timer.open) : 0,
  );

export function SessionRing({
  status,
  diameter,
}: StatusProps & { diameter: number }): ReactElement {
  return (
    <Ring
      diameter={diameter}
      thickness={14}
      fraction={useStageProgress(Math.PI * diameter)}
      mark={useBonusMark()}
      color={status.state === 'paused' ? 'faint' : stageColor(status)}
    />
  );
}

function SingleBar({ status, width }: BarProps): ReactElement {
  const colors = useColors();
  const dot = { backgroundColor: colors.gold, borderColor: colors.background };
  return (
    <View style={styles.bar}>
      <ProgressBar
        fraction={useStageProgress(width)}
        height={BAR_HEIGHT}
        tone={status.state === 'paused' ? 'muted' : stageColor(status)}
      />
      <View style={[styles.mark, dot, { left: `${useBonusMark() * 100}%` }]} />
    </View>
  );
}

/** Under a large clock: the block's strip, or a single session's bar. */
export function SessionBar(props: BarProps): ReactElement {
  if (props.status.rounds === 1) return <SingleBar {...props} />;
  return <RunningStrip {...props} height={BAR_HEIGHT} />;
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch' },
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
