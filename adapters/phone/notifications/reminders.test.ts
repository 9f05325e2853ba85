import { Platform } from 'react-native';
import {
  fakeAppState,
  fakeNotifee,
  passMinutes,
  soundedTitles,
} from '../../../test/phone/notifyingPhone';
import {
  HALF_HOURLY_ALL_WEEK,
  atRiskOnMonday,
  runningUntil,
  instantOf,
  reminderSettingsAt,
} from '../../../test/standIns/reminderSettings';
import { timerNow } from '../../../test/standIns/sessionAlerts';
import { alerts, listenForCommands, reminders } from '.';

const END_ALERT = `session-end-${instantOf('09:25')}`;
const WALK = 'Time for a walk?';
const schedule = (changes?) => reminders.scheduleWindow(reminderSettingsAt('09:00', changes));

beforeEach(() => fakeAppState.set('background'));

test('two reminders arrive between 09:00 and 11:00, and none after 16:00', async () => {
  await schedule();
  await passMinutes(120);
  expect(soundedTitles()).toEqual([WALK, WALK]);
  await passMinutes(300);
  expect(soundedTitles()).toHaveLength(7);
  await passMinutes(600);
  expect(soundedTitles()).toHaveLength(7);
});

test('none arrives inside a running session', async () => {
  await schedule();
  await schedule(runningUntil('10:30'));
  await passMinutes(119);
  expect(soundedTitles()).toEqual([]);
});

test('a pause brings the skipped one back, and touches no other', async () => {
  await schedule(runningUntil('10:30'));
  fakeNotifee.triggersCreated = 0;
  await schedule();
  expect(fakeNotifee.triggersCreated).toBe(1);
  await passMinutes(60);
  expect(soundedTitles()).toEqual([WALK]);
});

test("a streak at risk takes the place of the day's last reminder", async () => {
  await schedule();
  await schedule(atRiskOnMonday(6));
  await passMinutes(480);
  expect(soundedTitles()).toEqual([...Array(6).fill(WALK), 'Keep your 6-day streak going']);
});

test("30-minute reminders on all seven days leave the end alert room within iOS's 64", async () => {
  await schedule();
  await schedule({ ...HALF_HOURLY_ALL_WEEK, ...atRiskOnMonday(3) });
  await alerts.schedule(timerNow().endings);
  expect(fakeNotifee.pending.size).toBe(Platform.select({ ios: 56, android: 107 }));
  expect(fakeNotifee.pending.get(END_ALERT).firesAt).toBe(instantOf('09:25'));
});

test('after a flight they keep to the new clock, though most fall on the same instants', async () => {
  await schedule();
  fakeNotifee.flyEast(1);
  await schedule({ now: { at: instantOf('09:00'), zone: 'Europe/Helsinki' } });
  const today = [...fakeNotifee.pending.values()]
    .map(({ firesAt }) => firesAt)
    .filter(at => at < instantOf('23:00'));
  expect(today.sort()).toEqual([10, 11, 12, 13, 14, 15].map(hour => instantOf(`${hour}:00`)));
});

test('one that is delivered late, as after a reboot, leaves the tray at once', async () => {
  listenForCommands(async () => {});
  fakeAppState.set('active');
  await schedule({ timeOff: ['2027-01-11'] });
  await passMinutes(121);
  expect([...fakeNotifee.shown.keys()]).toEqual([expect.stringContaining(`${instantOf('11:00')}`)]);
});

test('the end alert does not wait for a rebuild', async () => {
  const rebuilt = schedule(HALF_HOURLY_ALL_WEEK);
  await alerts.schedule(timerNow().endings);
  await rebuilt;
  expect([...fakeNotifee.pending.keys()].slice(0, 3)).toContain(END_ALERT);
});

test.each([
  ['cancelAll', () => reminders.cancelAll()],
  ['turning reminders off', () => schedule({ remindersOn: false })],
])('%s leaves only the end alert', async (_, stop) => {
  await schedule();
  await alerts.schedule(timerNow().endings);
  await stop();
  expect([...fakeNotifee.pending.keys()]).toEqual([END_ALERT]);
});

test('a rebuild leaves a delivered reminder in the tray, and cancelAll removes it', async () => {
  await schedule();
  await passMinutes(60);
  await reminders.scheduleWindow(reminderSettingsAt('10:00'));
  expect(fakeNotifee.shown.size).toBe(1);
  await reminders.cancelAll();
  expect(fakeNotifee.shown.size).toBe(0);
});

test('a newer call supersedes an unfinished one', async () => {
  void schedule({ ...HALF_HOURLY_ALL_WEEK, workStart: '09:10' });
  while (fakeNotifee.triggersCreated === 0) await Promise.resolve();
  await schedule();
  expect(fakeNotifee.triggersCreated).toBe(36);
  expect(fakeNotifee.pending.size).toBe(35);
});

test('a rebuild that the phone suspended posts nothing stale on waking', async () => {
  jest.setSystemTime(instantOf('18:00'));
  await schedule();
  expect(soundedTitles()).toEqual([]);
});

test('an alarm that a force stop wiped is set again', async () => {
  const id = `reminder-${instantOf('09:47')}-Europe/Oslo-weekly-plain`;
  fakeNotifee.pending.set(id, { notification: { id }, firesAt: Infinity });
  await schedule({ reminderIntervalMin: 47 });
  expect(fakeNotifee.pending.get(id).firesAt).toBe(instantOf('09:47'));
});

test.each([
  [true, 'granted', [WALK]],
  [false, 'denied', []],
])('when the user answers %s the permission is %s', async (userAllows, permission, titles) => {
  Object.assign(fakeNotifee, { permission: 'unasked', userAllows });
  expect(await reminders.permissionState()).toBe(
    Platform.select({ ios: 'unasked', android: 'denied' }),
  );
  await schedule();
  expect(await reminders.requestPermission()).toBe(permission);
  await schedule();
  await passMinutes(60);
  expect(soundedTitles()).toEqual(titles);
});
