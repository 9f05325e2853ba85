import { findSession } from '../rules/history/lookup';
import { activeMs, endsAt } from '../rules/session/clock';
import type { SessionRef } from '../model/session';
import type { StateKeeper } from './StateKeeper';
import type { SensorTracking } from './sensorTracking';
import { runningUntil } from './state';
import { watch } from './watch';

/** A session that ran out longer ago than this was announced by its alert, and needs no chime. */
const JUST_NOW_MS = 5000;

/** Tells the sensor, the alerts, the screen and the crash reporter what the session is doing. */
export function followSession(
  keeper: StateKeeper,
  sensor: SensorTracking,
  syncHealth: () => Promise<void>,
): void {
  const { alerts, crashReporter, device } = keeper.services;

  function sessionClosed(ref: SessionRef): void {
    const { data, now, inForeground } = keeper.current;
    const session = findSession(data, ref);
    const rings =
      session?.state === 'completed' && (!inForeground || now - session.endedAt < JUST_NOW_MS);
    void (rings ? alerts.ring() : alerts.clear());
    crashReporter.leaveBreadcrumb(
      session?.state === 'discarded' ? 'session discarded' : 'session ended',
    );
    void sensor.poll();
    void syncHealth();
  }

  watch(
    keeper,
    ({ data: { timer } }) =>
      timer.open && { id: timer.open.id, date: timer.open.date, state: timer.open.state },
    (open, previous) => {
      if (!open) return previous && sessionClosed(previous);
      if (keeper.current.phase !== 'ready') return;
      if (!previous) crashReporter.leaveBreadcrumb('session started');
      if (open.state === 'paused') crashReporter.leaveBreadcrumb('session paused');
      return previous ? sensor.poll() : sensor.request();
    },
  );

  watch(
    keeper,
    // A permission that was just granted changes what the system will show.
    state => [
      state.phase,
      state.data.timer.open?.id,
      runningUntil(state),
      state.foregroundCount,
      state.notifications,
      state.sensorAccess === 'ready',
    ],
    () => {
      const { phase, data, now } = keeper.current;
      const { open } = data.timer;
      if (phase !== 'ready' || !open) return;
      const { type, plannedMin } = open;
      void alerts.show({ type, plannedMin, activeMs: activeMs(open, now), endsAt: endsAt(open) });
    },
  );

  watch(
    keeper,
    ({ phase, data: { timer } }) => phase === 'closed' || (!timer.open && !timer.summary),
    isIdle => isIdle && alerts.clear(),
  );

  watch(
    keeper,
    ({ phase, data, inForeground }) =>
      phase === 'ready' && inForeground && data.settings.walkingPadMode && data.timer.open !== null,
    awake => device.keepScreenAwake(awake),
  );
}
