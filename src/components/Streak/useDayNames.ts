import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useRecords';
import { dayNumber, weekdayOfDay } from '../../rules/time/calendar';

interface DayNames {
  /** "Wednesday", or "6 Jan" once the oldest date in the sentence is a week back. */
  weekdayOrDate(date: string, oldest?: string): string;
  /** The same, but "yesterday" where it is. */
  relative(date: string): string;
}

/** Names a past date as a person would in a sentence. */
export function useDayNames(): DayNames {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const daysAgo = (date: string): number => dayNumber(today) - dayNumber(date);
  const weekdayOrDate = (date: string, oldest = date): string =>
    daysAgo(oldest) < 7
      ? formats.weekday(weekdayOfDay(dayNumber(date)), 'long')
      : formats.date(date, 'dayAndMonth');
  return {
    weekdayOrDate,
    relative: date => (daysAgo(date) === 1 ? t('streak.yesterday') : weekdayOrDate(date)),
  };
}
