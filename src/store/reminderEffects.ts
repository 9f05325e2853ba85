import { reminderTimes } from '../rules/reminders/reminderTimes';
import { streakAtRisk } from '../rules/reminders/streakAtRisk';
import { isUndecided, renewalCauses } from './notificationRenewal';
import { BY_VALUE } from './state';
import type { StateKeeper } from './StateKeeper';

/** Schedules the reminders again whenever anything that they depend on changes. */
export function followReminders(keeper: StateKeeper): void {
  const { reminders } = keeper.services;

  async function renew(): Promise<void> {
    const { phase, data, timerStatus } = keeper.current;
    if (isUndecided(keeper.current)) return;
    if (phase !== 'ready') return reminders.cancelAll();
    await reminders.scheduleWindow({
      ...reminderTimes(data, timerStatus),
      now: keeper.moment,
      inBlock: (timerStatus?.rounds ?? 1) > 1,
      streakAtRisk: streakAtRisk(data, timerStatus?.endings ?? [], keeper.moment),
    });
  }

  keeper.state.subscribe(
    state => {
      const { data, timerStatus, today } = state;
      const streak = [today, data.daysOff.log, data.pastRuns, data.progress.recentRuns];
      return [reminderTimes(data, timerStatus), timerStatus?.rounds, streak, renewalCauses(state)];
    },
    renew,
    BY_VALUE,
  );
}
