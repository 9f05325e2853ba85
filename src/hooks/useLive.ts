import { useAppState } from '../contexts/StoreContext';
import { type LiveFigures, liveFigures } from '../rules/session/live';
import type { AppState } from '../store/state';

const figuresByState = new WeakMap<AppState, LiveFigures>();

/**
 * One value from the open session's figures, or null with no session. The component renders again
 * only on a tick that changes that value.
 */
export function useLive<T extends string | number | boolean>(
  select: (figures: LiveFigures) => T,
): T | null {
  return useAppState(state => {
    const { open } = state.data.timer;
    if (!open) return null;
    const figures = figuresByState.get(state) ?? liveFigures(open, state.now);
    figuresByState.set(state, figures);
    return select(figures);
  });
}

export const useIsPaused = (): boolean =>
  useAppState(state => state.data.timer.open?.state === 'paused');

export const useHasOpenSession = (): boolean =>
  useAppState(state => state.data.timer.open !== null);
