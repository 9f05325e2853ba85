import { useMemo, useState } from 'react';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { holdsDate, type Period, periodAround, type PeriodUnit } from '../../rules/history/periods';
import { nearestDateIn, reachOf } from '../../rules/stats/reach';
import { addDays } from '../../rules/time/calendar';

export interface PeriodChoice {
  period: Period;
  holdsToday: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  setUnit(unit: PeriodUnit): void;
  page(by: 1 | -1): void;
  show(period: Period): void;
  showToday(): void;
}

/** The period in view. A change of unit stays around the same date. */
export function usePeriodChoice(): PeriodChoice {
  const { firstWeekday } = useFormats();
  const today = useToday();
  const reach = reachOf(useRecords(), today);
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const date = nearestDateIn(reach, pickedDate ?? today);
  const period = useMemo(() => periodAround(unit, date, firstWeekday), [unit, date, firstWeekday]);

  function show(next: Period): void {
    setUnit(next.unit);
    setPickedDate(holdsDate(next, today) ? null : next.last);
  }

  return {
    period,
    holdsToday: holdsDate(period, today),
    hasPrevious: reach.first < period.first,
    hasNext: period.last < reach.last,
    setUnit,
    page: by =>
      show(periodAround(unit, addDays(by < 0 ? period.first : period.last, by), firstWeekday)),
    show,
    showToday: () => setPickedDate(null),
  };
}
