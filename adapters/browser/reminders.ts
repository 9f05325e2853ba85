import { reminderText } from '../../src/format/notificationText';
import { upcomingReminders, type Reminder } from '../../src/rules/reminders/upcomingReminders';
import { MINUTE_MS } from '../../src/rules/time/calendar';
import type { ReminderScheduler } from '../../src/services/ReminderScheduler';
import { createNotifier, notificationPermission } from './notifier';

/** Timers stand still while a laptop sleeps, so one long wait would overshoot. */
const LONGEST_WAIT_MS = MINUTE_MS;
/** A new schedule follows a launch or a tap, whose screen should not wait for it. */
const AFTER_PAINT_MS = 500;

const notifier = createNotifier('reminder');
let timer: ReturnType<typeof setTimeout> | undefined;

function remindWhenDue(later: Iterator<Reminder, undefined>, next = later.next().value): void {
  clearTimeout(timer);
  const now = Date.now();
  for (; next && next.at <= now; next = later.next().value) {
    if (now < next.staleAt) void notifier.show(reminderText(next));
  }
  if (!next) return;
  timer = setTimeout(() => remindWhenDue(later, next), Math.min(next.at - now, LONGEST_WAIT_MS));
}

/** A page cannot schedule with the system, so these last only while its tab is open. */
export const reminders: ReminderScheduler = {
  async scheduleWindow(settings) {
    clearTimeout(timer);
    timer = setTimeout(() => remindWhenDue(upcomingReminders(settings)), AFTER_PAINT_MS);
  },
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
