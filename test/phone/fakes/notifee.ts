/**
 * Stands in for @notifee/react-native. The library's own JavaScript runs, with all its validation,
 * over a native module that plays the phone's notification system.
 */
import type * as Library from '@notifee/react-native';
import { maxBy, omit, sortBy } from 'es-toolkit';
import { NativeModules, Platform } from 'react-native';
import { DAY_MS, HOUR_MS } from '../../../src/rules/time/calendar';
import { fakeAppState } from './appState';
import { resettable } from './resettable';
import { fakeStepCounter } from './stepCounter';

type Notification = Library.Notification & { id: string };
type Listener = (event: Library.Event) => unknown;

interface Pending {
  notification: Notification;
  trigger: Library.TimestampTrigger;
  /** When the system will fire it. Infinity for an alarm that was lost. */
  firesAt: number;
}

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
const WEEK_MS = 7 * DAY_MS;
const isIos = Platform.OS === 'ios';

const state = resettable(() => ({
  permission: 'unasked' as 'unasked' | 'granted' | 'denied',
  userAllows: true,
  allowsExactAlarms: true,
  pending: new Map<string, Pending>(),
  shown: new Map<string, Notification>(),
  /** Every notification that made a sound, in order. */
  sounded: [] as (Notification & { sound: string; at: number })[],
  channels: new Map<string, Library.AndroidChannel>(),
  isServiceRunning: false,
  /** Settles when the app ends its foreground service's task. */
  serviceTask: undefined as Promise<void> | undefined,
  hasCrashed: false,
  triggersCreated: 0,
}));

let foregroundListener: Listener | undefined;
let backgroundListener: Listener | undefined;
let serviceRunner: ((notification: Notification) => Promise<void>) | undefined;
let isHandlingButton = false;

async function emit(type: Library.EventType, detail: Library.EventDetail) {
  await (fakeAppState.isBackground() ? backgroundListener : foregroundListener)?.({ type, detail });
}

function soundOf({ id, ios, android }: Notification) {
  if (isIos) {
    return (fakeAppState.isBackground() || ios?.foregroundPresentationOptions?.sound) && ios?.sound;
  }
  const isQuietUpdate = android?.onlyAlertOnce && state.shown.has(id);
  return !isQuietUpdate && state.channels.get(android!.channelId!)?.sound;
}

async function present(notification: Notification) {
  const hasChannel = isIos || state.channels.has(notification.android!.channelId!);
  if (state.permission === 'granted' && hasChannel) {
    const sound = soundOf(notification);
    if (sound) state.sounded.push({ ...notification, sound, at: Date.now() });
    state.shown.set(notification.id, notification);
  }
  // iOS does not wake an app for a delivery.
  if (isIos && fakeAppState.isBackground()) return;
  await emit(library.EventType.DELIVERED, { notification });
}

function startService(notification: Notification) {
  if (state.isServiceRunning) return;
  if (fakeStepCounter.apiLevel >= 31 && fakeAppState.isBackground() && !isHandlingButton) {
    throw new Error('startForegroundService() not allowed due to mAllowStartForeground false');
  }
  if (fakeStepCounter.apiLevel >= 34 && !fakeStepCounter.mayCount()) state.hasCrashed = true;
  state.isServiceRunning = true;
  state.serviceTask = serviceRunner?.(notification);
}

function firstFiring({ timestamp, repeatFrequency, alarmManager }: Library.TimestampTrigger) {
  if (isIos) {
    // A repeat keeps only its weekday and time.
    const isWeekly = repeatFrequency === library.RepeatFrequency.WEEKLY;
    return isWeekly ? Date.now() + ((timestamp - Date.now()) % WEEK_MS || WEEK_MS) : timestamp;
  }
  const isExact =
    typeof alarmManager === 'object' && alarmManager.type! >= library.AlarmType.SET_EXACT;
  return isExact && !state.allowsExactAlarms ? Infinity : timestamp;
}

function requirePermissionOnIos() {
  if (!isIos || state.permission === 'granted') return;
  throw new Error('Notifications are not allowed for this application');
}

async function cancelPending(ids: string[]) {
  ids.forEach(id => state.pending.delete(id));
}

/** A running service's notification cannot be cancelled. */
async function cancelShown(ids: string[]) {
  ids
    .filter(id => !(state.isServiceRunning && state.shown.get(id)?.android?.asForegroundService))
    .forEach(id => state.shown.delete(id));
}

/** Android's `kind` is 1 for shown only and 2 for pending only. */
async function cancel(ids: string[], kind = 0) {
  if (kind !== 2) await cancelShown(ids);
  if (kind !== 1) await cancelPending(ids);
}

