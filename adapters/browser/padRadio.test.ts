/** The failures that Chromium's emulation cannot stage. test/journeys/pad.spec.ts has the rest. */
import { padRadio } from './padRadio';

test.each([
  ['notFound', 'NotFoundError', 'User cancelled the requestDevice() chooser.'],
  ['unavailable', 'NotFoundError', 'Bluetooth adapter not available.'],
  ['refused', 'NotFoundError', 'Web Bluetooth API globally disabled.'],
  ['refused', 'NotFoundError', 'User denied the browser permission to scan for Bluetooth devices.'],
  [
    'refused',
    'SecurityError',
    'Access to the feature "bluetooth" is disallowed by permissions policy.',
  ],
])('a search is "%s" after %s: %s', async (problem, name, message) => {
  const bluetooth = {
    requestDevice: () => Promise.reject(new DOMException(message, name)),
    getAvailability: async () => !message.includes('adapter'),
  };
  Object.defineProperty(globalThis, 'navigator', { value: { bluetooth }, configurable: true });
  expect(await padRadio.search({ remembered: null })).toBe(problem);
});
