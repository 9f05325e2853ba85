import type { Milestone } from '../../model/awards';
import type { Records } from '../../model/records';
import type { SessionRef } from '../../model/session';
import { keptSessions } from '../history/lookup';
import type { Period } from '../history/periods';
import { refOf } from '../session/finished';

/** One thing to be proud of. */
export type Achievement = Pick<Milestone, 'kind' | 'value'> | { kind: 'badge'; badgeId: string };

/** The card that a screen asks the preview to open on. */
export type CardRequest =
  | { card: 'session'; sessions: SessionRef[] }
  | { card: 'recap'; period: Period }
  | { card: 'milestone'; achievement: Achievement }
  | { card: 'streak' }
  | { card: 'progress' };

const ALWAYS_ON_OFFER: CardRequest[] = [{ card: 'progress' }, { card: 'streak' }];

/** The card that was asked for, or else today's last session, beside the two that always exist. */
export function cardsOnOffer(data: Records, asked: CardRequest, today: string): CardRequest[] {
  if (!ALWAYS_ON_OFFER.some(({ card }) => card === asked.card)) return [asked, ...ALWAYS_ON_OFFER];
  const latest = keptSessions(data, today).find(session => session.xpAwarded > 0);
  return latest
    ? [{ card: 'session', sessions: [refOf(latest)] }, ...ALWAYS_ON_OFFER]
    : ALWAYS_ON_OFFER;
}
