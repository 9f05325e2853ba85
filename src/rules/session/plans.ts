import { clamp } from 'es-toolkit';
import { LIMITS } from '../../model/limits';
import type { SessionBasics, SessionPlan } from '../../model/session';

const COMPLETION_PERCENT = 80;
const OVERTIME_STEP_MIN = 5;

export const TIMED_TYPES = ['quick', 'pad', 'street'] as const;
export const SESSION_TYPES = [...TIMED_TYPES, 'endOfDay'] as const;

export const FIVE_MINUTE_PLAN: SessionPlan = { type: 'quick', plannedMin: 5 };

type Planned = Pick<SessionPlan, 'plannedMin'>;

export interface Effort extends Planned {
  activeSec: number;
}

export const clampDuration = (minutes: number): number =>
  clamp(Math.round(minutes), LIMITS.durationMin.min, LIMITS.durationMin.max);

/** A countdown's minutes after "+5 min". They stay the same once it is as long as it can be. */
export const lengthened = (minutes: number): number => clampDuration(minutes + OVERTIME_STEP_MIN);

/** The active time at which a session ends by itself. */
export const limitSec = (session: Pick<SessionBasics, 'plannedMin' | 'overtimeMin'>): number =>
  ((session.plannedMin ?? LIMITS.walkMin.max) + session.overtimeMin) * 60;

/** The active time from which a session counts as completed. */
export const completionSec = ({ plannedMin }: Planned): number =>
  plannedMin === null ? LIMITS.walkMin.min * 60 : (plannedMin * 60 * COMPLETION_PERCENT) / 100;

/** The one test of completion. XP, the streak, stats and badges all ask it. */
export const countsAsCompleted = (effort: Effort): boolean =>
  effort.activeSec >= completionSec(effort);
