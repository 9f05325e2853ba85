import type { StartTimer } from '../../src/services/StartTimer';

export const plainTimer: StartTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};
