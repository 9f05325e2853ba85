import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { useAppState } from '../contexts/StoreContext';
import { reminderTimes } from '../rules/reminders/reminderTimes';
import { upcomingReminders } from '../rules/reminders/upcomingReminders';
import { MINUTE_MS } from '../rules/time/calendar';

/** When the next reminder comes, or null if none will. */
export function useNextReminder(): number | null {
  const times = useAppState(useShallow(state => reminderTimes(state.data, state.timerStatus)));
  // Reminders fall on the minute, so the seconds change nothing.
  const at = useAppState(({ now }) => now - (now % MINUTE_MS));
  const zone = useAppState(state => state.region.zone);
  return useMemo(() => {
    const [next] = upcomingReminders({ ...times, now: { at, zone } });
    return next?.at ?? null;
  }, [times, at, zone]);
}
