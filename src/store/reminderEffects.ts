import { pick } from 'es-toolkit';
import { dayOf } from '../rules/history/lookup';
import type { Core } from './Core';
import { runningUntil } from './state';
import { watch } from './watch';

const REMINDER_SETTINGS = [
  'remindersOn',
  'workStart',
  'workEnd',
  'workDays',
  'reminderIntervalMin',
] as const;

/** Schedules the reminders again whenever anything that they depend on changes. */
export function followReminders(core: Core): void {
  const { reminders } = core.services;
  watch(
    core,
    state => {
      const { data, today } = state;
      const isAtRisk = data.progress.streakDays > 0 && dayOf(data, today).sessionsCompleted === 0;
      return {
        ...pick(state, ['phase', 'today', 'visits', 'notifications']),
        zone: state.region.zone,
        settings: pick(data.settings, REMINDER_SETTINGS),
        quietUntil: runningUntil(state),
        streakAtRisk: isAtRisk ? data.progress.streakDays : null,
      };
    },
    ({ phase, settings, quietUntil, streakAtRisk }) => {
      if (phase === 'onboarding' || phase === 'closed') void reminders.cancelAll();
      if (phase !== 'ready') return;
      const now = core.moment;
      const quiet = quietUntil === null ? null : { from: now.at, to: quietUntil };
      void reminders.scheduleWindow({ ...settings, now, quiet, streakAtRisk });
    },
  );
}
