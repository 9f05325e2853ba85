import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { useColors } from '../../contexts/ThemeContext';
import { useIsScrolledTo } from '../../hooks/useIsScrolledTo';
import { useStillMotion } from '../../hooks/useStillMotion';
import { pageMarks } from '../Layout/pageMarks';

const HALO = 4;

// CSS animations of opacity and transform alone, which run without the JavaScript thread.
const BEAT: CSSAnimationProperties = {
  animationName: css.keyframes({ to: { opacity: 0.75 } }),
  animationDuration: 750,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};
const SWELL: CSSAnimationProperties = {
  ...BEAT,
  animationName: css.keyframes({ to: { opacity: 0.2, transform: [{ scale: 1.04 }] } }),
};

interface Props {
  active: boolean;
  cornerRadius: number;
  testID: string;
  children: ReactNode;
}

/**
 * Asks for attention with a beating halo, or a still one under reduced motion. The target itself
 * holds its size, so that it is as easy to hit.
 */
export function Pulse({ active, cornerRadius, testID, children }: Props): ReactElement {
  const halo = { borderRadius: cornerRadius + HALO, borderColor: useColors().accent };
  const isFocused = useIsFocused();
  const { ref, isScrolledTo } = useIsScrolledTo();
  const isBeating = !useStillMotion() && active && isFocused && isScrolledTo;
  return (
    <View ref={ref} {...pageMarks.pulse}>
      {active && <Animated.View testID={testID} style={[styles.halo, halo, isBeating && SWELL]} />}
      <Animated.View style={isBeating && BEAT}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: -HALO, borderWidth: 2, pointerEvents: 'none' },
});
