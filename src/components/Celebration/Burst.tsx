import { range } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../contexts/ThemeContext';

const SPARKS = 22;
const FLIGHT = { duration: 2200, easing: Easing.out(Easing.cubic) };

function Spark({ index, flight }: { index: number; flight: SharedValue<number> }): ReactElement {
  const { button, flameTip, flameBase } = useColors();
  const angle = (2 * Math.PI * index) / SPARKS;
  const reach = 100 + 22 * (index % 4);
  const path = useAnimatedStyle(() => ({
    opacity: 1 - flight.get() ** 6,
    transform: [
      { translateX: Math.cos(angle) * reach * flight.get() },
      { translateY: Math.sin(angle) * reach * 0.62 * flight.get() },
      { rotate: `${index * 40 + flight.get() * 300}deg` },
    ],
  }));
  const backgroundColor = [button, flameTip, flameBase][index % 3];
  return <Animated.View style={[styles.spark, { backgroundColor }, path]} />;
}

/** A reward springs in, and confetti flies out from behind it. */
export function Burst({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(0.4);
  const flight = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(1, { mass: 1, damping: 9, stiffness: 140 }));
    flight.set(withTiming(1, FLIGHT));
  }, [flight, scale]);
  const entrance = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <>
      {range(SPARKS).map(index => (
        <Spark key={index} index={index} flight={flight} />
      ))}
      <Animated.View style={entrance}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  spark: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
