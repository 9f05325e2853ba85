import { difference, intersection } from 'es-toolkit';
import { reminderText } from '../../../src/format/notificationText';
import type { PlannedReminder } from '../../../src/rules/reminders/reminderPlans';
import { LIMITS } from '../../../src/model/limits';
import { MINUTE_MS } from '../../../src/rules/time/calendar';
import type { ReminderScheduler, ReminderSettings } from '../../../src/services/ReminderScheduler';
import { AlarmType, AndroidCategory, RepeatFrequency, notifee, type Notification } from './notifee';
import { permissionState, requestPermission } from './permission';
import { postAt, shownIds } from './posting';
import { reminderQueue as inOrder } from './queues';
import { reminderPlan } from './reminderPlan';

const ID_PREFIX = 'reminder-';

/** Gone before the next one arrives, so that they never pile up. */
const SHOWN_FOR_MS = LIMITS.reminderIntervalMin.min * MINUTE_MS;

let newestSettings: ReminderSettings | null = null;

/** A force stop wipes Android's alarms but not Notifee's list, so that list alone is no proof. */
let postedSinceLaunch: string[] = [];

/**
 * The id holds all that sets a reminder apart, so an unchanged id needs no work. The zone is part
 * of that, since iOS keeps the time on the clock and not the instant.
 */
const idOf = ({ at, kind, streakDays }: PlannedReminder, zone: string): string =>
  `${ID_PREFIX}${at}-${zone}-${kind}-${streakDays ?? 'plain'}`;

export const isReminder = (id: string): boolean => id.startsWith(ID_PREFIX);

function postReminder(id: string, reminder: PlannedReminder): Promise<void> {
  const { at, kind, staleAt } = reminder;
  return postAt(
    'reminders',
    {
      id,
      ...reminderText(reminder, kind === 'last'),
      data: kind === 'weekly' ? {} : { staleAt: String(staleAt) },
      android: { category: AndroidCategory.REMINDER, timeoutAfter: SHOWN_FOR_MS },
    },
    {
      at,
      exactAlarm: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
      repeatFrequency: kind === 'weekly' ? RepeatFrequency.WEEKLY : undefined,
    },
  );
}

/** After a reboot Android delivers the one-offs that it missed, at whatever hour. */
export async function dismissIfStale({ id, data }: Notification = {}): Promise<void> {
  if (id && Date.now() >= Number(data?.staleAt)) await notifee.cancelDisplayedNotification(id);
}

async function rebuild(settings: ReminderSettings): Promise<void> {
  const isSuperseded = (): boolean => settings !== newestSettings;
  const pending = (await notifee.getTriggerNotificationIds()).filter(isReminder);
  if (isSuperseded()) return;

  const plan = new Map(reminderPlan(settings).map(each => [idOf(each, settings.now.zone), each]));
  const unwanted = difference(pending, [...plan.keys()]);
  // Cancelling comes first, so that old and new together never pass the system's limit.
  await notifee.cancelTriggerNotifications(unwanted);
  postedSinceLaunch = intersection(postedSinceLaunch, pending);

  // One at a time, so that a session's end alert never queues behind them in the native module.
  for (const [id, reminder] of plan) {
    if (isSuperseded()) return;
    if (reminder.at <= Date.now() || postedSinceLaunch.includes(id)) continue;
    await postReminder(id, reminder);
    postedSinceLaunch.push(id);
  }
}

async function cancelPendingAndShown(): Promise<void> {
  const pending = await notifee.getTriggerNotificationIds();
  await notifee.cancelAllNotifications([...pending, ...(await shownIds())].filter(isReminder));
}

export const reminders: ReminderScheduler = {
  scheduleWindow(settings) {
    newestSettings = settings;
    return inOrder(() => rebuild(settings));
  },
  cancelAll() {
    newestSettings = null;
    return inOrder(cancelPendingAndShown);
  },
  permissionState,
  requestPermission,
};
