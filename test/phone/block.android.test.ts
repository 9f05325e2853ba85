import { PAD, timeIn } from '../standIns/testApp';
import { onboardedPhone } from './lockedPhone';

const countdown = phone => phone.fakeNotifee.shown.get('session-countdown');
const press = (phone, button) => phone.happen(() => phone.fakeNotifee.pressButton(button));
const isCounting = phone => [phone.fakeNotifee.isServiceRunning, phone.fakeStepCounter.isListening];

test('a block runs from the lock screen, under one service and one listener', async () => {
  const phone = await onboardedPhone({ rounds: 3, remindersOn: false });
  await phone.do('start', PAD);
  const { serviceTask } = phone.fakeNotifee;

  await phone.lockUntil('10:25', 100);
  expect(countdown(phone)).toMatchObject({
    title: 'Break',
    android: { timestamp: timeIn('10:30') },
  });
  await phone.lockUntil('10:40', 30);
  expect(countdown(phone).title).toBe('Break’s over');
  await press(phone, 'Next round');
  expect([...phone.fakeNotifee.shown.values()]).toMatchObject([{ title: 'Round 2 of 3' }]);

  await press(phone, '+5 min');
  await phone.lockUntil('11:10', 90);
  await phone.lockUntil('11:12', 10);
  await press(phone, 'Next round');
  expect(countdown(phone).android.timestamp).toBe(timeIn('11:37'));
  expect(isCounting(phone)).toEqual([true, true]);
  await phone.lockUntil('11:37', 80);

  expect(phone.sessionSteps()).toEqual([2500, 2700, 2000]);
  expect(phone.fakeNotifee.sounded.map(({ at }) => at)).toEqual(
    ['10:25', '10:30', '11:10', '11:37'].map(time => timeIn(time)),
  );
  expect(phone.fakeNotifee.serviceTask).toBe(serviceTask);
  expect(phone.fakeStepCounter.registrations).toBe(1);
  expect([countdown(phone), ...isCounting(phone)]).toEqual([undefined, false, false]);
});

test('the service and the listener outlast a slow last read, though the alert does not', async () => {
  const phone = await onboardedPhone({ remindersOn: false });
  await phone.do('start', PAD);
  await phone.lockUntil('10:10', 100);
  phone.fakeStepCounter.lookUpMs = 500;
  await press(phone, 'End');
  expect([phone.fakeNotifee.pending.size, ...isCounting(phone)]).toEqual([0, true, true]);
  await phone.pass(1);
  expect([phone.sessionSteps(), ...isCounting(phone)]).toEqual([[1000], false, false]);
});

test('a last read that never answers holds the service for 5 seconds', async () => {
  const phone = await onboardedPhone();
  await phone.do('start', PAD);
  await phone.lockUntil('10:10', 100);
  phone.fakeStepCounter.neverAnswers = true;
  await press(phone, 'End');
  await phone.pass(5);
  expect(phone.fakeNotifee.isServiceRunning).toBe(false);
});

test('each reminder wakes the app, which sets more of them', async () => {
  const phone = await onboardedPhone({ reminderIntervalMin: 30 });
  await phone.do('setTimeOff', { first: '2027-07-01', last: '2027-07-07' }, true);
  const setUpTo = () =>
    Math.max(...[...phone.fakeNotifee.pending.values()].map(each => each.firesAt));
  const before = setUpTo();
  await phone.lockUntil('2027-01-08T10:00');
  expect(setUpTo()).toBeGreaterThan(before);
});
