import { useAppState } from '../contexts/StoreContext';
import type { PadStatus } from '../store/padState';

export const usePadStatus = (): PadStatus => useAppState(state => state.pad.status);

/** Null unless a pad is giving frames. */
export const usePadKmh = (): number | null => useAppState(state => state.pad.kmh);

/** Unlike the speed, this does not change as the belt speeds up. */
export const useIsPadCounting = (): boolean => useAppState(state => state.pad.kmh !== null);
