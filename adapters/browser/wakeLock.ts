import { noop } from 'es-toolkit';
import { oneAtATime } from '../../src/async/oneAtATime';

let isWanted = false;
let lock: WakeLockSentinel | undefined;
const inTurn = oneAtATime();

async function takeOrRelease(): Promise<void> {
  if (!isWanted) await lock?.release();
  else if (!lock || lock.released) lock = await navigator.wakeLock.request('screen');
}

/**
 * Changes take turns, so that a release cannot overtake the request before it. A hidden tab, a
 * battery saver or an older browser refuses the lock, and the screen then dims as usual.
 */
function queueChange(): Promise<void> {
  return inTurn(takeOrRelease).catch(noop);
}

export function keepScreenAwake(awake: boolean): Promise<void> {
  isWanted = awake;
  // The browser drops the lock whenever the tab is hidden.
  if (awake) document.addEventListener('visibilitychange', queueChange);
  else document.removeEventListener('visibilitychange', queueChange);
  return queueChange();
}
