import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useAppState } from '../contexts/StoreContext';
import type { AppState } from '../store/state';

/** How many forms hold edits that a reload would lose. */
const useOpenDrafts = create<number>(() => 0);

/** Keeps the offer of an update away while a form has edits. */
export function useHoldsUpdateBack(hasEdits: boolean): void {
  useEffect(() => {
    const add = (change: number): void => useOpenDrafts.setState(count => count + change, true);
    add(Number(hasEdits));
    return () => add(-Number(hasEdits));
  }, [hasEdits]);
}

function canReload({ phase, isUnsaved, data: { timer } }: AppState): boolean {
  if (phase === 'newer' || phase === 'unreadable') return true;
  return phase === 'ready' && !isUnsaved && !timer.block && !timer.summary;
}

/** A new version, when a reload would interrupt nothing. Put off, it is offered again the next day. */
export function useUpdateOffer(): { accept(): Promise<void>; putOff(): void } | null {
  const [putOffOn, setPutOffOn] = useState<string>();
  const today = useAppState(state => state.today);
  const accept = useAppState(state => (canReload(state) ? state.installUpdate : null));
  const isEditing = useOpenDrafts(count => count > 0);
  if (!accept || isEditing || putOffOn === today) return null;
  return { accept, putOff: () => setPutOffOn(today) };
}
