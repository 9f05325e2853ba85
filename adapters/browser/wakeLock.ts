import { oneAtATime } from '../../src/async/oneAtATime';
import { atNextTap } from './nextTap';

let isWanted = false;
let lock: WakeLockSentinel | undefined;
const inTurn = oneAtATime();

async function takeOrRelease(): Promise<void> {
  if (!isWanted) await lock?.release();
  else if (!lock || lock.released) lock = await navigator.wakeLock.request('screen');
}

/**
 * Changes take turns, so that a release cannot overtake the request before it. Safari may refuse
 * the lock outside a tap. So does a hidden tab, a battery saver or an older browser.
 */
function queueChange(): Promise<void> {
  return inTurn(takeOrRelease).catch(() => atNextTap(queueChange));
}

export function keepScreenAwake(awake: boolean): Promise<void> {
  isWanted = awake;
  // The browser drops the lock whenever the tab is hidden.
  if (awake) document.addEventListener('visibilitychange', queueChange);
  else document.removeEventListener('visibilitychange', queueChange);
  return queueChange();
}
