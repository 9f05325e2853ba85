/** The store with no screens, on stand-in services and Jest's fake clock. */
import { DateTime } from 'luxon';
import { plainTimer } from '../../adapters/common/plainTimer';
import { keptSessions, dayOf } from '../../src/rules/history/lookup';
import { liveFigures } from '../../src/rules/session/live';
import { stageClock } from '../../src/rules/session/stages';
import { streakOf } from '../../src/rules/streak/streak';
import { readBackup } from '../../src/storage/backup';
import { createAppStore } from '../../src/store/createAppStore';
import { createMemoryDraft } from './memoryDraft';
import { createMemoryStorage } from './memoryStorage';
import { createRecordedReminders } from './recordedReminders';
import { createScriptedSteps, type StepScript } from './scriptedSteps';
import { createRecordedAlerts } from './sessionAlerts';

export const QUICK = { type: 'quick', plannedMin: 5 };
export const PAD = { type: 'pad', plannedMin: 25 };
export const STREET = { type: 'street', plannedMin: 45 };
export const END_OF_DAY = { type: 'endOfDay', plannedMin: null };

/** A Thursday. */
export const TODAY = '2027-01-07';

/** "10:25" is on TODAY. Anything longer is a whole ISO date and time. */
export const timeIn = (text: string, zone = 'UTC') =>
  DateTime.fromISO(text.includes('T') ? text : `${TODAY}T${text}`, { zone }).toMillis();

export const walkOf = (from: string, to: string, steps: number, zone = 'UTC') => ({
  from: timeIn(from, zone),
  to: timeIn(to, zone),
  steps,
});

const settle = () => jest.advanceTimersByTimeAsync(0);

function createPhotoFiles() {
  const files = new Map<string, string>();
  let count = 0;
  return {
    files,
    save: async photo => (files.set(`photo-${++count}.jpg`, photo), `photo-${count}.jpg`),
    read: async path => files.get(path) ?? null,
    keepOnly: async path => [...files.keys()].forEach(each => each !== path && files.delete(each)),
  };
}

export async function openApp({
  at = '10:00',
  zone = 'UTC',
  records = undefined,
  settings = {},
  padRadio = undefined,
  sensor = { access: 'unavailable' } as StepScript,
  health = { access: 'unavailable' } as StepScript,
} = {}) {
  jest.useFakeTimers({ now: timeIn(at, zone) });
  jest.clearAllTimers();
  const region = { zone, locale: 'en-GB', units: 'km', uses24HourClock: true, firstWeekday: 1 };
  const services = {
    storage: createMemoryStorage({ ...records }),
    draftStore: createMemoryDraft(),
    device: { region: () => ({ ...region }), keepScreenAwake: jest.fn() },
    sensor: createScriptedSteps(sensor),
    health: createScriptedSteps(health),
    alerts: createRecordedAlerts(),
    startTimer: plainTimer,
    loadPadRadio: jest.fn(async () => padRadio),
    reminders: createRecordedReminders(),
    photoFiles: createPhotoFiles(),
    backupFiles: { save: jest.fn(async () => 'saved') },
    crashReporter: { leaveBreadcrumb: jest.fn() },
  };
  let store = createAppStore(services, true);

  const app = {
    region,
    get state() {
      return store.state.getState();
    },
    get data() {
      return app.state.data;
    },
    get xp() {
      return app.data.progress.totalXp;
    },
    get live() {
      const { timerStatus, now, data } = app.state;
      return {
        ...stageClock(timerStatus, now),
        ...(data.timer.open && liveFigures(data.timer.open, now)),
      };
    },
    get streak() {
      return streakOf(app.data, app.state.today);
    },
    get actions() {
      return store.actions;
    },
    day: (date = app.state.today) => dayOf(app.data, date),
    /** Newest first. */
    sessions: (date = app.state.today) => keptSessions(app.data, date),

    /** Runs an action, and lets everything that it sets off finish. */
    async do(action, ...args) {
      void store.actions[action](...args);
      await settle();
    },
    /** Time passes with the app open and ticking. */
    pass: (minutes, seconds = 0) => jest.advanceTimersByTimeAsync((minutes * 60 + seconds) * 1000),
    /** Time passes with the app suspended, and then the user looks at it. */
    async sleep(minutes, seconds = 0) {
      await app.do('leaveForeground');
      jest.setSystemTime(Date.now() + (minutes * 60 + seconds) * 1000);
      await app.do('enterForeground');
    },
    sleepUntil: text => app.sleep(0, (timeIn(text, region.zone) - Date.now()) / 1000),
    /** The process dies with no warning, and is launched again later. */
    async restart(minutesLater = 0) {
      jest.clearAllTimers();
      jest.setSystemTime(app.state.now + Math.round(minutesLater * 60_000));
      store = createAppStore(services, true);
      await settle();
    },
    /** Runs a session out, or ends it after `minutes`. */
    async walk(plan = QUICK, minutes = plan.plannedMin, seconds = 0) {
      await app.do('start', plan);
      await app.sleep(minutes, seconds);
      await app.do('end');
    },
    async walkOn(...times) {
      for (const time of times) {
        await app.sleepUntil(time.length === 10 ? `${time}T10:00` : time);
        await app.walk();
      }
    },
    async exportBackup() {
      await store.actions.exportBackup(() => {});
      return services.backupFiles.save.mock.lastCall[1];
    },
    async restore(text) {
      const file = { bytes: text.length, readText: async () => text };
      await store.actions.restoreBackup(await readBackup(file, () => {}));
      await settle();
    },
  };

  await settle();
  if (!records) {
    await app.do('updateSettings', settings);
    if (health.access === 'ready') await app.do('chooseStepSource', 'health');
    await app.do('finishOnboarding');
  }
  return Object.assign(app, services);
}
