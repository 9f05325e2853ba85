import { useIsFocused } from '@react-navigation/native';
import { useAppState } from '../../contexts/StoreContext';
import { useIsCovered } from '../Overlays/openOverlays';

/** The app is in front, with no sheet or dialog over it. */
export function useIsAppWatched(): boolean {
  const isCovered = useIsCovered();
  return useAppState(state => state.inForeground) && !isCovered;
}

/** The user can see the screen that this is on. */
export function useIsScreenWatched(): boolean {
  const isFocused = useIsFocused();
  return useIsAppWatched() && isFocused;
}
