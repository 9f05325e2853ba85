import { takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { type HistoryLoad, useHistory } from '../../hooks/useHistory';
import { useRecords } from '../../hooks/useRecords';
import {
  hasActivity,
  holdsDate,
  monthsOfPeriod,
  type Period,
  totalsOfMonth,
} from '../../rules/history/periods';
import { entriesOfMonth, type Entry } from '../../rules/stats/entries';

interface PeriodEntries {
  entries: Entry[];
  load: HistoryLoad;
  showMore(): void;
}

/** A period's rows, newest first. A year's are read a month at a time, as the list scrolls. */
export function usePeriodEntries(period: Period): PeriodEntries {
  const data = useRecords();
  const [paging, setPaging] = useState({ period, pages: 1 });
  const pages = paging.period === period ? paging.pages : 1;
  const months = monthsOfPeriod(period)
    .filter(month => hasActivity(totalsOfMonth(data, month)))
    .reverse();
  const wanted = period.unit === 'year' ? months.slice(0, pages) : months;
  const load = useHistory({ months: wanted });
  return {
    entries: takeWhile(wanted, month => month in data.months)
      .flatMap(month => entriesOfMonth(data, month))
      .filter(({ date }) => holdsDate(period, date)),
    load,
    showMore() {
      if (load.status === 'ready' && wanted.length < months.length) {
        setPaging({ period, pages: pages + 1 });
      }
    },
  };
}
