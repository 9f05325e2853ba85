import { without } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Their ids, from the lowest to the top one. */
const useOpenOverlays = create<string[]>(() => []);

/** Whether a sheet or a dialog lies over the screen. */
export const useIsCovered = (): boolean => useOpenOverlays(open => open.length > 0);

/** Counts an overlay as open for as long as it is mounted. */
export function useOverlayPlace(): { isOnTop: boolean } {
  const id = useId();
  useEffect(() => {
    useOpenOverlays.setState(open => [...open, id], true);
    return () => useOpenOverlays.setState(open => without(open, id), true);
  }, [id]);
  return { isOnTop: useOpenOverlays(open => open.at(-1) === id) };
}
