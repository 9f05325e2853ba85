import { useEffect, useEffectEvent, useState } from 'react';
import { useActions, useAppState } from '../contexts/StoreContext';
import type { HistoryRequest } from '../model/records';

export interface HistoryLoad {
  status: 'loading' | 'ready' | 'failed';
  retry(): void;
}

/** Brings a part of the history into memory. */
export function useHistory(request: HistoryRequest): HistoryLoad {
  const { loadHistory } = useActions();
  const missing = useAppState(({ data }) =>
    [
      ...request.months.filter(month => !data.months[month]),
      ...(request.years ?? []).filter(year => !data.years[year]),
    ].join(),
  );
  const [failed, setFailed] = useState<string | null>(null);

  async function load(): Promise<void> {
    setFailed(null);
    if (!(await loadHistory(request))) setFailed(missing);
  }
  const loadMissing = useEffectEvent(load);
  useEffect(() => {
    if (missing) void loadMissing();
  }, [missing]);

  const pending = failed === missing ? 'failed' : 'loading';
  return { status: missing ? pending : 'ready', retry: () => void load() };
}
