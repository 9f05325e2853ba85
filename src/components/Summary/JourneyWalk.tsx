import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { type Stage, stageOf } from '../../art/landscape/stage';
import { useAppState } from '../../contexts/StoreContext';
import { useStillMotion } from '../../hooks/useStillMotion';
import { lastStretches } from '../../rules/summary/stretches';
import { useIsScreenWatched } from '../Celebration/useIsWatched';
import { Landscape } from '../Journey/Landscape';
import { layout } from '../Layout/layout';
import { ARRIVES_AFTER_MS, WalkingTrail } from './WalkingTrail';

/** A moment at the flag, or for a slow device to draw the last pace. */
const LINGER_MS = 400;
const FADE_IN = { animationName: css.keyframes({ from: { opacity: 0 } }), animationDuration: 500 };

interface Props extends Pick<Stage, 'width' | 'height' | 'textDepth'> {
  distanceM: number;
  walkedM: number;
}

/** The tomato walks its last stretch once, when it is watched: to the flag and on, if it got there. */
export const JourneyWalk = memo(function JourneyWalk(props: Props): ReactElement {
  const { distanceM, walkedM, ...frame } = props;
  const level = useAppState(state => state.data.progress.level);
  const { finish, present } = lastStretches(distanceM, walkedM);
  const [walked, setWalked] = useState<'finish' | 'all' | null>(walkedM > 0 ? null : 'all');
  const isThere = useStillMotion() || walked === 'all';
  const isWalking = useIsScreenWatched() && !isThere;
  const [wasWalking, setWasWalking] = useState(isWalking);
  if (isWalking !== wasWalking) {
    setWasWalking(isWalking);
    // Covered on its way, it arrives: the start would show through a sheet's scrim.
    if (!isWalking) setWalked('all');
  }
  const isFinishing = finish !== null && walked === null && !isThere;
  const { route, from, to } = isFinishing ? finish : present;

  useEffect(() => {
    if (!isWalking) return;
    const arrive = (): void => setWalked(isFinishing ? 'finish' : 'all');
    const timer = setTimeout(arrive, ARRIVES_AFTER_MS + LINGER_MS);
    return () => clearTimeout(timer);
  }, [isWalking, isFinishing]);

  if (!isWalking) {
    return <Landscape route={route} {...frame} fraction={isThere ? to : from} level={level} />;
  }
  const stage = stageOf(frame.width, frame.height, frame.textDepth);
  return (
    <View aria-hidden style={layout.untouchable}>
      <Landscape route={(finish ?? present).route} {...frame} />
      {finish && !isFinishing && (
        <Animated.View style={[StyleSheet.absoluteFill, FADE_IN]}>
          <Landscape route={route} {...frame} />
        </Animated.View>
      )}
      <WalkingTrail key={route} stage={stage} from={from} to={to} level={level} />
    </View>
  );
});
