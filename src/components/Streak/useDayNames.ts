import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useRecords';
import { dayNumber, weekdayOfDay } from '../../rules/time/calendar';

interface DayNames {
  /** "Wednesday" while that can mean only one day, and "6 Jan" after that. */
  weekdayOrDate(date: string): string;
  /** The same, but "yesterday" where it is. */
  relative(date: string): string;
}

/** Names a past date as a person would in a sentence. */
export function useDayNames(): DayNames {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = dayNumber(useToday());
  const weekdayOrDate = (date: string): string =>
    today - dayNumber(date) < 7
      ? formats.weekday(weekdayOfDay(dayNumber(date)), 'long')
      : formats.date(date, 'dayAndMonth');
  return {
    weekdayOrDate,
    relative: date => (today - dayNumber(date) === 1 ? t('streak.yesterday') : weekdayOrDate(date)),
  };
}
