import { range } from 'es-toolkit';
import { DateTime } from 'luxon';

/** An instant in epoch milliseconds, with the IANA zone that it is seen from. */
export interface Moment {
  at: number;
  zone: string;
}

export interface TimeWindow {
  from: number;
  to: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const wallClock = ({ at, zone }: Moment): DateTime => DateTime.fromMillis(at, { zone });

/** A date with no zone. In UTC every day is as long as the next, so arithmetic on it is exact. */
export const calendarDay = (date: string): DateTime => DateTime.fromISO(date, { zone: 'utc' });

function isoDate(time: DateTime): string {
  const date = time.toISODate();
  if (date === null) throw new RangeError(time.invalidReason ?? undefined);
  return date;
}

/** A zone's offset is slow to look up, and every tick asks for the date of the same minute. */
let lastAsked = { minute: NaN, zone: '', date: '' };

/** The local date as "YYYY-MM-DD". Dates in this form sort as text. */
export function dateOf(moment: Moment): string {
  const [minute, { zone }] = [Math.floor(moment.at / MINUTE_MS), moment];
  if (minute !== lastAsked.minute || zone !== lastAsked.zone) {
    lastAsked = { minute, zone, date: isoDate(wallClock(moment)) };
  }
  return lastAsked.date;
}

export const hourOf = (moment: Moment): number => wallClock(moment).hour;

/** When a zone's clocks show "HH:mm" on a date. */
export const instantOf = (date: string, time: string, zone: string): number =>
  DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();

export const monthOf = (date: string): string => date.slice(0, 7);

export const yearOf = (dateOrMonth: string): string => dateOrMonth.slice(0, 4);

/** Days since 1970-01-01. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

export const dateOfDay = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOfDay = (day: number): number => new Date(day * DAY_MS).getUTCDay();

export const addDays = (date: string, days: number): string => dateOfDay(dayNumber(date) + days);

export const addMonths = (month: string, months: number): string =>
  monthOf(isoDate(calendarDay(month).plus({ months })));

export const datesBetween = (first: string, last: string): string[] =>
  range(dayNumber(first), dayNumber(last) + 1).map(dateOfDay);

export const datesOfMonth = (month: string): string[] =>
  datesBetween(`${month}-01`, isoDate(calendarDay(month).endOf('month')));

/** The instants between which a date holds in a zone: 23, 24 or 25 hours. */
export const windowOfDate = (date: string, zone: string): TimeWindow => ({
  from: instantOf(date, '00:00', zone),
  to: instantOf(addDays(date, 1), '00:00', zone),
});

/** Cuts a window wherever the local hour changes. */
export function splitByHour(
  window: TimeWindow,
  zone: string,
): (TimeWindow & { date: string; hour: number })[] {
  const parts = [];
  for (let from = window.from; from < window.to;) {
    const time = wallClock({ at: from, zone });
    const intoHour = time.minute * MINUTE_MS + time.second * SECOND_MS + time.millisecond;
    const to = Math.min(window.to, from + HOUR_MS - intoHour);
    parts.push({ from, to, date: isoDate(time), hour: time.hour });
    from = to;
  }
  return parts;
}
