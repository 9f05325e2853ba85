import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useHistory } from '../../hooks/useHistory';
import { useRecords, useToday } from '../../hooks/useRecords';
import { MENDABLE_DAYS } from '../../model/limits';
import {
  dayPeriod,
  hasActivity,
  historyOfPeriod,
  holdsDate,
  totalsOfPeriod,
} from '../../rules/history/periods';
import { isTimeOff } from '../../rules/streak/daysOff';
import type { MarkedDay } from '../../rules/streak/dayMarks';
import { markableDates } from '../../rules/streak/timeOff';
import { dayNumber } from '../../rules/time/calendar';
import { Button } from '../Controls/Button';
import { HistoryPending } from '../Feedback/HistoryPending';
import { Card } from '../Layout/Card';
import { Dialog } from '../Overlays/Dialog';
import { Type } from '../Text/Type';

function DayTotals({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  const load = useHistory(historyOfPeriod(dayPeriod(date)));
  const totals = totalsOfPeriod(useRecords(), dayPeriod(date));
  if (load.status !== 'ready') return <HistoryPending load={load} />;
  if (!hasActivity(totals)) return null;

  const endedEarly = totals.sessionsKept - totals.sessionsCompleted;
  const sessions = [
    t('streak.day.completed', { count: totals.sessionsCompleted }),
    endedEarly > 0 && t('streak.day.endedEarly', { sessions: endedEarly }),
  ];
  const figures = [
    t('common.stepCount', { count: totals.steps, steps: number(totals.steps) }),
    totalsNote(totals),
    t('common.xpAmount', { xp: number(totals.xp) }),
  ];
  return (
    <Card accessible testID="day-totals" style={styles.totals}>
      <Type variant="strong">{compact(sessions).join(', ')}</Type>
      <Type variant="caption">{compact(figures).join(' · ')}</Type>
    </Card>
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
      {date <= today && <DayTotals date={date} />}
      {canChange && (isMarked || mark !== 'counted') && (
        <Button
          kind="secondary"
          icon={isMarked ? 'calendar-remove-outline' : 'weather-night'}
          label={t(isMarked ? 'streak.day.unmark' : 'streak.day.mark')}
          testID="day-time-off"
          onPress={toggleTimeOff}
        />
      )}
      {!canChange && (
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

const styles = StyleSheet.create({ totals: { gap: 2, paddingVertical: 12 } });
