import {
  fakeAppState,
  fakeAudio,
  fakeHaptics,
  fakeNotifee,
  passMinutes,
  soundedTitles,
} from '../../../test/phone/notifyingPhone';
import { OPEN_ENDED, timerNow } from '../../../test/standIns/sessionAlerts';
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

let endings;

const start = (timer?) => alerts.schedule((endings = timerNow(timer).endings));

/** As the store does at an end. */
async function ring() {
  const [ending, ...later] = endings;
  await Promise.all([alerts.ring(ending), alerts.schedule((endings = later))]);
}

async function runOut(minutes = 25) {
  await passMinutes(minutes);
  await ring();
}

afterEach(async () => {
  await alerts.schedule([]);
  onCommand.mockClear();
});

describe('with the app closed', () => {
  beforeEach(async () => {
    await start();
    fakeAppState.set('background');
  });

  test('the end alert sounds on time', async () => {
    await passMinutes(24.99);
    expect(soundedTitles()).toEqual([]);
    await passMinutes(0.01);
    expect(soundedTitles()).toHaveLength(1);
  });

  test.each([
    [{}, 'Pad session complete', '25 minutes, nicely done. See what you earned.'],
    [
      OPEN_ENDED,
      'That’s 4 hours. Time to rest.',
      'Your End of day session has ended, and all of it counts.',
    ],
    [{ kind: 'walkingBreak' }, 'Break’s over', '5 minutes, nicely walked. See what you earned.'],
    [{ rounds: 6, round: 4 }, 'Round 4 of 6 complete', 'Rest for 15 minutes.'],
    [
      { rounds: 2, walksIn: 'breaks' },
      'Round 1 of 2 complete',
      'Time for a walking break: 5 minutes.',
    ],
    [{ rounds: 4, kind: 'rest' }, 'Break’s over', 'Round 2 of 4 is ready when you are.'],
  ])('the alert of %j says "%s"', async (timer, title, body) => {
    await start(timer);
    await passMinutes(240);
    expect(fakeNotifee.sounded[0]).toMatchObject({ title, body });
  });

  test('Pause cancels it and Resume moves it', async () => {
    await start({ isPaused: true });
    await passMinutes(60);
    await start({ minutesIn: 10 });
    await passMinutes(14);
    expect(soundedTitles()).toEqual([]);
    await passMinutes(1);
    expect(told()).toEqual(BY_ALERT);
  });

  test('ringing leaves an alert that has sounded, until it is dismissed', async () => {
    await runOut();
    expect([told(), fakeNotifee.shown.size]).toEqual([BY_ALERT, 1]);
    await alerts.dismiss();
    expect(fakeNotifee.shown.size).toBe(0);
  });

  test('an app that is awake at zero does not wait for a late alarm', async () => {
    jest.setSystemTime(endings[0].at);
    await ring();
    expect(told()).toEqual(BY_ALERT);
    await passMinutes(10);
    expect(told()).toEqual(BY_ALERT);
  });

  test('tapping it makes the app look, and brings no chime on top', async () => {
    await passMinutes(25);
    onCommand.mockClear();
    await fakeNotifee.press('session-end');
    expect(onCommand.mock.calls).toEqual([['check']]);
    await ring();
    expect(told()).toEqual(BY_ALERT);
  });

  test("a block's alert takes the place of the one before it", async () => {
    await start({ rounds: 2 });
    await runOut();
    await runOut(5);
    expect(soundedTitles()).toHaveLength(2);
    expect([...fakeNotifee.shown.values()]).toMatchObject([{ title: 'Break’s over' }]);
  });
});

describe('with the app open', () => {
  test.each(['granted', 'denied', 'unasked'])(
    'zero chimes once with notifications %s, and the ringer off',
    async permission => {
      fakeNotifee.permission = permission;
      fakeAudio.isRingerOff = true;
      await start();
      await runOut();
      expect(told()).toEqual(BY_CHIME);
      expect(fakeNotifee.shown.size).toBe(0);
    },
  );

  test('a round and a break have their own sounds', async () => {
    await start({ rounds: 2 });
    await runOut();
    expect(fakeAudio.lastFile).toBe('chime.wav');
    await runOut(5);
    expect(fakeAudio.lastFile).toBe('break_over.wav');
    expect(told()).toEqual({ alerts: 0, chimes: 2, haptics: 2 });
  });

  test('an alert that the system has yet to fire gives way to the chime', async () => {
    await start();
    await ring();
    await passMinutes(30);
    expect(told()).toEqual(BY_CHIME);
  });

  test.each([
    ['background', BY_ALERT],
    ['inactive', BY_CHIME],
  ])('going %s in the last second still tells the user once', async (state, expected) => {
    await start();
    await passMinutes(24.99);
    fakeAppState.set(state);
    await runOut(0.01);
    expect(told()).toEqual(expected);
  });

  test('so does a renewal in the last second', async () => {
    await start();
    await passMinutes(24.99);
    await alerts.schedule(endings);
    await runOut(0.01);
    expect(told()).toEqual(BY_CHIME);
  });

  test('+5 min in the last second leaves nothing of the old end', async () => {
    await start();
    await passMinutes(24.99);
    await start({ minutesIn: 20 });
    fakeAppState.set('background');
    await passMinutes(4);
    expect(soundedTitles()).toEqual([]);
  });

  test('during a call the haptic comes, and the call stays off the loudspeaker', async () => {
    fakeAudio.isInCall = true;
    await start();
    await runOut();
    expect([told().haptics, fakeAudio.isSpeakerphoneOn]).toEqual([1, false]);
  });
});

test('calls take effect in order even when nobody waits, and raise no command', async () => {
  void start();
  await alerts.schedule([]);
  await passMinutes(30);
  expect(fakeNotifee.shown.size).toBe(0);
  expect(onCommand).not.toHaveBeenCalled();
});

test('an end that passes while it is being scheduled alerts at once', async () => {
  await start({ minutesIn: 25 });
  await ring();
  expect(told()).toEqual(BY_ALERT);
});

test('the alert that version 1.0.0 set for a running session is replaced', async () => {
  fakeNotifee.pending.set('session-end', {});
  await start();
  expect(fakeNotifee.pending.size).toBe(1);
});
