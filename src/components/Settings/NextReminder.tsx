import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useNextReminder } from '../../hooks/useNextReminder';
import { useToday } from '../../hooks/useRecords';
import { dateOf } from '../../rules/time/calendar';
import { Warning } from '../Feedback/Warning';
import { Type } from '../Text/Type';

/** When the next reminder comes, or why none will. */
export function NextReminder(): ReactElement | null {
  const { t } = useTranslation();
  const [formats, today, at] = [useFormats(), useToday(), useNextReminder()];
  const zone = useAppState(state => state.region.zone);
  const isRefused = useAppState(state => state.notifications === 'denied');
  if (at === null) {
    return <Warning text={t('settings.reminders.noneFits')} color="gold" testID="next-reminder" />;
  }
  if (isRefused) return null;
  const date = dateOf({ at, zone });
  return (
    <Type variant="caption" color="accent" testID="next-reminder">
      {t(date === today ? 'settings.reminders.nextToday' : 'settings.reminders.nextOn', {
        day: formats.date(date, 'shortDay'),
        time: formats.time(at),
      })}
    </Type>
  );
}
