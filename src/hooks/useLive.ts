import { useAppState } from '../contexts/StoreContext';
import { type LiveFigures, liveFigures } from '../rules/session/live';
import { type StageClock, stageClock, type TimerStatus } from '../rules/session/stages';
import type { AppState } from '../store/state';

type Shown = string | number | boolean | null;

const figuresByState = new WeakMap<AppState, LiveFigures>();

/**
 * One value from the open session's figures, or null with no session. The component renders again
 * only on a tick that changes that value.
 */
export function useLive<T extends Shown>(select: (figures: LiveFigures) => T): T | null {
  return useAppState(state => {
    const { open } = state.data.timer;
    if (!open) return null;
    const figures = figuresByState.get(state) ?? liveFigures(open, state.now);
    figuresByState.set(state, figures);
    return select(figures);
  });
}

/** Likewise, from the clock of the present round or break. */
export const useStageClock = <T extends Shown>(select: (clock: StageClock) => T): T | null =>
  useAppState(({ timerStatus, now }) => timerStatus && select(stageClock(timerStatus, now)));

export const useTimerStatus = (): TimerStatus | null => useAppState(state => state.timerStatus);

export const useIsPaused = (): boolean =>
  useAppState(state => state.timerStatus?.state === 'paused');

export const useHasOpenSession = (): boolean =>
  useAppState(state => state.data.timer.open !== null);
