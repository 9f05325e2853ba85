import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useTimerStatus } from '../../hooks/useLive';
import { useRecords, useToday } from '../../hooks/useRecords';
import { useStack } from '../../hooks/useStack';
import { useGap, useStreak } from '../../hooks/useStreak';
import { calendarRange } from '../../rules/streak/calendarMonth';
import type { MarkedDay } from '../../rules/streak/dayMarks';
import { monthOf } from '../../rules/time/calendar';
import { Button } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { deferred } from '../Navigation/deferred';
import { Sheet } from '../Overlays/Sheet';
import { FigureRow } from '../Text/Figures';
import { Type } from '../Text/Type';
import { ReturnButton } from '../Timer/SessionInProgress';
import { DayDialog } from './DayDialog';
import { DaysOffSwitch } from './DaysOffSwitch';
import { GapQuestion } from './GapQuestion';
import { NextMilestone } from './NextMilestone';
import { StreakCalendar } from './StreakCalendar';
import { StreakHero } from './StreakHero';
import { TimeOffSheet } from './TimeOffSheet';

const AddWalkDialog = deferred(
  async () => (await import('../Mending/AddWalkDialog')).AddWalkDialog,
);

/** What is open above the sheet. */
type Above = { kind: 'day'; day: MarkedDay } | { kind: 'walk'; date: string } | { kind: 'plan' };

export function StreakSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { startShortSession } = useActions();
  const stack = useStack();
  const [data, today, streak, gap] = [useRecords(), useToday(), useStreak(), useGap()];
  const [pagedTo, setMonth] = useState<string>();
  const [above, setAbove] = useState<Above | null>(null);
  const month = pagedTo ?? monthOf(today);
  const closeAbove = (): void => setAbove(null);
  const addWalk = (date: string): void => setAbove({ kind: 'walk', date });

  const share = (
    <Button
      kind={streak.todayCounts ? 'primary' : 'secondary'}
      icon="share-variant"
      label={t('streak.share')}
      testID="share-streak"
      onPress={() => stack.navigate('Share', { card: 'streak' })}
    />
  );
  const walk = useTimerStatus() ? (
    <ReturnButton testID="streak-return" />
  ) : (
    <Button
      icon="play"
      label={t('streak.startShort')}
      testID="streak-start"
      onPress={startShortSession}
    />
  );
  const figures = [
    { value: number(streak.best), label: t('streak.best'), testID: 'best-streak' },
    { value: number(streak.daysCounted), label: t('streak.daysCounted'), testID: 'days-counted' },
  ];

  return (
    <>
      <Sheet
        label={t('streak.sheet')}
        glow={streak.todayCounts ? 'warmGlow' : undefined}
        onClose={onClose}
        footer={streak.todayCounts ? share : walk}
      >
        <StreakHero streak={streak} />
        {gap ? <GapQuestion gap={gap} onWalked={addWalk} /> : <NextMilestone days={streak.days} />}
        <StreakCalendar
          month={month}
          onMonth={setMonth}
          range={calendarRange(data, today)}
          onPressDay={day => setAbove({ kind: 'day', day })}
          testID="calendar"
        >
          <Button
            kind="secondary"
            icon="calendar-plus"
            label={t('streak.plan.title')}
            testID="plan-time-off"
            onPress={() => setAbove({ kind: 'plan' })}
          />
          <Type variant="caption" centred>
            {t('streak.calendar.hint')}
          </Type>
          <FigureRow figures={figures} />
          <Card>
            <DaysOffSwitch />
          </Card>
          {!streak.todayCounts && streak.days > 0 && share}
        </StreakCalendar>
      </Sheet>
      {above?.kind === 'day' && (
        <DayDialog day={above.day} onAddWalk={() => addWalk(above.day.date)} onClose={closeAbove} />
      )}
      {above?.kind === 'walk' && <AddWalkDialog date={above.date} onClose={closeAbove} />}
      {above?.kind === 'plan' && (
        <TimeOffSheet
          from={month}
          onSaved={({ first }) => {
            setMonth(monthOf(first));
            closeAbove();
          }}
          onClose={closeAbove}
        />
      )}
    </>
  );
}
