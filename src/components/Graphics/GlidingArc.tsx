import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ArcProps extends CircleProps {
  strokeDashoffset: number;
}

export function GlidingArc({ strokeDashoffset, ...rest }: ArcProps): ReactElement {
  const offset = useSharedValue(strokeDashoffset);
  useEffect(() => {
    offset.set(withTiming(strokeDashoffset, { duration: 700 }));
  }, [offset, strokeDashoffset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return <AnimatedCircle {...rest} animatedProps={animatedProps} />;
}
