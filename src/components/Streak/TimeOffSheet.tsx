import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { type DateRange, holdsDate } from '../../rules/history/periods';
import { markableDates } from '../../rules/streak/timeOff';
import { datesBetween, monthOf } from '../../rules/time/calendar';
import { Button } from '../Controls/Button';
import { Sheet } from '../Overlays/Sheet';
import { Type } from '../Text/Type';
import { StreakCalendar } from './StreakCalendar';

const CAPTIONS = ['pickFirst', 'pickLast'] as const;

interface Props {
  /** The month that the user was looking at. */
  from: string;
  onSaved(range: DateRange): void;
  onClose(): void;
}

/** Marks or unmarks a range, whose two ends are tapped in either order. A third tap starts again. */
export function TimeOffSheet({ from, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { setTimeOff } = useActions();
  const [{ daysOff }, today] = [useRecords(), useToday()];
  const markable = markableDates(today);
  const [month, setMonth] = useState(from < monthOf(markable.first) ? monthOf(today) : from);
  const [ends, setEnds] = useState<string[]>([]);

  const [first, last = first] = ends;
  const chosen = first && last ? { first, last } : undefined;
  const count = chosen ? datesBetween(chosen.first, chosen.last).length : 0;
  const marked = daysOff.timeOff.filter(date => chosen && holdsDate(chosen, date)).length;
  const [firstName = '', lastName = ''] = ends.map(date => formats.date(date, 'dayAndMonth'));

  function save(isOff: boolean): void {
    if (!chosen) return;
    void setTimeOff(chosen, isOff);
    onSaved(chosen);
  }

  const unmark = {
    label: t('streak.plan.unmarkDays', { count: marked }),
    onPress: () => save(false),
  };
  const mark = {
    label: chosen ? t('streak.plan.markDays', { count }) : t('streak.day.mark'),
    onPress: () => save(true),
  };
  const isAllMarked = marked > 0 && marked === count;
  const footer = (
    <>
      {marked > 0 && !isAllMarked && <Button kind="secondary" testID="plan-remove" {...unmark} />}
      <Button disabled={!chosen} testID="confirm" {...(isAllMarked ? unmark : mark)} />
    </>
  );

  return (
    <Sheet
      label={t('streak.plan.title')}
      title={t('streak.plan.title')}
      onClose={onClose}
      footer={footer}
    >
      <Type color="secondary">{t('streak.plan.message')}</Type>
      <StreakCalendar
        month={month}
        onMonth={setMonth}
        range={markable}
        chosen={chosen}
        onPressDay={({ date }) => setEnds(ends.length === 1 ? [...ends, date].sort() : [date])}
        testID="plan"
      >
        <Type variant="strong" aria-live="polite" centred testID="plan-choice">
          {t(`streak.plan.${CAPTIONS[ends.length] ?? 'picked'}`, {
            first: firstName,
            last: lastName,
          })}
        </Type>
      </StreakCalendar>
    </Sheet>
  );
}
