import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Actions, AppStore } from '../store/createAppStore';
import type { AppState } from '../store/state';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error('StoreContext is missing');
  return store;
}

export const useActions = (): Actions => useAppStore().actions;

/** Renders again only when the selected value changes, so select a primitive or a stored object. */
export const useAppState = <T>(select: (state: AppState) => T): T =>
  useStore(useAppStore().state, select);
