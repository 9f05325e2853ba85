import { range } from 'es-toolkit';
import type { ReminderSettings } from '../../services/ReminderScheduler';
import {
  DAY_MS,
  MINUTE_MS,
  dateOf,
  dateOfDay,
  dayNumber,
  hourOf,
  instantOf,
  weekdayOfDay,
  windowOfDate,
} from '../time/calendar';
import type { ReminderTimes } from './reminderTimes';

/** A weekday and a time, the same in every week. */
export interface Slot {
  weekday: number;
  minuteOfDay: number;
  /** Until work ends. */
  minutesLeft: number;
}

export interface Reminder {
  at: number;
  /** From here on it is too late to show, or the workday is over. */
  staleAt: number;
  slot: Slot;
  /** Set on the one reminder that warns of a streak at risk. */
  streakDays: number | null;
  /** No later week has time off or other words in its slot. */
  isSameEachWeek: boolean;
}

const FRESH_MIN = 5;

const minutesIn = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function weeklySlots(times: ReminderTimes): Set<Slot> {
  const { remindersOn, workStart, workEnd, workDays, reminderIntervalMin: interval } = times;
  const end = minutesIn(workEnd);
  const minutes = remindersOn ? range(minutesIn(workStart) + interval, end, interval) : [];
  return new Set(
    workDays.flatMap(weekday =>
      minutes.map(minuteOfDay => ({ weekday, minuteOfDay, minutesLeft: end - minuteOfDay })),
    ),
  );
}

/** Null for a time that the clocks skip. */
function instantAcrossClockChange(date: string, minuteOfDay: number, zone: string): number | null {
  const at = instantOf(date, new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16), zone);
  return hourOf({ at, zone }) === Math.floor(minuteOfDay / 60) ? at : null;
}

function remindersOfDay(day: number, slots: Slot[], settings: ReminderSettings): Reminder[] {
  const { timeOff, streakAtRisk, reminderIntervalMin, now } = settings;
  const date = dateOfDay(day);
  if (slots.length === 0 || timeOff.includes(date)) return [];

  const comesRoundTo = (other: string): boolean =>
    other >= date && weekdayOfDay(dayNumber(other)) === weekdayOfDay(day);
  const meetsTimeOff = timeOff.some(comesRoundTo);
  const { from, to } = windowOfDate(date, now.zone);

  return slots.flatMap(slot => {
    // Zone look-ups are slow on a phone, and only a day on which the clocks change needs them.
    const at =
      to - from === DAY_MS
        ? from + slot.minuteOfDay * MINUTE_MS
        : instantAcrossClockChange(date, slot.minuteOfDay, now.zone);
    if (at === null) return [];
    const warning = slot.minutesLeft <= reminderIntervalMin ? streakAtRisk : undefined;
    return {
      at,
      staleAt: at + Math.min(FRESH_MIN, slot.minutesLeft) * MINUTE_MS,
      slot,
      streakDays: warning?.date === date ? warning.days : null,
      isSameEachWeek: !meetsTimeOff && !(warning && comesRoundTo(warning.date)),
    };
  });
}

/** The coming reminders in order, without end. A slot that the caller deletes gives no more. */
export function* upcomingReminders(
  settings: ReminderSettings,
  slots = weeklySlots(settings),
): Generator<Reminder, undefined> {
  const after = Math.max(settings.now.at, settings.quietUntil ?? 0);
  for (let day = dayNumber(dateOf(settings.now)); slots.size > 0; day++) {
    const weekday = weekdayOfDay(day);
    const slotsOfDay = [...slots].filter(slot => slot.weekday === weekday);
    yield* remindersOfDay(day, slotsOfDay, settings).filter(({ at }) => at > after);
  }
}
