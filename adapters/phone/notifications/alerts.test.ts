import {
  fakeAppState,
  fakeAudio,
  fakeHaptics,
  fakeNotifee,
  passMinutes,
  soundedTitles,
} from '../../../test/phone/notifyingPhone';
import { paused, runningEndOfDay, runningPad } from '../../../test/standIns/sessionAlerts';
import { alerts, listenForCommands } from '.';

const onCommand = jest.fn(async () => {});
listenForCommands(onCommand);

const BY_ALERT = { alerts: 1, chimes: 0, haptics: 0 };
const BY_CHIME = { alerts: 0, chimes: 1, haptics: 1 };
const told = () => ({
  alerts: fakeNotifee.sounded.length,
  chimes: fakeAudio.plays,
  haptics: fakeHaptics.felt.length,
});

async function runOut(minutes = 25) {
  await passMinutes(minutes);
  await alerts.ring();
}

afterEach(async () => {
  await alerts.clear();
  onCommand.mockClear();
});

describe('with the app closed', () => {
  beforeEach(async () => {
    await alerts.show(runningPad());
    fakeAppState.set('background');
  });

  test('the end alert sounds on time', async () => {
    await passMinutes(24.99);
    expect(soundedTitles()).toEqual([]);
    await passMinutes(0.01);
    expect(fakeNotifee.sounded).toMatchObject([
      { title: 'Pad session complete', body: expect.stringContaining('25 minutes') },
    ]);
  });

  test('Pause cancels it and Resume moves it', async () => {
    await alerts.show(paused(runningPad(10)));
    await passMinutes(60);
    await alerts.show(runningPad(10));
    await passMinutes(14);
    expect(soundedTitles()).toEqual([]);
    await passMinutes(1);
    expect(told()).toEqual(BY_ALERT);
  });

  test('the 4-hour cap has its own wording', async () => {
    await alerts.show(runningEndOfDay());
    await passMinutes(240);
    expect(soundedTitles()).toEqual(['That’s 4 hours. Time to rest.']);
  });

  test('ringing leaves an alert that has sounded', async () => {
    await runOut();
    expect(told()).toEqual(BY_ALERT);
    expect([...fakeNotifee.shown.keys()]).toEqual(['session-end']);
  });

  test('ringing leaves an alert that is about to sound', async () => {
    await alerts.ring();
    await passMinutes(25);
    expect(told()).toEqual(BY_ALERT);
  });

  test('tapping it makes the app look, and brings no chime on top', async () => {
    await passMinutes(25);
    onCommand.mockClear();
    await fakeNotifee.press('session-end');
    expect(onCommand.mock.calls).toEqual([['check']]);
    await alerts.ring();
    expect(told()).toEqual(BY_ALERT);
  });

  test("an alert left in the tray does not silence the next session's", async () => {
    await runOut();
    await alerts.show(runningPad());
    await runOut();
    expect(soundedTitles()).toHaveLength(2);
  });

  test('clearing removes a delivered alert', async () => {
    await runOut();
    await alerts.clear();
    expect(fakeNotifee.shown.size).toBe(0);
  });
});

describe('with the app open', () => {
  test.each(['granted', 'denied', 'unasked'])(
    'zero chimes once with notifications %s',
    async permission => {
      fakeNotifee.permission = permission;
      await alerts.show(runningPad());
      await runOut();
      expect(told()).toEqual(BY_CHIME);
      expect(fakeAudio.mode.interruptionMode).toBe('mixWithOthers');
      expect(fakeNotifee.shown.size).toBe(0);
    },
  );

  test('an alert that the system has yet to fire gives way to the chime', async () => {
    await alerts.show(runningPad());
    await alerts.ring();
    await passMinutes(30);
    expect(told()).toEqual(BY_CHIME);
  });

  test.each([
    ['background', BY_ALERT],
    ['inactive', BY_CHIME],
  ])('going %s in the last second still tells the user once', async (state, expected) => {
    await alerts.show(runningPad());
    await passMinutes(24.99);
    fakeAppState.set(state);
    await runOut(0.01);
    expect(told()).toEqual(expected);
  });

  test('the haptic comes even when sound cannot', async () => {
    fakeAudio.isInCall = true;
    await alerts.show(runningPad());
    await runOut();
    expect(told()).toEqual({ ...BY_CHIME, chimes: 0 });
  });
});

test('calls take effect in order even when nobody waits, and raise no command', async () => {
  void alerts.show(runningPad());
  await alerts.clear();
  await passMinutes(30);
  expect(fakeNotifee.shown.size).toBe(0);
  expect(onCommand).not.toHaveBeenCalled();
});

test('an end that passes while it is being scheduled alerts at once', async () => {
  await alerts.show(runningPad(25));
  await alerts.ring();
  expect(told()).toEqual(BY_ALERT);
});
