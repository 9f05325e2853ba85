/** @jest-environment jsdom */
import { installNotifications } from '../../test/standIns/pageNotifications';
import { OPEN_ENDED, timerNow } from '../../test/standIns/sessionAlerts';

jest.mock('../../assets/sounds/chime.wav', () => 'chime.wav');
jest.mock('../../assets/sounds/break_over.wav', () => 'break_over.wav');

const hasFocus = jest.spyOn(document, 'hasFocus');
let alerts, shown, heard, isTapping;

/** As in Safari, each player has to be started by a tap once. */
globalThis.Audio = class {
  paused = true;
  isUnlocked = false;
  constructor(file) {
    this.file = file;
  }
  async play() {
    this.isUnlocked ||= isTapping;
    if (!this.isUnlocked) throw new DOMException('No gesture', 'NotAllowedError');
    this.paused = false;
    await Promise.resolve();
    if (this.paused) throw new DOMException('Interrupted by pause()', 'AbortError');
    heard.push(this.file);
    this.paused = true;
  }
  pause() {
    this.paused = true;
  }
};

const settle = () => jest.advanceTimersByTimeAsync(0);

async function tap(action = () => {}) {
  isTapping = true;
  document.body.click();
  action();
  isTapping = false;
  await settle();
}

async function runOut() {
  const { endings } = timerNow();
  await tap(() => alerts.schedule(endings));
  await alerts.ring(endings[0]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.resetModules();
  ({ alerts } = require('./alerts'));
  [shown, heard] = [installNotifications('granted'), []];
  hasFocus.mockReturnValue(false);
});

test.each([
  ['23:59 · Pad', {}],
  ['00:00 · Pad', { minutesIn: 24 }],
  ['1:00:01 · End of day', { ...OPEN_ENDED, minutesIn: 59 }],
  ['4:00:00 · End of day', { ...OPEN_ENDED, minutesIn: 239 }],
  ['15:00 · Paused', { minutesIn: 10, isPaused: true }],
  ['23:59 · Round 2 of 4', { rounds: 4, round: 2 }],
  ['03:59 · Break', { rounds: 4, kind: 'rest' }],
  ['03:59 · Walking break', { kind: 'walkingBreak' }],
  ['05:00 · Break paused', { kind: 'walkingBreak', isPaused: true }],
  ['Ready for round 2', { rounds: 4, kind: 'rest', minutesIn: 5 }],
])('61 seconds on, the title reads "%s"', (title, timer) => {
  alerts.showClock(timerNow(timer), Date.now() + 61_000);
  expect(document.title).toBe(title);
  alerts.showClock(null, Date.now());
  expect(document.title).toBe('Ambledoro');
});

test('one tap on Start, itself silent, lets a whole block ring', async () => {
  const { endings } = timerNow({ rounds: 2, autoStartsRounds: true });
  await tap(() => alerts.schedule(endings));
  expect([heard, alerts.soundIsBlocked.getState()]).toEqual([[], false]);

  for (const ending of endings) await alerts.ring(ending);
  expect(heard).toEqual(['chime.wav', 'break_over.wav', 'chime.wav']);
  expect(shown.map(({ title }) => title)).toEqual([
    'Round 1 of 2 complete',
    'Break’s over',
    'Last round complete',
  ]);
});

test('after a reload the sound is blocked, and says so, until any tap', async () => {
  const { endings } = timerNow();
  await alerts.schedule(endings);
  await settle();
  expect(alerts.soundIsBlocked.getState()).toBe(true);

  await tap();
  expect([heard, alerts.soundIsBlocked.getState()]).toEqual([[], false]);
  await alerts.ring(endings[0]);
  expect(heard).toEqual(['chime.wav']);
});

test('unlocking does not cut off a sound that is ringing', async () => {
  const [ending, ...later] = timerNow({ rounds: 2 }).endings;
  await tap(() => [alerts.ring(ending), alerts.schedule(later)]);
  expect(heard).toEqual(['chime.wav']);
});

test('a tab out of focus chimes and notifies, until the alert is dismissed', async () => {
  await runOut();
  expect(heard).toEqual(['chime.wav']);
  expect(shown).toMatchObject([{ title: 'Pad session complete', isClosed: false }]);
  await alerts.dismiss();
  expect(shown[0].isClosed).toBe(true);
});

test('clicking the notification brings the tab forward', async () => {
  const focus = jest.spyOn(window, 'focus').mockImplementation();
  await runOut();
  shown[0].onclick();
  expect(focus).toHaveBeenCalled();
});

test.each([
  ['in focus', () => hasFocus.mockReturnValue(true)],
  ['without permission', () => (shown = installNotifications('denied'))],
  ['with no Notification at all', () => delete globalThis.Notification],
])('a tab %s only chimes', async (_, arrange) => {
  arrange();
  await runOut();
  expect(heard).toEqual(['chime.wav']);
  expect(shown).toEqual([]);
});

test('refused autoplay does not stop the notification', async () => {
  await alerts.ring(timerNow().endings[0]);
  expect([heard.length, shown.length]).toEqual([0, 1]);
});

describe('where only a service worker may notify', () => {
  const register = registration => {
    navigator.serviceWorker = { getRegistration: async () => registration };
  };

  beforeEach(() => {
    globalThis.Notification = class {
      static permission = 'granted';
      constructor() {
        throw new TypeError('Illegal constructor');
      }
    };
  });

  test('the worker shows it', async () => {
    const [showNotification, close] = [jest.fn(), jest.fn()];
    register({ active: {}, showNotification, getNotifications: async () => [{ close }] });
    await runOut();
    expect(showNotification).toHaveBeenCalledWith('Pad session complete', expect.anything());
    await alerts.dismiss();
    expect(close).toHaveBeenCalled();
  });

  test('having no worker neither throws nor hangs', async () => {
    register(undefined);
    await expect(runOut()).resolves.toBeUndefined();
  });
});
