import { useAppState } from '../contexts/StoreContext';
import { type LiveFigures, liveFigures } from '../rules/session/live';
import { type StageClock, stageClock, type TimerStatus } from '../rules/session/stages';
import type { AppState } from '../store/state';

/** A bar or ring moves by this many points at a time, and so is left alone on most ticks. */
const LEAST_MOVE = 2;

type Shown = string | number | boolean | null;

const figuresByState = new WeakMap<AppState, LiveFigures>();

/**
 * One value from the open session's figures, or null with no session. The component renders again
 * only on a tick that changes that value.
 */
export function useLive<T extends Shown>(
  select: (figures: LiveFigures, state: AppState) => T,
): T | null {
  return useAppState(state => {
    const { open } = state.data.timer;
    if (!open) return null;
    const figures = figuresByState.get(state) ?? liveFigures(open, state.now);
    figuresByState.set(state, figures);
    return select(figures, state);
  });
}

/** Likewise, from the clock of the present round or break. */
export const useStageClock = <T extends Shown>(select: (clock: StageClock) => T): T | null =>
  useAppState(({ timerStatus, now }) => timerStatus && select(stageClock(timerStatus, now)));

/** A fraction of a track of this many points, rounded down to its last visible move. */
export function inWholeMoves(fraction: number, trackLength: number): number {
  const moves = Math.ceil(trackLength / LEAST_MOVE);
  return Math.floor(fraction * moves) / moves;
}

export const useStageProgress = (trackLength: number): number =>
  useStageClock(({ fraction }) => inWholeMoves(fraction, trackLength)) ?? 0;

export const useTimerStatus = (): TimerStatus | null => useAppState(state => state.timerStatus);
