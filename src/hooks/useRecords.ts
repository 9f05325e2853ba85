import { useRef } from 'react';
import { shallow } from 'zustand/shallow';
import { useAppState } from '../contexts/StoreContext';
import type { AppData } from '../model/records';
import type { Settings } from '../model/settings';

const settledPart = (data: AppData): object => ({
  ...data,
  timer: data.timer.open?.date,
  healthSync: null,
});

/** The user's data, to hand to rules. It ignores the open session's live counts. */
export function useRecords(): AppData {
  const shown = useRef<AppData>(null);
  return useAppState(({ data }) => {
    if (!shown.current || !shallow(settledPart(shown.current), settledPart(data))) {
      shown.current = data;
    }
    return shown.current;
  });
}

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useAppState(state => state.data.settings[name]);

export const useToday = (): string => useAppState(state => state.today);
