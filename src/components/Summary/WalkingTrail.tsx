import { range } from 'es-toolkit';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { type Stage, stageOf } from '../../art/landscape/stage';
import { pointAt, trail, walker } from '../../art/landscape/trail';
import { useStillMotion } from '../../hooks/useStillMotion';
import { useIsScreenWatched } from '../Celebration/useIsWatched';
import { Layers } from '../Journey/Landscape';
import { layout } from '../Layout/layout';

/** Lets the screen arrive first. */
const WAIT_MS = 350;
const WALK_MS = 1800;
const PACES = 6;
const KEYFRAMES = 10;

interface Stretch {
  /** Fractions of the trail. */
  from: number;
  to: number;
  level: number;
}

const ONCE = { animationDelay: WAIT_MS, animationFillMode: 'both' } as const;

/** Swaps between two opacities at each half pace, and starts and ends on the first. */
const pacing = (rest: number): CSSAnimationProperties => ({
  ...ONCE,
  animationName: { from: { opacity: rest }, '50%': { opacity: 1 - rest }, to: { opacity: rest } },
  animationDuration: WALK_MS / PACES,
  animationIterationCount: PACES,
  animationTimingFunction: 'step-end',
});

/** Still pictures, moved by CSS animations, so that no frame of the walk needs JavaScript. */
function Walk({ stage, from, to, level }: Stretch & { stage: Stage }): ReactElement {
  const [endX, endY] = pointAt(stage, to);

  function following(shift: (x: number, y: number) => number[]): CSSAnimationProperties {
    const frames = range(KEYFRAMES + 1).map(frame => {
      const eased = (1 - Math.cos((frame / KEYFRAMES) * Math.PI)) / 2;
      const [translateX = 0, translateY = 0] = shift(...pointAt(stage, from + (to - from) * eased));
      return [
        `${(100 * frame) / KEYFRAMES}%`,
        { transform: [{ translateX }, { translateY }] },
      ] as const;
    });
    return {
      ...ONCE,
      animationName: Object.fromEntries(frames),
      animationDuration: WALK_MS,
      animationTimingFunction: 'linear',
    };
  }

  return (
    <>
      <Layers stage={stage} layers={trail(stage, from)} />
      {/* A window that ends at the tomato slides over the walked trail, which slides back as much. */}
      <Animated.View style={[styles.layer, styles.window, following(x => [x - stage.width])]}>
        <Animated.View style={[styles.layer, following(x => [stage.width - x])]}>
          <Layers stage={stage} layers={trail(stage, to)} />
        </Animated.View>
      </Animated.View>
      <Animated.View
        testID="tomato-walking"
        style={[styles.layer, following((x, y) => [x - endX, y - endY])]}
      >
        <Animated.View style={[styles.layer, pacing(1)]}>
          <Layers stage={stage} layers={walker(stage, to, level, 0)} />
        </Animated.View>
        <Animated.View style={[styles.layer, pacing(0)]}>
          <Layers stage={stage} layers={walker(stage, to, level, 0.5)} />
        </Animated.View>
      </Animated.View>
    </>
  );
}

type Props = Stretch & Pick<Stage, 'width' | 'height' | 'textDepth'>;

/** Lies over a landscape of the same frame. The tomato walks the stretch once, when it is watched. */
export const WalkingTrail = memo(function WalkingTrail(props: Props): ReactElement {
  const { width, height, textDepth, ...stretch } = props;
  const stage = stageOf(width, height, textDepth);
  const [hasWalked, setWalked] = useState(stretch.from === stretch.to);
  const isThere = useStillMotion() || hasWalked;
  const isWalking = useIsScreenWatched() && !isThere;

  useEffect(() => {
    if (!isWalking) return;
    const timer = setTimeout(() => setWalked(true), WAIT_MS + WALK_MS);
    return () => clearTimeout(timer);
  }, [isWalking]);

  const place = isThere ? stretch.to : stretch.from;
  return (
    <View aria-hidden style={[styles.layer, layout.untouchable]}>
      {isWalking ? (
        <Walk stage={stage} {...stretch} />
      ) : (
        <Layers
          stage={stage}
          layers={[...trail(stage, place), ...walker(stage, place, stretch.level, 0)]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  window: { overflow: 'hidden' },
});
