import { difference, intersection } from 'es-toolkit';
import { oneAtATime } from '../../../src/async/oneAtATime';
import { reminderText } from '../../../src/format/notificationText';
import type { PlannedReminder } from '../../../src/rules/reminders/reminderPlans';
import { LIMITS } from '../../../src/model/limits';
import { MINUTE_MS } from '../../../src/rules/time/calendar';
import type { ReminderScheduler, ReminderSettings } from '../../../src/services/ReminderScheduler';
import { AlarmType, AndroidCategory, RepeatFrequency, notifee } from './notifee';
import { permissionState, requestPermission } from './permission';
import { postAt } from './posting';
import { reminderPlan } from './reminderPlan';

const ID_PREFIX = 'reminder-';

/** Gone before the next one arrives, so that they never pile up. */
const SHOWN_FOR_MS = LIMITS.reminderIntervalMin.min * MINUTE_MS;

const inOrder = oneAtATime();
let newestSettings: ReminderSettings | null = null;

/** A force stop wipes Android's alarms but not Notifee's list, so that list alone is no proof. */
let postedSinceLaunch: string[] = [];

/** The id holds all that sets a reminder apart, so an unchanged id needs no work. */
const idOf = ({ at, repeatsWeekly, streakDays }: PlannedReminder): string =>
  `${ID_PREFIX}${at}-${repeatsWeekly ? 'weekly' : 'once'}-${streakDays ?? 'plain'}`;

const remindersAmong = (ids: string[]): string[] => ids.filter(id => id.startsWith(ID_PREFIX));

const postReminder = (reminder: PlannedReminder): Promise<void> =>
  postAt(
    'reminders',
    {
      id: idOf(reminder),
      ...reminderText(reminder),
      android: { category: AndroidCategory.REMINDER, timeoutAfter: SHOWN_FOR_MS },
    },
    {
      at: reminder.at,
      exactAlarm: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
      repeatFrequency: reminder.repeatsWeekly ? RepeatFrequency.WEEKLY : undefined,
    },
  );

async function rebuild(settings: ReminderSettings): Promise<void> {
  const isSuperseded = (): boolean => settings !== newestSettings;
  const pending = remindersAmong(await notifee.getTriggerNotificationIds());
  if (isSuperseded()) return;

  const plan = reminderPlan(settings);
  const unwanted = difference(pending, plan.map(idOf));
  // Cancelling comes first, so that old and new together never pass the system's limit.
  await notifee.cancelTriggerNotifications(unwanted);
  postedSinceLaunch = intersection(postedSinceLaunch, pending);

  // One at a time, so that a session's end alert never queues behind them in the native module.
  for (const reminder of plan) {
    if (isSuperseded()) return;
    if (reminder.at <= Date.now() || postedSinceLaunch.includes(idOf(reminder))) continue;
    await postReminder(reminder);
    postedSinceLaunch.push(idOf(reminder));
  }
}

async function cancelPendingAndShown(): Promise<void> {
  const pending = await notifee.getTriggerNotificationIds();
  const shown = (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
  await notifee.cancelAllNotifications(remindersAmong([...pending, ...shown]));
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
