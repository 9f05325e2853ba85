/** @jest-environment jsdom */
import { keepScreenAwake } from './wakeLock';

let locks;
let isHidden;

const heldLocks = () => locks.filter(lock => !lock.released).length;

async function request() {
  if (isHidden) throw new DOMException('The page is not visible', 'NotAllowedError');
  const lock = { released: false, release: async () => void (lock.released = true) };
  locks.push(lock);
  return lock;
}

async function leaveTabAndReturn() {
  locks.forEach(lock => lock.release());
  for (isHidden of [true, false]) {
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise(resolve => setTimeout(resolve));
  }
}

beforeEach(() => {
  locks = [];
  isHidden = false;
  navigator.wakeLock = { request };
});

afterEach(() => keepScreenAwake(false));

test('asking twice holds one lock', async () => {
  await Promise.all([keepScreenAwake(true), keepScreenAwake(true)]);
  expect(heldLocks()).toBe(1);
});

test('a release during the request leaves no lock', async () => {
  keepScreenAwake(true);
  await Promise.resolve();
  await keepScreenAwake(false);

  expect(locks).toMatchObject([{ released: true }]);
});

test('the lock is taken again when the tab returns, while it is wanted', async () => {
  await keepScreenAwake(true);
  await leaveTabAndReturn();
  expect(heldLocks()).toBe(1);

  await keepScreenAwake(false);
  await leaveTabAndReturn();
  expect(heldLocks()).toBe(0);
});

test.each(['click', 'keydown'])('a refused lock is asked for again at the next %s', async tap => {
  navigator.wakeLock = { request: () => Promise.reject(new DOMException('', 'NotAllowedError')) };
  await keepScreenAwake(true);
  navigator.wakeLock = { request };
  expect(heldLocks()).toBe(0);

  document.body.dispatchEvent(new Event(tap));
  await new Promise(resolve => setTimeout(resolve));
  expect(heldLocks()).toBe(1);
});

test('a browser with no wake lock does not reject', async () => {
  delete navigator.wakeLock;
  await expect(keepScreenAwake(true)).resolves.toBeUndefined();
});
