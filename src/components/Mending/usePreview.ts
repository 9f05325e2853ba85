import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { type HistoryLoad, useHistory } from '../../hooks/useHistory';
import type { Session } from '../../model/session';
import { foresee, type Foresight, type ReadAhead } from '../../rules/mending/foresee';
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

/** The health store's counts for the draft's hours, once it has given them. */
function useHealthRead(draft: Session | null): ReadAhead | null {
  const { previewWithHealth } = useActions();
  const [answer, setAnswer] = useState<{ hours: string | null; read: ReadAhead }>();
  const hours = draft && hoursOf(draft);

  const ask = useEffectEvent(async () => draft && previewWithHealth(draft));
  useEffect(() => {
    let isWanted = true;
    void ask().then(read => isWanted && read && setAnswer({ hours, read }));
    return () => void (isWanted = false);
  }, [hours]);

  return answer?.hours === hours ? answer.read : null;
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
