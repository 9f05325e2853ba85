/** Stands in for expo-localization. */
import { resettable } from './resettable';

export const Weekday = {
  SUNDAY: 1,
  MONDAY: 2,
  TUESDAY: 3,
  WEDNESDAY: 4,
  THURSDAY: 5,
  FRIDAY: 6,
  SATURDAY: 7,
};

export const fakeLocalization = resettable(() => ({
  locale: { languageTag: 'en-US', regionCode: 'US' },
  calendar: { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: Weekday.SUNDAY },
}));

export const getLocales = () => [{ ...fakeLocalization.locale }];

export const getCalendars = () => [{ ...fakeLocalization.calendar }];
