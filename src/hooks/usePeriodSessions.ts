import { takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { keptSessions } from '../rules/history/lookup';
import { monthsOfYear, type Period, totalsOfMonth } from '../rules/history/periods';
import { monthOf } from '../rules/time/calendar';
import type { Session } from '../model/session';
import { type HistoryLoad, useHistory } from './useHistory';
import { useRecords } from './useRecords';

interface PeriodSessions {
  sessions: Session[];
  load: HistoryLoad;
  showMore(): void;
}

/** A period's sessions, newest first. A year's are read a month at a time, as the list scrolls. */
export function usePeriodSessions(period: Period): PeriodSessions {
  const data = useRecords();
  const [paging, setPaging] = useState({ period, pages: 1 });
  const pages = paging.period === period ? paging.pages : 1;
  const { unit, date } = period;
  const parts =
    unit === 'year'
      ? monthsOfYear(date)
          .filter(month => totalsOfMonth(data, month).sessionsKept > 0)
          .reverse()
      : [unit === 'day' ? date : monthOf(date)];
  const wanted = parts.slice(0, pages);
  const load = useHistory({ months: wanted.map(monthOf) });
  return {
    sessions: takeWhile(wanted, part => monthOf(part) in data.months).flatMap(part =>
      keptSessions(data, part),
    ),
    load,
    showMore() {
      if (load.status === 'ready' && pages < parts.length) setPaging({ period, pages: pages + 1 });
    },
  };
}
