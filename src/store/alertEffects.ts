import { stageClock } from '../rules/session/stages';
import { BY_VALUE } from './state';
import type { StateKeeper } from './StateKeeper';

/** A stage that ran out longer ago than this was announced by its alert, and needs no chime. */
const JUST_NOW_MS = 5000;

/** Keeps the alerts and the countdown outside the app in line with the timer. */
export function followAlerts(keeper: StateKeeper): void {
  const { alerts } = keeper.services;

  keeper.onEvents(events => {
    const { now, inForeground, timerStatus } = keeper.current;
    const ending = events.flatMap(event => (event.kind === 'timeUp' ? event.ending : [])).at(-1);
    if (ending && (!inForeground || now - ending.at < JUST_NOW_MS)) return alerts.ring();
    const hasEnded = events.some(({ kind }) => kind === 'sessionEnded');
    return hasEnded && !timerStatus && alerts.clear();
  });

  keeper.state.subscribe(
    // A permission that was just granted changes what the system will show.
    state => [
      state.phase,
      state.timerStatus,
      state.foregroundCount,
      state.notifications,
      state.sensorAccess === 'ready',
    ],
    () => {
      const { phase, timerStatus, now } = keeper.current;
      if (phase !== 'ready' || !timerStatus) return;
      const { type, stage, endsAt } = timerStatus;
      const activeMs = stageClock(timerStatus, now).elapsedMs;
      void alerts.show({ type, plannedMin: stage.minutes, activeMs, endsAt });
    },
    BY_VALUE,
  );

  keeper.state.subscribe(
    ({ phase, data: { timer } }) => phase === 'closed' || (!timer.block && !timer.summary),
    isIdle => isIdle && alerts.clear(),
  );
}
