/** @jest-environment jsdom */
import { installNotifications } from '../../test/standIns/pageNotifications';
import { paused, runningEndOfDay, runningPad } from '../../test/standIns/sessionAlerts';
import { alerts } from './alerts';

jest.mock('../../assets/sounds/chime.wav', () => 'chime.wav');
// jsdom has no workers.
jest.mock('./ticker', () => ({
  startTicker(onTick) {
    const timer = setInterval(onTick, 250);
    return () => clearInterval(timer);
  },
}));

const play = jest.spyOn(HTMLMediaElement.prototype, 'play');
const hasFocus = jest.spyOn(document, 'hasFocus');
let shown;

async function runOut() {
  await alerts.show(runningPad());
  await alerts.ring();
}

beforeEach(() => {
  jest.useFakeTimers();
  shown = installNotifications('granted');
  play.mockReset().mockResolvedValue();
  hasFocus.mockReturnValue(false);
});
afterEach(() => alerts.clear());

test.each([
  ['23:59 · Pad', () => runningPad()],
  ['00:00 · Pad', () => runningPad(24)],
  ['1:00:01 · End of day', () => runningEndOfDay(59)],
  ['4:00:00 · End of day', () => runningEndOfDay(239)],
  ['15:00 · Paused', () => paused(runningPad(10))],
])('61 seconds on, the title reads "%s"', async (title, alert) => {
  await alerts.show(alert());
  jest.advanceTimersByTime(61_000);
  expect(document.title).toBe(title);
});

test.each(['clear', 'ring'])('%s gives the title back', async method => {
  await alerts.show(runningPad());
  await alerts[method]();
  jest.advanceTimersByTime(5000);
  expect(document.title).toBe('Ambledoro');
});

test('a tab out of focus chimes and notifies, until the alert is cleared', async () => {
  await runOut();
  expect(play).toHaveBeenCalledTimes(1);
  expect(shown).toMatchObject([{ title: 'Pad session complete', isClosed: false }]);
  await alerts.clear();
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
  expect(play).toHaveBeenCalledTimes(1);
  expect(shown).toEqual([]);
});

test('refused autoplay does not stop the notification', async () => {
  play.mockRejectedValue(new DOMException('No gesture', 'NotAllowedError'));
  await runOut();
  expect(shown).toHaveLength(1);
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
    await alerts.clear();
    expect(close).toHaveBeenCalled();
  });

  test('having no worker neither throws nor hangs', async () => {
    register(undefined);
    await expect(runOut()).resolves.toBeUndefined();
  });
});
