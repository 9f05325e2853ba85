import { useMemo, useState } from 'react';
import { useFormats } from '../../hooks/useFormats';
import { useHistory } from '../../hooks/useHistory';
import { useRecords, useToday } from '../../hooks/useRecords';
import {
  historyOfPeriod,
  holdsDate,
  type Period,
  periodAround,
  type PeriodUnit,
} from '../../rules/history/periods';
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

  const neighbour = (by: 1 | -1): Period =>
    periodAround(unit, addDays(by < 0 ? period.first : period.last, by), firstWeekday);
  const hasPrevious = reach.first < period.first;
  // Read ahead, so that paging back never waits.
  useHistory(hasPrevious ? historyOfPeriod(neighbour(-1)) : { months: [] });

  function show(next: Period): void {
    setUnit(next.unit);
    setPickedDate(holdsDate(next, today) ? null : next.last);
  }

  return {
    period,
    holdsToday: holdsDate(period, today),
    hasPrevious,
    hasNext: period.last < reach.last,
    setUnit,
    page: by => show(neighbour(by)),
    show,
    showToday: () => setPickedDate(null),
  };
}
