import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  dayAndTime,
  atRiskOnMonday,
  runningUntil,
  reminderSettingsAt,
  twoWeeksOfReminders,
} from '../../../test/standIns/reminderSettings';
import { datesBetween } from '../time/calendar';
import { upcomingReminders } from './upcomingReminders';

const upcoming = (time, changes?) => twoWeeksOfReminders(reminderSettingsAt(time, changes));
const timesOn = (day, reminders) =>
  reminders
    .map(({ at }) => dayAndTime(at))
    .filter(text => text.startsWith(`${day} `))
    .map(text => text.slice(-5))
    .join(' ');
const warnings = reminders =>
  reminders.flatMap(({ at, streakDays }) => (streakDays ? [[dayAndTime(at), streakDays]] : []));

const HOURLY = '10:00 11:00 12:00 13:00 14:00 15:00 16:00';

test('09:00 to 17:00 every hour gives 10:00 to 16:00, on workdays only', () => {
  expect(timesOn('Mon 4', upcoming('09:00'))).toBe(HOURLY);
  expect(timesOn('Fri 8', upcoming('09:00'))).toBe(HOURLY);
  expect(timesOn('Sat 9', upcoming('09:00'))).toBe('');
});

test('intervals count from the start of work, not from now', () => {
  const reminders = upcoming('11:40', { workStart: '08:15', reminderIntervalMin: 90 });
  expect(timesOn('Mon 4', reminders)).toBe('12:45 14:15 15:45');
});

test.each([
  ['reminders are off', { remindersOn: false }],
  ['there are no workdays', { workDays: [] }],
  ['the workday is shorter than the interval', { workEnd: '09:45' }],
])('there are none when %s', (_, changes) => {
  expect(upcoming('09:00', { ...atRiskOnMonday(3), ...changes })).toEqual([]);
});

test('none falls inside a running session or on its end alert', () => {
  const reminders = upcoming('09:50', runningUntil('12:00'));
  expect(timesOn('Mon 4', reminders)).toBe('13:00 14:00 15:00 16:00');
});

test('work may end at 24:00', () => {
  const reminders = upcoming('09:00', { workStart: '21:00', workEnd: '24:00', workDays: [1] });
  expect(timesOn('Mon 4', reminders)).toBe('22:00 23:00');
  expect(timesOn('Tue 5', reminders)).toBe('');
});

test('time off has none, and they come back after it, however long it is', () => {
  const reminders = upcoming('09:00', { timeOff: ['2027-01-05'] });
  expect(['Mon 4', 'Tue 5', 'Wed 6'].map(day => timesOn(day, reminders))).toEqual([
    HOURLY,
    '',
    HOURLY,
  ]);

  const timeOff = datesBetween('2027-01-04', '2028-01-03');
  const [next] = upcomingReminders(reminderSettingsAt('09:00', { timeOff }));
  expect(next.at).toBe(Date.UTC(2028, 0, 4, 9));
});

describe('when the clocks change', () => {
  const sundays = { workDays: [0] };
  const nightShift = { ...sundays, workStart: '00:00', workEnd: '05:00' };

  test('reminders keep to the wall clock', () => {
    expect(timesOn('Sun 28', upcoming('2027-03-26T09:00', sundays))).toBe(HOURLY);
    expect(timesOn('Sun 31', upcoming('2027-10-29T09:00', sundays))).toBe(HOURLY);
  });

  test('a skipped hour has none, and a repeated hour has one', () => {
    expect(timesOn('Sun 28', upcoming('2027-03-26T09:00', nightShift))).toBe('01:00 03:00 04:00');
    expect(timesOn('Sun 31', upcoming('2027-10-29T09:00', nightShift))).toBe(
      '01:00 02:00 03:00 04:00',
    );
  });
});

describe('a streak at risk', () => {
  const { streakAtRisk } = atRiskOnMonday(6);

  test("takes the place of today's last reminder", () => {
    const reminders = upcoming('09:00', { streakAtRisk });
    expect(warnings(reminders)).toEqual([['Mon 4 16:00', 6]]);
    expect(timesOn('Mon 4', reminders)).toBe(HOURLY);
  });

  test('is never moved to another day', () => {
    expect(warnings(upcoming('16:30', { streakAtRisk }))).toEqual([]);
    const onSaturday = { streakAtRisk: { date: '2027-01-09', days: 5 } };
    expect(warnings(upcoming('09:00', onSaturday))).toEqual([]);
  });
});

test('in any zone and week, reminders come in order and lapse within work hours', () => {
  const moments = fc.record({
    at: fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) }),
    zone: fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'UTC'),
  });
  const workDays = [0, 3];
  fc.assert(
    fc.property(moments, fc.integer({ min: 30, max: 180 }), (now, reminderIntervalMin) => {
      let previous = now.at;
      for (const { at, staleAt } of upcoming('09:00', { now, reminderIntervalMin, workDays })) {
        const time = DateTime.fromMillis(at, { zone: now.zone });
        expect(at).toBeGreaterThan(previous);
        expect(workDays).toContain(time.weekday % 7);
        expect(((time.hour - 9) * 60 + time.minute) % reminderIntervalMin).toBe(0);
        expect(staleAt).toBeLessThanOrEqual(time.set({ hour: 17, minute: 0 }).toMillis());
        previous = at;
      }
    }),
    { seed: 1 },
  );
});
