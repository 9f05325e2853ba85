import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStillMotion } from '../../hooks/useStillMotion';

export interface Playback {
  /** False where the still stands in: at rest, out of sight, under reduced motion, or on failure. */
  allowed: boolean;
  /** Wakes a picture that rests. One that is playing carries on. */
  replay(): void;
  onEnd(): void;
  onFailure(): void;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInBackground = (): boolean => AppState.currentState === 'background';

/** A picture plays once each time that it comes into sight or its `cue` changes, and then rests. */
export function usePlayback(visible: boolean, cue = ''): Playback {
  const stillMotion = useStillMotion();
  const inBackground = useSyncExternalStore(watchAppState, isInBackground);
  const inSight = visible && !inBackground;
  const [failed, setFailed] = useState(false);
  const onFailure = useCallback(() => setFailed(true), []);

  const [run, setRun] = useState({ cue, inSight, ended: false });
  const isNewRun = run.cue !== cue || run.inSight !== inSight;
  if (isNewRun) setRun({ cue, inSight, ended: false });

  return {
    allowed: inSight && !stillMotion && !failed && (isNewRun || !run.ended),
    replay: () => setRun({ cue, inSight, ended: false }),
    onEnd: () => setRun({ cue, inSight, ended: true }),
    onFailure,
  };
}
