import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, type CSSAnimationProperties, cubicBezier } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import { useStillMotion } from '../../hooks/useStillMotion';
import { layout } from '../Layout/layout';

const SPARKS = 21;
const TINTS = ['button', 'goldFill', 'flameBase'] as const;
/** The confetti's width, in heights of the picture. */
const SPREAD = 2.2;

/** One path for each tint, in a box from -50 to 50. */
const CONFETTI = TINTS.map((tint, first) => {
  const strokes = range(first, SPARKS, TINTS.length).map(index => {
    const [angle, reach] = [(2 * Math.PI * index) / SPARKS, 31 + 4 * (index % 4)];
    const start = `${reach * Math.cos(angle)} ${0.75 * reach * Math.sin(angle)}`;
    return `M${start}l${3 * Math.cos(index)} ${3 * Math.sin(index)}`;
  });
  return { tint, path: strokes.join('') };
});

// CSS animations of opacity and transform alone, which run without the JavaScript thread.
const SPRING: CSSAnimationProperties = {
  animationName: css.keyframes({
    '0%': { opacity: 0, transform: [{ scale: 0.3 }, { rotate: '-14deg' }] },
    '45%': { opacity: 1, transform: [{ scale: 1.25 }, { rotate: '5deg' }] },
    '72%': { opacity: 1, transform: [{ scale: 0.94 }, { rotate: '-2deg' }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  animationDuration: 700,
  animationFillMode: 'backwards',
};
const SCATTER: CSSAnimationProperties = {
  animationName: css.keyframes({
    '0%': { opacity: 0, transform: [{ scale: 0.3 }] },
    '65%': { opacity: 1, transform: [{ scale: 0.96 }] },
    '100%': { opacity: 0, transform: [{ scale: 1 }] },
  }),
  animationDuration: 1700,
  animationTimingFunction: cubicBezier(0.2, 0.7, 0.4, 1),
};

/** A new reward is "awaited" until it can be seen, and is "playing" from then on. */
export type Entrance = 'none' | 'awaited' | 'playing';

interface Props {
  entrance: Entrance;
  /** The picture's height. */
  size: number;
  delayMs?: number;
  children: ReactNode;
}

/** A reward's picture springs in, and confetti flies out from behind it. */
export function Burst({ entrance, size, delayMs = 0, children }: Props): ReactElement {
  const colors = useColors();
  const shown = useStillMotion() ? 'none' : entrance;
  const wait = { animationDelay: delayMs };
  return (
    <View aria-hidden style={layout.centre}>
      {shown === 'playing' && (
        <Animated.View testID="reward-burst" style={[styles.confetti, SCATTER, wait]}>
          <Svg width={SPREAD * size} height={SPREAD * size} viewBox="-50 -50 100 100">
            {CONFETTI.map(({ tint, path }) => (
              <Path
                key={tint}
                d={path}
                stroke={colors[tint]}
                strokeWidth={2.4}
                strokeLinecap="round"
              />
            ))}
          </Svg>
        </Animated.View>
      )}
      <Animated.View
        testID="celebration-art"
        style={[shown === 'awaited' && styles.unseen, shown === 'playing' && [SPRING, wait]]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  unseen: { opacity: 0 },
});
