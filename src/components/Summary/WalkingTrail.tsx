import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import type { Stage } from '../../art/landscape/stage';
import { pointAt, trail, walker } from '../../art/landscape/trail';
import type { Stretch } from '../../rules/summary/stretches';
import { Layers } from '../Journey/Landscape';

/** Lets the screen arrive first. */
const WAIT_MS = 350;
const WALK_MS = 1800;
const PACES = 6;
const KEYFRAMES = 10;

export const ARRIVES_AFTER_MS = WAIT_MS + WALK_MS;

interface Props extends Pick<Stretch, 'from' | 'to'> {
  stage: Stage;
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
export function WalkingTrail({ stage, from, to, level }: Props): ReactElement {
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

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  window: { overflow: 'hidden' },
});
