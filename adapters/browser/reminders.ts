import { reminderText } from '../../src/format/notificationText';
import { upcomingReminders, type Reminder } from '../../src/rules/reminders/upcomingReminders';
import { MINUTE_MS } from '../../src/rules/time/calendar';
import type { ReminderScheduler, ReminderSettings } from '../../src/services/ReminderScheduler';
import { createNotifier, notificationPermission } from './notifier';

/** Timers stand still while a laptop sleeps, so one long wait would overshoot. */
const LONGEST_WAIT_MS = MINUTE_MS;

const notifier = createNotifier('reminder');
let timer: ReturnType<typeof setTimeout> | undefined;

function awaitNext(queue: Reminder[], settings: ReminderSettings): void {
  clearTimeout(timer);
  const [next] = queue;
  if (!next) return;
  const waitMs = Math.min(next.at - Date.now(), LONGEST_WAIT_MS);
  timer = setTimeout(() => remindIfDue(queue, settings), waitMs);
}

function remindIfDue(queue: Reminder[], settings: ReminderSettings): void {
  const now = { ...settings.now, at: Date.now() };
  const due = queue.find(({ at, staleAt }) => at <= now.at && now.at < staleAt);
  if (due) void notifier.show(reminderText(due));

  const rest = queue.filter(({ at }) => at > now.at);
  awaitNext(
    rest.length > 0 ? rest : upcomingReminders({ ...settings, now, streakAtRisk: null }),
    settings,
  );
}

/** A page cannot schedule with the system, so these last only while its tab is open. */
export const reminders: ReminderScheduler = {
  scheduleWindow: async settings => awaitNext(upcomingReminders(settings), settings),
  async cancelAll() {
    clearTimeout(timer);
    await notifier.dismiss();
  },
  permissionState: async () => notificationPermission(),
  async requestPermission() {
    if (notificationPermission() === 'unasked') await Notification.requestPermission();
    return notificationPermission();
  },
};
