import { clamp } from 'es-toolkit';
import type { SessionPlan } from '../../model/session';
import { LIMITS } from '../../model/limits';

const COMPLETION_PERCENT = 80;
const OPEN_ENDED_COMPLETION_SEC = 5 * 60;
const OPEN_ENDED_CAP_SEC = 4 * 60 * 60;

export const TIMED_TYPES = ['quick', 'pad', 'street'] as const;
export const SESSION_TYPES = [...TIMED_TYPES, 'endOfDay'] as const;

export const FIVE_MINUTE_PLAN: SessionPlan = { type: 'quick', plannedMin: 5 };

type Planned = Pick<SessionPlan, 'plannedMin'>;

export interface Effort extends Planned {
  activeSec: number;
}

export const clampDuration = (minutes: number): number =>
  clamp(Math.round(minutes), LIMITS.durationMin.min, LIMITS.durationMin.max);

/** The active time at which a session ends by itself. */
export const limitSec = ({ plannedMin }: Planned): number =>
  plannedMin === null ? OPEN_ENDED_CAP_SEC : plannedMin * 60;

/** What the clock shows: time left, or time spent for End of day. */
export const clockSec = (effort: Effort): number =>
  effort.plannedMin === null ? effort.activeSec : Math.max(0, limitSec(effort) - effort.activeSec);

/** The active time from which a session counts as completed. */
export const completionSec = ({ plannedMin }: Planned): number =>
  plannedMin === null ? OPEN_ENDED_COMPLETION_SEC : (plannedMin * 60 * COMPLETION_PERCENT) / 100;

/** The one test of completion. XP, the streak, stats and badges all ask it. */
export const countsAsCompleted = (effort: Effort): boolean =>
  effort.activeSec >= completionSec(effort);