const getNotificationSettings = async () => ({
  authorizationStatus: { unasked: isIos ? -1 : 0, denied: 0, granted: 1 }[state.permission],
  android: { alarm: Number(state.allowsExactAlarms) },
});

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: fakeStepCounter.apiLevel,
  addListener() {},
  removeListeners() {},
  getNotificationSettings,
  requestPermission() {
    if (state.permission === 'unasked') state.permission = state.userAllows ? 'granted' : 'denied';
    return getNotificationSettings();
  },
  async createChannel(channel: Library.AndroidChannel) {
    if (!state.channels.has(channel.id)) state.channels.set(channel.id, channel);
  },
  deleteChannel: async (id: string) => void state.channels.delete(id),
  async displayNotification(notification: Notification) {
    requirePermissionOnIos();
    if (notification.android?.asForegroundService) startService(notification);
    void present(notification);
  },
  async createTriggerNotification(notification: Notification, trigger: Library.TimestampTrigger) {
    requirePermissionOnIos();
    if (state.pending.size >= ANDROID_ALARM_LIMIT) {
      throw new Error('Maximum limit of concurrent alarms 500 reached');
    }
    state.triggersCreated += 1;
    state.pending.set(notification.id, { notification, trigger, firesAt: firstFiring(trigger) });
    if (isIos && state.pending.size > IOS_PENDING_LIMIT) {
      const latest = maxBy([...state.pending.values()], ({ firesAt }) => firesAt)!;
      state.pending.delete(latest.notification.id);
    }
    void emit(library.EventType.TRIGGER_NOTIFICATION_CREATED, { notification });
  },
  getTriggerNotificationIds: async () => [...state.pending.keys()],
  getDisplayedNotifications: async () =>
    [...state.shown].map(([id, notification]) => ({ id, notification })),
  cancelAllNotificationsWithIds: cancel,
  cancelTriggerNotificationsWithIds: cancelPending,
  cancelDisplayedNotificationsWithIds: cancelShown,
  cancelTriggerNotification: (id: string) => cancelPending([id]),
  cancelDisplayedNotification: (id: string) => cancelShown([id]),
  async stopForegroundService() {
    state.isServiceRunning = false;
    for (const { id, android } of state.shown.values()) {
      if (android?.asForegroundService) state.shown.delete(id);
    }
  },
};

const library = jest.requireActual<typeof Library>('@notifee/react-native');

export const fakeNotifee = Object.assign(state, {
  /** Fires what is due by the clock, and waits for the app's background handler. */
  async deliverDue() {
    const due = [...state.pending.values()].filter(({ firesAt }) => firesAt <= Date.now());
    for (const entry of sortBy(due, ['firesAt'])) {
      if (entry.trigger.repeatFrequency === library.RepeatFrequency.WEEKLY)
        entry.firesAt += WEEK_MS;
      else state.pending.delete(entry.notification.id);
      await present(entry.notification);
    }
  },
  loseProcess() {
    foregroundListener = backgroundListener = undefined;
    void NativeModules.NotifeeApiModule.stopForegroundService();
  },
  /** iOS is given a date and a time with no zone, so each trigger follows the wall clock. */
  flyEast(hours: number) {
    if (isIos) state.pending.forEach(entry => (entry.firesAt -= hours * HOUR_MS));
  },
  async press(idPrefix: string) {
    const notification = [...state.shown.values()].findLast(({ id }) => id.startsWith(idPrefix));
    if (!notification) throw new Error(`No notification "${idPrefix}" is shown`);
    if (notification.android?.autoCancel !== false) state.shown.delete(notification.id);
    await emit(library.EventType.PRESS, { notification, pressAction: { id: 'default' } });
    if (isIos || notification.android?.pressAction?.launchActivity) fakeAppState.set('active');
  },
  async pressButton(title: string) {
    for (const notification of state.shown.values()) {
      const button = notification.android?.actions?.find(action => action.title === title);
      if (!button) continue;
      isHandlingButton = true;
      await emit(library.EventType.ACTION_PRESS, { notification, pressAction: button.pressAction });
      isHandlingButton = false;
      return;
    }
    throw new Error(`No notification shows a "${title}" button`);
  },
});

// The library's enums, which `export *` would fetch from this fake again.
Object.assign(exports, omit(library, ['default']));

// Jest has no headless tasks, so events go straight to the listeners registered last.
export default Object.assign(library.default, {
  onForegroundEvent: (listener: Listener) => void (foregroundListener = listener),
  onBackgroundEvent: (listener: Listener) => void (backgroundListener = listener),
  registerForegroundService: (runner: typeof serviceRunner) => void (serviceRunner = runner),
});
