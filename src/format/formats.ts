import { memoize, round } from 'es-toolkit';
import { type DateTime, Duration } from 'luxon';
import { i18n } from '../locales/i18n';
import { METRES_PER } from '../rules/steps/distance';
import { addDays, calendarDay, wallClock } from '../rules/time/calendar';
import type { Region } from '../services/Device';
import type { Units } from '../model/settings';
import { tenthsToward } from './tenths';

const A_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formats {
  number(value: number, decimals?: number): string;
  /** In the user's units, without the unit: "1.68", "170.9" or "1,904". */
  distance(metres: number, decimals?: number): string;
  distanceWithUnit(metres: number): string;
  /** For a target not yet reached: rounded down, and short of the target as that is shown. */
  distanceToward(metres: number, targetM: number): string;
  units: Units;
  distanceUnit: string;
  speedUnit: string;
  /** "45 min", "12 h 5 min" or "472 h", rounded down. */
  duration(seconds: number): string;
  time(at: number, zone?: string): string;
  /** A stored "HH:mm" as the user would type it, on their 12- or 24-hour clock. */
  timeOfDay(time: string): string;
  hour(hour: number): string;
  date(date: string, style: keyof typeof DATE_STYLES): string;
  weekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The seven weekdays, from the region's first. */
  week: number[];
}

export function createFormats(region: Region, units: Units): Formats {
  const { t } = i18n;
  // Names of months and days stay in the app's language.
  const locale = region.locale.startsWith('en') ? region.locale : 'en-GB';
  const numberFormat = memoize(
    (decimals: number) =>
      // The bundled font has only Latin digits.
      new Intl.NumberFormat(`${region.locale}-u-nu-latn`, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
  // Rounded first, since iOS would take a half to the even digit.
  const number: Formats['number'] = (value, decimals = 0) =>
    numberFormat(decimals).format(round(value, decimals));
  const distance: Formats['distance'] = (metres, decimals) => {
    const length = metres / METRES_PER[units];
    return number(length, decimals ?? [100, 1000].filter(limit => length < limit).length);
  };
  const distanceUnit = t(`common.distanceUnit.${units}`);
  const clock = (time: DateTime, twelveHourFormat = 'h:mm\u00a0a'): string =>
    time.toFormat(region.uses24HourClock ? 'HH:mm' : twelveHourFormat, { locale: 'en-US' });

  return {
    number,
    distance,
    units,
    distanceUnit,
    distanceWithUnit: metres => `${distance(metres, 1)}\u00a0${distanceUnit}`,
    distanceToward: (metres, targetM) => number(tenthsToward(metres, targetM, units) / 10, 1),
    speedUnit: t(`common.speedUnit.${units}`),
    duration(seconds) {
      const parts = Duration.fromObject({ seconds }).shiftTo('hours', 'minutes', 'seconds');
      const hours = t('common.hours', { hours: number(parts.hours) });
      const minutes = t('common.minutes', { minutes: number(parts.minutes) });
      if (parts.hours === 0) return minutes;
      return parts.minutes === 0 || parts.hours >= 100 ? hours : `${hours} ${minutes}`;
    },
    time: (at, zone = region.zone) => clock(wallClock({ at, zone })),
    timeOfDay: time =>
      region.uses24HourClock ? time : clock(calendarDay(`${A_SUNDAY}T${time}`), 'h:mm a'),
    hour: hour => clock(calendarDay(A_SUNDAY).set({ hour }), 'h\u00a0a'),
    date: (date, style) => calendarDay(date).toLocaleString(DATE_STYLES[style], { locale }),
    weekday: (weekday, width) =>
      calendarDay(addDays(A_SUNDAY, weekday)).toLocaleString({ weekday: width }, { locale }),
    firstWeekday: region.firstWeekday,
    week: Array.from({ length: 7 }, (_, index) => (region.firstWeekday + index) % 7),
  };
}
