import { createStore } from 'zustand/vanilla';
import { openSession, pause } from '../../src/rules/session/clock';
import { timerStatus } from '../../src/rules/session/stages';
import { MINUTE_MS } from '../../src/rules/time/calendar';

export const createRecordedAlerts = () => ({
  schedule: jest.fn(),
  ring: jest.fn(),
  dismiss: jest.fn(),
  show: jest.fn(),
  showClock: jest.fn(),
  soundIsBlocked: createStore(() => false),
});

/** The status of a timer that is now `minutesIn` into a stage. */
export function timerNow({
  type = 'pad',
  plannedMin = 25,
  kind = 'round',
  minutesIn = 0,
  isPaused = false,
  ...options
} = {}) {
  const from = Date.now() - minutesIn * MINUTE_MS;
  const isBreak = kind === 'walkingBreak';
  const block = {
    plan: { type, plannedMin },
    rounds: 1,
    round: 1,
    walksIn: isBreak ? 'always' : 'focus',
    shortBreakMin: 5,
    longBreakMin: 15,
    autoStartsRounds: false,
    rest: { from, to: from + 5 * MINUTE_MS, isOver: minutesIn >= 5 },
    ...options,
  };
  if (kind === 'rest') return timerStatus({ block, open: null });
  const basics = { type, plannedMin: isBreak ? 5 : plannedMin, isBreak };
  const open = openSession(basics, { at: from, zone: 'UTC' });
  return timerStatus({ block, open: isPaused ? pause(open, Date.now()) : open });
}

export const OPEN_ENDED = { type: 'endOfDay', plannedMin: null };
