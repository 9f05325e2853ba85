import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../contexts/ThemeContext';
import { useStillMotion } from '../../hooks/useStillMotion';

const HALO = 4;
const BEAT = { duration: 750, easing: Easing.inOut(Easing.quad) };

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
  const isBeating = !useStillMotion() && active && isFocused;
  const beat = useSharedValue(0);
  useEffect(() => {
    beat.set(isBeating ? withRepeat(withTiming(1, BEAT), -1, true) : 0);
  }, [beat, isBeating]);
  const body = useAnimatedStyle(() => ({ opacity: 1 - 0.25 * beat.get() }));
  const swell = useAnimatedStyle(() => ({
    opacity: 1 - 0.8 * beat.get(),
    transform: [{ scale: 1 + 0.04 * beat.get() }],
  }));
  return (
    <View>
      {active && <Animated.View testID={testID} style={[styles.halo, halo, swell]} />}
      <Animated.View style={body}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: -HALO, borderWidth: 2, pointerEvents: 'none' },
});
