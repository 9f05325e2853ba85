import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { useStageProgress } from '../../hooks/useLive';
import { type Stage, stageMs } from '../../rules/session/stages';
import type { ThemeColor } from '../../theme';
import type { StatusProps } from './status';

/** An opacity in hex. Unlike a solid track, it shows over a break's glow too. */
const UNFILLED = '38';

function Fill({ color, fraction = 1 }: { color: ThemeColor; fraction?: number }): ReactElement {
  const backgroundColor = useColors()[color];
  return <View style={[styles.fill, { backgroundColor, width: `${fraction * 100}%` }]} />;
}

function GrowingFill({ color, length }: { color: ThemeColor; length: number }): ReactElement {
  return <Fill color={color} fraction={useStageProgress(length)} />;
}

interface StripProps {
  stages: Stage[];
  height?: number;
  fillOf(color: ThemeColor, index: number): ReactElement | null;
}

/** Hidden from screen readers: the round always stands beside it as text. */
function Strip({ stages, height = 8, fillOf }: StripProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden testID="block-strip" style={[styles.strip, { height }]}>
      {stages.map((stage, index) => {
        const fill = stage.kind === 'round' ? 'accent' : 'break';
        const look = { flexGrow: stageMs(stage), backgroundColor: colors[fill] + UNFILLED };
        return (
          <View key={index} style={[styles.stage, look, { borderRadius: height / 2 }]}>
            {fillOf(fill, index)}
          </View>
        );
      })}
    </View>
  );
}

/** A block's rounds and breaks, to scale. */
export function PlannedStrip({ stages }: Pick<StripProps, 'stages'>): ReactElement {
  return <Strip stages={stages} fillOf={color => <Fill color={color} />} />;
}

/** The same, filled as far as the block has come. */
export function RunningStrip(
  props: StatusProps & { width: number; height?: number },
): ReactElement {
  const { stages, stage, index: present, state } = props.status;
  const length = (props.width * stageMs(stage)) / sumBy(stages, stageMs);
  const fillOf: StripProps['fillOf'] = (color, index) => {
    if (index !== present) return index < present ? <Fill color={color} /> : null;
    return <GrowingFill color={state === 'paused' ? 'faint' : color} length={length} />;
  };
  return <Strip stages={stages} height={props.height} fillOf={fillOf} />;
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'stretch', flexDirection: 'row', gap: 3 },
  stage: { flexBasis: 0, minWidth: 4, overflow: 'hidden' },
  fill: { height: '100%' },
});
