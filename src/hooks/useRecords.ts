import { omit } from 'es-toolkit';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { useAppState } from '../contexts/StoreContext';
import type { Records } from '../model/records';
import type { Settings } from '../model/settings';

/** The user's data, to hand to rules. A running session's counts do not make it render. */
export function useRecords(): Records {
  const records = useAppState(useShallow(({ data }) => omit(data, ['timer', 'healthSync'])));
  const date = useAppState(({ data }) => data.timer.open?.date);
  return useMemo(() => ({ ...records, timer: { open: date ? { date } : null } }), [records, date]);
}

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useAppState(state => state.data.settings[name]);

export const useToday = (): string => useAppState(state => state.today);
