import { pick } from 'es-toolkit';
import { dayOf } from '../rules/history/lookup';
import type { StateKeeper } from './StateKeeper';
import { BY_VALUE } from './state';

const REMINDER_SETTINGS = [
  'remindersOn',
  'workStart',
  'workEnd',
  'workDays',
  'reminderIntervalMin',
] as const;

/** Schedules the reminders again whenever anything that they depend on changes. */
export function followReminders(keeper: StateKeeper): void {
  const { reminders } = keeper.services;
  keeper.state.subscribe(
    state => {
      const { data, today } = state;
      const isAtRisk = data.progress.streakDays > 0 && dayOf(data, today).sessionsCompleted === 0;
      return {
        ...pick(state, ['phase', 'today', 'foregroundCount', 'notifications']),
        zone: state.region.zone,
        settings: pick(data.settings, REMINDER_SETTINGS),
        quietUntil: state.timerStatus?.endings.at(-1)?.at ?? null,
        streakAtRisk: isAtRisk ? data.progress.streakDays : null,
      };
    },
    ({ phase, settings, quietUntil, streakAtRisk }) => {
      if (phase === 'onboarding' || phase === 'closed') void reminders.cancelAll();
      if (phase !== 'ready') return;
      const now = keeper.moment;
      const quiet = quietUntil === null ? null : { from: now.at, to: quietUntil };
      void reminders.scheduleWindow({ ...settings, now, quiet, streakAtRisk });
    },
    BY_VALUE,
  );
}
