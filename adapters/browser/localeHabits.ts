import { memoize } from 'es-toolkit';
import type { Region } from '../../src/services/Device';
import { intlLocale, unitsOfRegion } from '../common/regionDefaults';

interface WeekInfo {
  /** 1 is Monday and 7 is Sunday. */
  firstDay: number;
}

/** Newer browsers have the method, older ones the property, and Firefox neither. */
type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo };

/** The larger regions whose week starts on Sunday, for a browser that cannot say. */
const SUNDAY_FIRST = 'BD BR CA CO HK ID IL IN JP KE KR MX PE PH PK PT SA SG TH TW US VE ZA'.split(
  ' ',
);

function firstWeekdayOf(locale: LocaleWithWeek): number {
  const week = locale.getWeekInfo?.() ?? locale.weekInfo;
  if (week) return week.firstDay % 7;
  return SUNDAY_FIRST.some(region => region === locale.region) ? 0 : 1;
}

/** All that follows from the browser's language. Remembered, since it is asked every second. */
export const localeHabits = memoize((language: string): Omit<Region, 'zone'> => {
  const locale = intlLocale(language);
  const withLikelyRegion = new Intl.Locale(locale).maximize();
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    locale,
    units: unitsOfRegion(withLikelyRegion.region),
    uses24HourClock: !hour12,
    firstWeekday: firstWeekdayOf(withLikelyRegion),
  };
});
