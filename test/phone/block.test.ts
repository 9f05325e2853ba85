import { Platform } from 'react-native';
import { HALF_HOURLY_ALL_WEEK } from '../standIns/reminderSettings';
import { PAD, QUICK, timeIn } from '../standIns/testApp';
import { onboardedPhone } from './lockedPhone';

const SELF_STARTING = { rounds: 4, autoStartsRounds: true };
const SEVEN_ALERTS = [
  '10:25 chime: Rest for 5 minutes.',
  '10:30 break_over: Round 2 of 4 has started: 25 minutes.',
  '10:55 chime: Rest for 5 minutes.',
  '11:00 break_over: Round 3 of 4 has started: 25 minutes.',
  '11:25 chime: Rest for 5 minutes.',
  '11:30 break_over: Round 4 of 4 has started: 25 minutes.',
  '11:55 chime: 4 rounds, nicely done. See what you earned.',
];

const iso = at => new Date(at).toISOString();
const heard = phone =>
  phone.fakeNotifee.sounded.map(
    ({ at, sound, body }) => `${iso(at).slice(11, 16)} ${sound.replace('.wav', '')}: ${body}`,
  );

async function inBlock(settings) {
  const phone = await onboardedPhone(settings);
  await phone.do('start', PAD);
  return phone;
}

test('a locked phone alerts once at each end, and each round gets its own steps', async () => {
  const phone = await inBlock(SELF_STARTING);
  const paces = {
    '10:25': 100,
    '10:30': 40,
    '10:55': 80,
    '11:00': 200,
    '11:25': 60,
    '11:30': 0,
    '11:55': 120,
    '11:59': 150,
  };
  for (const [until, pace] of Object.entries(paces)) await phone.lockUntil(until, pace);
  await phone.unlock();

  expect(heard(phone)).toEqual(SEVEN_ALERTS);
  expect(phone.fakeAudio.plays).toBe(0);
  expect(phone.sessionSteps()).toEqual([2500, 2000, 1500, 3000]);
});

test('so does each walking break', async () => {
  const phone = await inBlock({ ...SELF_STARTING, rounds: 2, walksIn: 'always' });
  const paces = { '10:25': 60, '10:30': 130, '10:55': 80, '13:00': 100 };
  for (const [until, pace] of Object.entries(paces)) await phone.lockUntil(until, pace);
  await phone.unlock();
  expect(phone.sessionSteps()).toEqual([1500, 650, 2000]);
});

test('a killed app alerts at each end, and reminds only after the block', async () => {
  const phone = await inBlock(SELF_STARTING);
  phone.kill();
  await phone.lockUntil('12:30');
  expect(heard(phone)).toEqual([...SEVEN_ALERTS, expect.stringMatching('12:00 default')]);
});

test.each(['active', 'background'])(
  'a launch at an end, in the %s state, repeats no alert',
  async state => {
    const first = await inBlock(SELF_STARTING);
    first.kill();
    await first.lockUntil('11:00');
    const phone = await first.launchAgain(state);
    await phone.lockUntil('11:59');
    expect([heard(phone), phone.fakeAudio.plays]).toEqual([SEVEN_ALERTS, 0]);
  },
);

test('eight rounds have all 15 alerts, beside as many reminders as fit', async () => {
  const phone = await inBlock({ ...SELF_STARTING, ...HALF_HOURLY_ALL_WEEK, rounds: 8 });
  expect(phone.fakeNotifee.pending.size).toBe(15 + Platform.select({ ios: 48, android: 106 }));
  phone.kill();
  await phone.lockUntil('14:10');
  expect(heard(phone)).toHaveLength(15);
  expect(heard(phone).at(-1)).toMatch('14:05 chime: 8 rounds');
});

test('a flight in the middle of a block moves no alert', async () => {
  const phone = await inBlock(SELF_STARTING);
  phone.fakeLocalization.calendar.timeZone = 'America/New_York';
  phone.fakeNotifee.flyEast(-5);
  await phone.pass(1);
  phone.kill();
  await phone.lockUntil('15:00');
  expect(heard(phone)).toEqual([...SEVEN_ALERTS, expect.stringMatching('15:00 default')]);
});

test('with the app never opened again, reminders pass over time off, and then warn of the streak', async () => {
  const phone = await onboardedPhone();
  await phone.do('setTimeOff', { first: '2027-01-08', last: '2027-01-24' }, true);
  await phone.do('start', QUICK);
  phone.kill();
  await phone.lockUntil('2027-01-26T10:30');
  const fromTomorrow = phone.fakeNotifee.sounded.filter(({ at }) => at > timeIn('23:59'));
  expect(fromTomorrow.map(({ at, title }) => `${iso(at).slice(8, 13)} ${title}`)).toEqual([
    ...[10, 11, 12, 13, 14, 15].map(hour => `25T${hour} Time for a walk?`),
    '25T16 Keep your 1-day streak going',
    '26T10 Time for a walk?',
  ]);
});

test('when the system has room for no more, the last reminder says so', async () => {
  const phone = await onboardedPhone(HALF_HOURLY_ALL_WEEK);
  await phone.do('setTimeOff', { first: '2027-07-01', last: '2027-07-07' }, true);
  phone.kill();
  await phone.lockUntil('2027-08-01T00:00');
  expect(heard(phone)).toHaveLength(Platform.select({ ios: 55, android: 450 }));
  expect(heard(phone).at(-1)).toMatch('Open Ambledoro to keep them coming');
});
