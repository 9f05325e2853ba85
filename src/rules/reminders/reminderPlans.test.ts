import fc from 'fast-check';
import {
  HALF_HOURLY_ALL_WEEK,
  dayAndTime,
  atRiskOnMonday,
  runningUntil,
  reminderSettingsAt,
} from '../../../test/standIns/reminderSettings';
import { addDays, DAY_MS, datesBetween, MINUTE_MS } from '../time/calendar';
import { androidReminderPlan, iosReminderPlan } from './reminderPlans';
import { upcomingReminders } from './upcomingReminders';

const WEEK_MS = 7 * DAY_MS;

const told = ({ at, kind }) => `${dayAndTime(at)} ${kind}`;
const kinds = plan => plan.map(({ kind }) => kind);
const mondaysAt = (time, plan) =>
  plan.map(told).filter(text => text.startsWith('Mon') && text.includes(time));

test.each([iosReminderPlan, androidReminderPlan])('%p repeats an ordinary week', planOf => {
  expect(kinds(planOf(reminderSettingsAt('12:00')))).toEqual(Array(35).fill('weekly'));
});

test('a week of exactly 55 repeats on iOS', () => {
  const plan = iosReminderPlan(reminderSettingsAt('12:00', { workEnd: '21:00' }));
  expect(kinds(plan)).toEqual(Array(55).fill('weekly'));
});

test('a week of 105 repeats on Android; iOS has the next 55, or 48 in a block, and marks the last', () => {
  const settings = reminderSettingsAt('09:00', HALF_HOURLY_ALL_WEEK);
  expect(kinds(androidReminderPlan(settings))).toEqual(Array(105).fill('weekly'));

  const plan = iosReminderPlan(settings);
  expect(kinds(plan)).toEqual([...Array(54).fill('once'), 'last']);
  expect(told(plan.at(-1))).toBe('Thu 7 14:00 last');
  expect(iosReminderPlan({ ...settings, inBlock: true })).toHaveLength(48);
});

test('a slot inside a session repeats from next week, or on iOS has one-offs for 21 weeks', () => {
  const settings = reminderSettingsAt('09:50', runningUntil('10:15'));
  expect(mondaysAt('10:00', androidReminderPlan(settings))).toEqual(['Mon 11 10:00 weekly']);

  const mondays = mondaysAt('10:00', iosReminderPlan(settings));
  expect(mondays).toHaveLength(21);
  expect([mondays[0], mondays[20]]).toEqual(['Mon 11 10:00 once', 'Mon 31 10:00 last']);
  expect(mondaysAt('10:00', iosReminderPlan(reminderSettingsAt('10:15')))).toEqual([
    'Mon 11 10:00 weekly',
  ]);
});

test('that holds in a week that daylight saving shortens', () => {
  const settings = reminderSettingsAt('2027-03-22T09:50', runningUntil('2027-03-22T10:15'));
  expect(mondaysAt('10:00', iosReminderPlan(settings))[0]).toBe('Mon 29 10:00 once');
});

test('a streak warning never repeats, and its slot is plain again next week', () => {
  const plan = androidReminderPlan(reminderSettingsAt('09:00', atRiskOnMonday(2)));
  expect(mondaysAt('16:00', plan)).toEqual(['Mon 4 16:00 once', 'Mon 11 16:00 weekly']);
});

test('a week off is passed over, and Android repeats from the week after it', () => {
  const timeOff = datesBetween('2027-01-11', '2027-01-15');
  const settings = reminderSettingsAt('09:00', { timeOff });
  expect(mondaysAt('10:00', androidReminderPlan(settings))).toEqual([
    'Mon 4 10:00 once',
    'Mon 18 10:00 weekly',
  ]);
  expect(mondaysAt('10:00', iosReminderPlan(settings))).toEqual([
    'Mon 4 10:00 once',
    'Mon 18 10:00 once',
  ]);
  expect(told(iosReminderPlan(settings).at(-1))).toBe('Wed 20 15:00 last');
});

test.each([
  { planOf: iosReminderPlan, room: 55, keepsStartDate: false },
  { planOf: androidReminderPlan, room: 450, keepsStartDate: true },
])(
  '$planOf.name fires just what is due, up to the one marked last',
  ({ planOf, room, keepsStartDate }) => {
    const date = fc.nat(120).map(days => addDays('2027-01-04', days));
    const situations = fc.record({
      workDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      workEnd: fc.constantFrom('11:00', '17:00', '24:00'),
      reminderIntervalMin: fc.integer({ min: 30, max: 180 }),
      timeOff: fc.array(date, { maxLength: 6 }),
      streakAtRisk: fc.record({ date, days: fc.constant(3) }),
      quietMin: fc.nat(500),
    });
    fc.assert(
      fc.property(situations, ({ quietMin, ...changes }) => {
        const now = { at: Date.UTC(2027, 0, 4, 9, 50, 30), zone: 'UTC' };
        const quietUntil = now.at + quietMin * MINUTE_MS;
        const settings = reminderSettingsAt('09:00', { ...changes, now, quietUntil });
        const plan = planOf(settings);
        const until = plan.find(({ kind }) => kind === 'last')?.at ?? now.at + 20 * WEEK_MS;

        const [fired, due] = [[], []];
        for (const { at, kind, streakDays } of plan) {
          const isWeekly = kind === 'weekly';
          let time = isWeekly && !keepsStartDate ? now.at + ((at - now.at) % WEEK_MS) : at;
          for (; time <= until; time += isWeekly ? WEEK_MS : Infinity)
            fired.push(`${time} ${streakDays}`);
        }
        for (const { at, streakDays } of upcomingReminders(settings)) {
          if (at > until) break;
          due.push(`${at} ${streakDays}`);
        }
        expect(plan.length).toBeLessThanOrEqual(room);
        expect(fired.sort()).toEqual(due);
      }),
      { seed: 1 },
    );
  },
);
