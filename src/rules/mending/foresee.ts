import type { AppData } from '../../model/records';
import type { Session } from '../../model/session';
import { goalXpOf, xpGainedBy } from '../experience/sessionXp';
import { findSession } from '../history/lookup';
import { healthCountIn } from '../session/finished';
import { fileRereads } from '../steps/healthSync';
import type { Moment } from '../time/calendar';
import { fileMended } from './mend';

export interface Foresight {
  session: Session;
  /** Its one XP figure, and the goal's part in that. */
  xp: number;
  goalXp: number;
}

/**
 * What a walk or an edit will come to, found by filing it in a copy of the data. `read` is the same
 * hours with the health store's counts, where it gave any.
 */
export function foresee(
  data: AppData,
  draft: Session,
  read: Session | null,
  now: Moment,
): Foresight {
  const guessed = fileMended(data, draft, now).data;
  const isReread = read && guessed.healthSync.rereads.some(({ id }) => id === draft.id);
  const filed = isReread
    ? fileRereads(guessed, slice => healthCountIn(read, slice), now).data
    : guessed;
  const session = findSession(filed, draft) ?? draft;
  return { session, xp: xpGainedBy(filed, session), goalXp: goalXpOf(filed, session) };
}
