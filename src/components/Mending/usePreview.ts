import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { type HistoryLoad, useHistory } from '../../hooks/useHistory';
import type { Session } from '../../model/session';
import { foresee, type Foresight } from '../../rules/mending/foresee';
import { historyNear, problemWith } from '../../rules/mending/problems';
import { MINUTE_MS, type Moment } from '../../rules/time/calendar';
import { problemText } from './problemText';

export interface Preview {
  history: HistoryLoad;
  problem: string | null;
  /** Null for as long as the draft cannot be saved. */
  foresight: Foresight | null;
}

/** Typed times are whole minutes, so a tick between two need not render anything. */
export const useThisMinute = (): Moment =>
  useAppState(
    useShallow(({ now, region }) => ({ at: now - (now % MINUTE_MS), zone: region.zone })),
  );

const hoursOf = (session: Session): string => `${session.startedAt} ${session.endedAt}`;

/** The draft's hours with the health store's counts, once it has given them. */
function useHealthRead(draft: Session | null): Session | null {
  const { previewWithHealth } = useActions();
  const [read, setRead] = useState<Session | null>(null);
  const hours = draft && hoursOf(draft);

  const ask = useEffectEvent(async () => {
    const answer = draft && (await previewWithHealth(draft));
    return answer === draft ? null : answer;
  });
  useEffect(() => {
    let isWanted = true;
    void ask().then(answer => isWanted && setRead(answer));
    return () => void (isWanted = false);
  }, [hours]);

  return read && hoursOf(read) === hours ? read : null;
}

/** What saving a draft of this date would do. The draft is null while a field cannot be read. */
export function usePreview(date: string, draft: Session | null): Preview {
  const formats = useFormats();
  const data = useAppState(state => state.data);
  const now = useThisMinute();
  const history = useHistory(historyNear(date));
  const checked = history.status === 'ready' ? draft : null;
  const problem =
    checked && problemWith(checked, { months: data.months, open: data.timer.open, now });
  const sound = problem ? null : checked;
  const read = useHealthRead(sound);
  return {
    history,
    problem: problem && problemText(problem, checked, formats),
    foresight: sound && foresee(data, sound, read, now),
  };
}
