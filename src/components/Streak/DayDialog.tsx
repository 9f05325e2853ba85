import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useHistory } from '../../hooks/useHistory';
import { useRecords, useToday } from '../../hooks/useRecords';
import { MENDABLE_DAYS } from '../../model/limits';
import { keptSessions } from '../../rules/history/lookup';
import { isTimeOff } from '../../rules/streak/daysOff';
import type { MarkedDay } from '../../rules/streak/dayMarks';
import { holdsDate, markableDates } from '../../rules/streak/timeOff';
import { dayNumber, monthOf } from '../../rules/time/calendar';
import { Button } from '../Controls/Button';
import { HistoryPending } from '../Feedback/HistoryPending';
import { Dialog } from '../Overlays/Dialog';
import { SessionRow } from '../Session/SessionRow';
import { Type } from '../Text/Type';

function DaySessions({ date }: { date: string }): ReactElement {
  const load = useHistory({ months: [monthOf(date)] });
  const sessions = keptSessions(useRecords(), date);
  if (load.status !== 'ready') return <HistoryPending load={load} />;
  return (
    <>
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} testID="day-session" />
      ))}
    </>
  );
}

interface Props {
  day: MarkedDay;
  onAddWalk(): void;
  onClose(): void;
}

/** What a calendar day holds, and what can still be done about it. */
export function DayDialog({ day: { date, mark }, onAddWalk, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { setTimeOff } = useActions();
  const today = useToday();
  const isMarked = isTimeOff(useRecords().daysOff, dayNumber(date));
  const canChange = holdsDate(markableDates(today), date);

  function toggleTimeOff(): void {
    void setTimeOff({ first: date, last: date }, !isMarked);
    onClose();
  }

  return (
    <Dialog
      title={formats.date(date, 'day')}
      message={t(`streak.day.is.${mark}`)}
      cancelLabel={t('common.close')}
      onClose={onClose}
    >
      {date <= today && <DaySessions date={date} />}
      {canChange ? (
        <Button
          kind="secondary"
          icon={isMarked ? 'calendar-remove-outline' : 'weather-night'}
          label={t(isMarked ? 'streak.day.unmark' : 'streak.day.mark')}
          testID="day-time-off"
          onPress={toggleTimeOff}
        />
      ) : (
        <Type variant="caption">{t('streak.day.tooOld', { days: MENDABLE_DAYS })}</Type>
      )}
      {canChange && date <= today && (
        <Button
          kind="secondary"
          icon="walk"
          label={t('streak.day.addWalk')}
          testID="day-add-walk"
          onPress={onAddWalk}
        />
      )}
    </Dialog>
  );
}
