import type { Milestone } from '../../model/awards';
import type { SessionRef } from '../../model/session';
import type { Period } from '../history/periods';

/** One thing to be proud of. */
export type Achievement = Pick<Milestone, 'kind' | 'value'> | { kind: 'badge'; badgeId: string };

/** The card that a screen asks the preview to open on. */
export type CardRequest =
  | { card: 'session'; sessions: SessionRef[] }
  | { card: 'recap'; period: Period }
  | { card: 'milestone'; achievement: Achievement }
  | { card: 'streak' }
  | { card: 'progress' };
