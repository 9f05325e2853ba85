import type { AppData } from '../../model/records';
import type { OpenSession, SessionPlan, Timer } from '../../model/session';
import { fileSession } from '../history/ledger';
import { followBelt } from '../steps/belt';
import { isEveOfDayOff } from '../streak/daysOff';
import { streakOf } from '../streak/streak';
import { dateOf, type Moment } from '../time/calendar';
import { openSession, pause } from './clock';
import { discard, finish } from './finished';
import { clampDuration } from './plans';

export const withTimer = (data: AppData, change: Partial<Timer>): AppData => ({
  ...data,
  timer: { ...data.timer, ...change },
});

export function withOpen(data: AppData, change: (open: OpenSession) => OpenSession): AppData {
  const open = data.timer.open && change(data.timer.open);
  return open === data.timer.open ? data : withTimer(data, { open });
}

export interface StartRequest {
  id: string;
  plan: SessionPlan;
  isBreak: boolean;
}

export function startSession(data: AppData, request: StartRequest, now: Moment): AppData {
  if (data.timer.open) return data;
  const { id, isBreak } = request;
  const { type, plannedMin } = request.plan;
  const plan = { type, plannedMin: plannedMin === null ? null : clampDuration(plannedMin) };
  const open = openSession({ id, ...plan, isBreak, strideCm: data.settings.strideCm }, now);
  return withTimer(data, {
    open: followBelt(open, data.settings, now.at),
    summary: null,
    lastPlan: isBreak ? data.timer.lastPlan : plan,
  });
}

/** Awards the open session as of `endedAt`, which may be long past, and queues its Summary. */
export function endSession(
  data: AppData,
  now: Moment,
  { endedAt, hasSensor }: { endedAt: number; hasSensor: boolean },
): AppData {
  const { open, awaitingSensor } = data.timer;
  if (!open) return data;
  const { settings } = data;
  const today = dateOf(now);
  const session = finish(open, endedAt, settings.stepSource);
  const filed = withTimer(fileSession(data, session, today), { open: null });
  const streak = streakOf(filed, today);
  const offersDaysOff =
    streak.days > 0 && !settings.daysOffOffered && isEveOfDayOff(settings, today);
  return withTimer(
    offersDaysOff ? { ...filed, settings: { ...settings, daysOffOffered: true } } : filed,
    {
      awaitingSensor: hasSensor ? [...awaitingSensor, pause(open, endedAt)] : awaitingSensor,
      summary: {
        id: session.id,
        date: session.date,
        litStreak: streak.daysCounted > streakOf(data, today).daysCounted,
        offersDaysOff,
      },
    },
  );
}

export function discardSession(data: AppData, now: Moment): AppData {
  if (!data.timer.open) return data;
  const session = discard(finish(data.timer.open, now.at, data.settings.stepSource));
  return withTimer(fileSession(data, session, dateOf(now)), { open: null });
}
