import { useMemo } from 'react';
import { useAppState } from '../contexts/StoreContext';
import { upcomingReminders } from '../rules/reminders/upcomingReminders';
import { instantOf } from '../rules/time/calendar';
import { useToday } from './useRecords';

/** When the next reminder comes, or null if none will. */
export function useNextReminder(): number | null {
  const settings = useAppState(state => state.data.settings);
  const zone = useAppState(state => state.region.zone);
  const today = useToday();
  const upcoming = useMemo(() => {
    const now = { at: instantOf(today, '00:00', zone), zone };
    return upcomingReminders({ ...settings, now, quiet: null, streakAtRisk: null });
  }, [settings, today, zone]);
  return useAppState(({ now }) => upcoming.find(({ at }) => at > now)?.at ?? null);
}
