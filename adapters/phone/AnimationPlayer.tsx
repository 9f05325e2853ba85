import type { ReactElement } from 'react';
import Rive, { RNRiveErrorType } from 'rive-react-native';
import beacon from '../../assets/animations/beacon.riv';
import blaze from '../../assets/animations/blaze.riv';
import bonfire from '../../assets/animations/bonfire.riv';
import flame from '../../assets/animations/flame.riv';
import goldenTomato from '../../assets/animations/goldenTomato.riv';
import spark from '../../assets/animations/spark.riv';
import {
  type AnimationName,
  type AnimationProps,
  REST_STATE,
} from '../../src/services/AnimationPlayer';

const sources: Record<AnimationName, number> = {
  spark,
  flame,
  blaze,
  bonfire,
  beacon,
  goldenTomato,
};

export function AnimationPlayer({
  name,
  opening,
  size,
  onStart,
  onEnd,
  onFailure,
}: AnimationProps): ReactElement | null {
  // A bundled file loads at once, so there is nothing to do ahead of time.
  if (!opening) return null;
  return (
    <Rive
      source={sources[name]}
      stateMachineName={opening}
      style={{ width: size, height: size }}
      // Android sends `onPlay` before it has drawn anything. This state comes only after some frames.
      onStateChanged={(_machine, state) => {
        if (state === opening) onStart();
        if (state === REST_STATE) onEnd();
      }}
      // Android looks for a view model in every file, complains that ours have none, and plays on.
      onError={({ type }) => {
        if (type !== RNRiveErrorType.DataBindingError) onFailure();
      }}
    />
  );
}
