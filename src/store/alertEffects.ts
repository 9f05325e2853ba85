import { isJudged } from '../rules/awards/judgement';
import type { AppEvent } from '../rules/events';
import type { Ending, TimerStatus } from '../rules/session/stages';
import { isUndecided, renewalCauses } from './notificationRenewal';
import { type AppState, BY_VALUE } from './state';
import type { StateKeeper } from './StateKeeper';

/** A user who opens the app later than this after an end can see it, and needs no chime. */
const JUST_NOW_MS = 5000;

const lastEndingIn = (events: AppEvent[]): Ending | undefined =>
  events.flatMap(event => (event.kind === 'timeUp' ? event.ending : [])).at(-1);

const statusOf = ({ phase, timerStatus }: AppState): TimerStatus | null =>
  phase === 'ready' ? timerStatus : null;

const awaitsLastRead = ({ data }: AppState): boolean =>
  data.timer.closing.some(({ id, spans }) => !isJudged(data, id) && !spans.at(-1)?.isFinal);

/** Keeps the alerts and the countdown outside the app in line with the timer. */
export function followAlerts(keeper: StateKeeper): void {
  const { alerts } = keeper.services;

  // First, so that an end is told before the new schedule cancels its alert.
  keeper.state.subscribe(({ phase, timerStatus, events, now, inForeground }, before) => {
    if (timerStatus === before.timerStatus) return;
    const ending = events === before.events ? undefined : lastEndingIn(events);
    if (ending && (!inForeground || now - ending.at < JUST_NOW_MS)) void alerts.ring(ending);
    // Any other move of the timer makes the last alert's words untrue.
    if (!ending && phase === 'ready') void alerts.dismiss();
  });

  keeper.state.subscribe(
    state => [statusOf(state)?.endings, renewalCauses(state)],
    () => isUndecided(keeper.current) || alerts.schedule(statusOf(keeper.current)?.endings ?? []),
    BY_VALUE,
  );

  keeper.state.subscribe(
    state => {
      const status = statusOf(state);
      // The step service has to outlast the block, until its last read has answered.
      if (isUndecided(state) || (!status && awaitsLastRead(state))) return null;
      return { status, causes: status && [renewalCauses(state), state.sensorAccess === 'ready'] };
    },
    wanted => wanted && alerts.show(wanted.status),
    BY_VALUE,
  );

  keeper.state.subscribe(
    state => (statusOf(state) ? [state.timerStatus, state.now] : null),
    () => alerts.showClock(statusOf(keeper.current), keeper.current.now),
    BY_VALUE,
  );

  keeper.state.subscribe(
    ({ phase, data: { timer } }) => phase === 'closed' || (!timer.block && !timer.summary),
    isIdle => isIdle && alerts.dismiss(),
  );
}
