import { remove } from 'es-toolkit';
import type { Reminder } from '../../src/rules/reminders/upcomingReminders';
import type {
  NotificationPermission,
  ReminderScheduler,
} from '../../src/services/ReminderScheduler';
import { twoWeeksOfReminders } from './reminderSettings';

export interface RecordedReminders extends ReminderScheduler {
  /** Asking turns "unasked" into "granted". Set "denied" for a user who refuses. */
  permission: NotificationPermission;
  /** The next two weeks, in order. */
  scheduled: Reminder[];
  delivered: Reminder[];
  /** Fires every reminder due by then, and gives those that the user saw. */
  fireDue(now: number): Reminder[];
}

export function createRecordedReminders(): RecordedReminders {
  const recorder: RecordedReminders = {
    permission: 'unasked',
    scheduled: [],
    delivered: [],
    fireDue(now) {
      const due = remove(recorder.scheduled, ({ at }) => at <= now);
      const seen = recorder.permission === 'granted' ? due : [];
      recorder.delivered.push(...seen);
      return seen;
    },
    async scheduleWindow(settings) {
      recorder.scheduled = twoWeeksOfReminders(settings);
    },
    async cancelAll() {
      recorder.scheduled = [];
    },
    permissionState: async () => recorder.permission,
    async requestPermission() {
      if (recorder.permission === 'unasked') recorder.permission = 'granted';
      return recorder.permission;
    },
  };
  return recorder;
}
