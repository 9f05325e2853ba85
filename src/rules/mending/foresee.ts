import type { AppData } from '../../model/records';
import type { Session } from '../../model/session';
import { goalXpOf, xpGainedBy } from '../experience/sessionXp';
import { findSession } from '../history/lookup';
import { type DayReading, fileReadings, fileRereads } from '../steps/healthSync';
import { type ReadPiece, stepsIn } from '../steps/pieces';
import type { Moment } from '../time/calendar';
import { fileMended } from './mend';

export interface Foresight {
  session: Session;
  /** Its one XP figure, and the goal's part in that. */
  xp: number;
  goalXp: number;
}

/** What the sync after a save would read: the draft's own time, and the days around it. */
export interface ReadAhead {
  pieces: ReadPiece[];
  days: DayReading[];
}

function synced(guessed: AppData, { pieces, days }: ReadAhead, now: Moment): AppData {
  const { data } = fileRereads(guessed, slice => stepsIn(pieces, slice), now);
  return fileReadings(data, days, data.healthSync, now).data;
}

/** What a walk or an edit will come to, found by filing it in a copy of the data. */
export function foresee(
  data: AppData,
  draft: Session,
  read: ReadAhead | null,
  now: Moment,
): Foresight {
  const guessed = fileMended(data, draft, now).data;
  const isReread = read && guessed.healthSync.rereads.some(({ id }) => id === draft.id);
  const filed = isReread ? synced(guessed, read, now) : guessed;
  const session = findSession(filed, draft) ?? draft;
  return { session, xp: xpGainedBy(filed, session), goalXp: goalXpOf(filed, session) };
}
