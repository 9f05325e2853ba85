import type { AppData } from '../../model/records';
import type { Session } from '../../model/session';
import { type Badge, badgesWithIds } from '../badges/catalog';
import { XP } from '../experience/xp';
import { dayOf } from '../history/lookup';
import { datesTouched } from '../session/finished';

/** The goal's XP, when this session crossed it. One that spans midnight can cross two. */
export const goalXpOf = (data: AppData, session: Session): number =>
  datesTouched(session).filter(date => dayOf(data, date).goalSessionId === session.id).length *
  XP.dailyGoal;

export function rewardsOf(
  { awards }: AppData,
  session: Session,
): { level: number | null; badges: Badge[] } {
  const isOurs = ({ sessionId }: { sessionId: string | null }): boolean => sessionId === session.id;
  return {
    level: awards.levelUps.filter(isOurs).at(-1)?.level ?? null,
    badges: badgesWithIds(awards.badges.filter(isOurs).map(badge => badge.badgeId)),
  };
}

export const xpGainedBy = (data: AppData, session: Session): number =>
  session.xpAwarded + goalXpOf(data, session);
