import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { DRAWING_SIZE, type Drawing } from '../../art/drawing';
import { usePlatformServices } from '../../contexts/ServicesContext';
import type { AnimationProps } from '../../services/AnimationPlayer';
import { Picture } from './Picture';
import type { Playback } from './usePlayback';

const LATE_START_MS = 1000;

interface MovingPictureProps extends Pick<AnimationProps, 'name' | 'opening' | 'size'> {
  /** The first pose of the opening. */
  still: Drawing;
  playback: Playback;
  /** The drawing units by which the animation overflows each side. */
  bleed?: number;
  onLateStart?(): void;
}

/** Shows the still until the player has drawn the same pose, then swaps them in one frame. */
function Handover({
  name,
  opening,
  size,
  still,
  playback: { onEnd, onFailure },
  bleed = 0,
  onLateStart,
}: MovingPictureProps): ReactElement {
  const { AnimationPlayer } = usePlatformServices();
  const [started, setStarted] = useState(false);

  useEffect(() => {
    if (started || !onLateStart) return undefined;
    const timer = setTimeout(onLateStart, LATE_START_MS);
    return () => clearTimeout(timer);
  }, [started, onLateStart]);

  const overflow = Math.round((size * bleed) / DRAWING_SIZE);
  return (
    <>
      {!started && <Picture drawing={still} size={size} />}
      <View style={[styles.stage, { top: -overflow, left: -overflow }, !started && styles.waiting]}>
        <ErrorBoundary fallback={null} onError={onFailure}>
          <AnimationPlayer
            name={name}
            opening={opening}
            size={size + 2 * overflow}
            onStart={() => setStarted(true)}
            onEnd={onEnd}
            onFailure={onFailure}
          />
        </ErrorBoundary>
      </View>
    </>
  );
}

/** An animation where one is allowed, and otherwise its still, with no player mounted at all. */
export function MovingPicture(props: MovingPictureProps): ReactElement {
  if (!props.playback.allowed) return <Picture drawing={props.still} size={props.size} />;
  return <Handover key={`${props.name} ${props.opening}`} {...props} />;
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', pointerEvents: 'none' },
  // Not quite 0: Android may skip a transparent view, which would leave the player with no surface.
  waiting: { opacity: 0.01 },
});
