import {
  HALF_HOURLY_ALL_WEEK,
  dayAndTime,
  duringSession,
  reminderSettingsAt,
} from '../../../test/standIns/reminderSettings';
import { androidReminderPlan, iosReminderPlan } from './reminderPlans';

const mondaysAt = (time, plan) =>
  plan
    .map(({ at, repeatsWeekly }) => `${dayAndTime(at)} ${repeatsWeekly ? 'weekly' : 'once'}`)
    .filter(text => text.startsWith('Mon') && text.includes(time));

test.each([iosReminderPlan, androidReminderPlan])('%p repeats an ordinary week', planOf => {
  const plan = planOf(reminderSettingsAt('12:00'));
  expect(plan.map(({ repeatsWeekly }) => repeatsWeekly)).toEqual(Array(35).fill(true));
});

test('a week of 105 repeats on Android, and is cut to the next 55 on iOS', () => {
  const settings = reminderSettingsAt('09:00', HALF_HOURLY_ALL_WEEK);
  expect(androidReminderPlan(settings)).toHaveLength(105);

  const plan = iosReminderPlan(settings);
  expect(plan.map(({ repeatsWeekly }) => repeatsWeekly)).toEqual(Array(55).fill(false));
  expect(dayAndTime(plan.at(-1).at)).toBe('Thu 7 14:00');
});

test('a slot inside a session comes back a week later, on iOS as a one-off', () => {
  const settings = reminderSettingsAt('09:50', duringSession('09:50', '10:15'));
  expect(mondaysAt('10:00', androidReminderPlan(settings))).toEqual(['Mon 11 10:00 weekly']);
  expect(mondaysAt('10:00', iosReminderPlan(settings))).toEqual(['Mon 11 10:00 once']);
});

test('that holds in a week that daylight saving shortens', () => {
  const start = '2027-03-22T09:50';
  const settings = reminderSettingsAt(start, duringSession(start, '2027-03-22T10:15'));
  expect(mondaysAt('10:00', iosReminderPlan(settings))).toEqual(['Mon 29 10:00 once']);
});

test('a streak warning never repeats, and its slot is plain again next week', () => {
  const plan = androidReminderPlan(reminderSettingsAt('09:00', { streakAtRisk: 2 }));
  expect(mondaysAt('16:00', plan)).toEqual(['Mon 4 16:00 once', 'Mon 11 16:00 weekly']);
});
