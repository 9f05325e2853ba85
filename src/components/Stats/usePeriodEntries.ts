import { useMemo, useState } from 'react';
import { type HistoryLoad, useHistory } from '../../hooks/useHistory';
import { useRecords } from '../../hooks/useRecords';
import type { Period } from '../../rules/history/periods';
import { type Entry, listing } from '../../rules/stats/entries';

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
  const { entries, months, hasMore } = useMemo(
    () => listing(data, period, pages),
    [data, period, pages],
  );
  const load = useHistory({ months });
  return {
    entries,
    load,
    showMore() {
      if (load.status === 'ready' && hasMore) {
        setPaging({ period, pages: pages + 1 });
      }
    },
  };
}
