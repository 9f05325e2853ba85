import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStillMotion } from '../../hooks/useStillMotion';

export interface Playback {
  /** False where the still stands in: out of sight, under reduced motion, or after a failure. */
  allowed: boolean;
  onFailure(): void;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInBackground = (): boolean => AppState.currentState === 'background';

export function usePlayback(visible: boolean): Playback {
  const stillMotion = useStillMotion();
  const inBackground = useSyncExternalStore(watchAppState, isInBackground);
  const [failed, setFailed] = useState(false);
  const onFailure = useCallback(() => setFailed(true), []);
  return { allowed: visible && !inBackground && !stillMotion && !failed, onFailure };
}
