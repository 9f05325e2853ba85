/** @jest-environment jsdom */
import { installNotifications } from '../../test/standIns/pageNotifications';
import {
  dayAndTime,
  atRiskOnMonday,
  runningUntil,
  instantOf,
  reminderSettingsAt,
} from '../../test/standIns/reminderSettings';
import { reminders } from './reminders';

let shown;

const schedule = (changes?) => reminders.scheduleWindow(reminderSettingsAt('09:00', changes));
const runUntil = time => jest.advanceTimersByTime(instantOf(time) - Date.now());
const sleepUntil = time => jest.setSystemTime(instantOf(time));
const arrivals = () => shown.map(({ at }) => dayAndTime(at));

beforeEach(() => {
  jest.useFakeTimers({ now: instantOf('09:00') });
  shown = installNotifications('granted');
  return schedule();
});
afterEach(() => reminders.cancelAll());

test('from 09:00 to 11:00 two arrive, and none after 16:00', () => {
  runUntil('11:00');
  expect(arrivals()).toEqual(['Mon 4 10:00', 'Mon 4 11:00']);
  runUntil('23:00');
  expect(arrivals().at(-1)).toBe('Mon 4 16:00');
});

test('a new schedule replaces the old one', async () => {
  await schedule(runningUntil('10:30'));
  runUntil('11:00');
  expect(arrivals()).toEqual(['Mon 4 11:00']);
});

test('a tab left open for weeks goes on reminding, and warns of the streak only once', async () => {
  await schedule({ workDays: [1], workEnd: '10:30', ...atRiskOnMonday(4) });
  runUntil('2027-01-25T12:00');
  expect(shown.map(({ title }) => title)).toEqual([
    'Keep your 4-day streak going',
    ...Array(3).fill('Time for a walk?'),
  ]);
});

test('a tab left open is silent through time off', async () => {
  await schedule({ workEnd: '10:30', timeOff: ['2027-01-05', '2027-01-06'] });
  runUntil('2027-01-07T12:00');
  expect(arrivals()).toEqual(['Mon 4 10:00', 'Thu 7 10:00']);
});

test('after a sleep the missed ones are dropped, and the next is on time', () => {
  sleepUntil('13:40');
  runUntil('14:00');
  expect(arrivals()).toEqual(['Mon 4 14:00']);
});

test.each([
  ['17:00', ['Mon 4 16:03']],
  ['16:02', []],
])(
  'waking just after the 16:00 one, with work ending at %s, gives %j',
  async (workEnd, expected) => {
    await schedule({ workEnd });
    await jest.advanceTimersByTimeAsync(500);
    sleepUntil('16:02');
    runUntil('19:00');
    expect(arrivals()).toEqual(expected);
  },
);

test.each([
  ['cancelAll', () => reminders.cancelAll()],
  ['turning them off', () => schedule({ remindersOn: false })],
  ['a refusal', () => (shown = installNotifications('denied'))],
])('none arrives after %s', async (_, stop) => {
  await stop();
  runUntil('17:00');
  expect(shown).toEqual([]);
});

test('permission is unasked until the user answers', async () => {
  installNotifications('default');
  expect(await reminders.permissionState()).toBe('unasked');
  expect(await reminders.requestPermission()).toBe('granted');
});

test('a browser with no Notification counts as a refusal', async () => {
  delete globalThis.Notification;
  expect(await reminders.requestPermission()).toBe('denied');
});
