import { range } from 'es-toolkit';
import { Duration } from 'luxon';
import type { ReminderSettings } from '../../services/ReminderScheduler';
import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  calendarDay,
  dateOf,
  datesBetween,
  dayNumber,
  weekdayOfDay,
  windowOfDate,
} from '../time/calendar';

export interface Reminder {
  at: number;
  /** From here on it is too late to show, or the workday is over. */
  staleAt: number;
  /** Its weekday and time, the same in every week. */
  slot: string;
  /** Set on the one reminder that warns of a streak at risk. */
  streakDays: number | null;
}

/** Two weeks, so that a slot skipped this week still appears once. */
const HORIZON_DAYS = 14;
const FRESH_MIN = 5;

const minuteOfDay = (time: string): number => Duration.fromISOTime(time).as('minutes');

/** Null for a time that the clocks skip. */
function instantAcrossClockChange(date: string, minutes: number, zone: string): number | null {
  const wanted = calendarDay(date).plus({ minutes });
  const found = wanted.setZone(zone, { keepLocalTime: true });
  return found.hour === wanted.hour && found.minute === wanted.minute ? found.toMillis() : null;
}

function remindersOfDate(date: string, settings: ReminderSettings): Reminder[] {
  const { workStart, workEnd, workDays, reminderIntervalMin: interval, now } = settings;
  const weekday = weekdayOfDay(dayNumber(date));
  if (!workDays.includes(weekday)) return [];

  const day = windowOfDate(date, now.zone);
  const end = minuteOfDay(workEnd);
  return range(minuteOfDay(workStart) + interval, end, interval).flatMap(minute => {
    // Zone look-ups are slow on a phone, and only a day on which the clocks change needs them.
    const at =
      day.to - day.from === DAY_MS
        ? day.from + minute * MINUTE_MS
        : instantAcrossClockChange(date, minute, now.zone);
    if (at === null) return [];
    const staleAt = at + Math.min(FRESH_MIN, end - minute) * MINUTE_MS;
    return { at, staleAt, slot: `${weekday}-${minute}`, streakDays: null };
  });
}

/** Every reminder of the next two weeks, in order. */
export function upcomingReminders(settings: ReminderSettings): Reminder[] {
  const { remindersOn, now, quiet, streakAtRisk } = settings;
  if (!remindersOn) return [];

  const today = dateOf(now);
  const days = datesBetween(today, addDays(today, HORIZON_DAYS)).map(date =>
    remindersOfDate(date, settings),
  );
  const lastOfToday = days[0]?.at(-1);
  // A running session saves the streak by running out, perhaps with the app closed and unable to
  // take a warning back.
  const streakDays = quiet ? null : streakAtRisk;

  return days
    .flat()
    .filter(({ at }) => at > now.at && !(quiet && at >= quiet.from && at <= quiet.to))
    .map(reminder => (reminder === lastOfToday ? { ...reminder, streakDays } : reminder));
}
