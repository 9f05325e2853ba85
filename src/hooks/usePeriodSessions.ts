import { takeWhile } from 'es-toolkit';
import { useState } from 'react';
import type { Session } from '../model/session';
import { keptSessions } from '../rules/history/lookup';
import { holdsDate, monthsOfPeriod, type Period, totalsOfMonth } from '../rules/history/periods';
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
  const months = monthsOfPeriod(period)
    .filter(month => totalsOfMonth(data, month).sessionsKept > 0)
    .reverse();
  const wanted = period.unit === 'year' ? months.slice(0, pages) : months;
  const load = useHistory({ months: wanted });
  return {
    sessions: takeWhile(wanted, month => month in data.months)
      .flatMap(month => keptSessions(data, month))
      .filter(session => holdsDate(period, session.date)),
    load,
    showMore() {
      if (load.status === 'ready' && wanted.length < months.length) {
        setPaging({ period, pages: pages + 1 });
      }
    },
  };
}
