import type { Records } from '../../model/records';
import type { Session } from '../../model/session';
import { dayOf } from '../history/lookup';
import { XP } from './xp';

/** The goal's XP, when this session crossed it. */
export const goalXpOf = (data: Records, session: Session): number =>
  dayOf(data, session.date).goalSessionId === session.id ? XP.dailyGoal : 0;

/** A session's one XP figure, for every screen, card and file. */
export const xpGainedBy = (data: Records, session: Session): number =>
  session.xpAwarded + goalXpOf(data, session);
