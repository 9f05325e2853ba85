import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../src/rules/time/calendar';
import type { SessionAlert } from '../../src/services/SessionAlerts';

const progress = (activeMin: number, totalMin: number) => ({
  activeMs: activeMin * MINUTE_MS,
  endsAt: Date.now() + (totalMin - activeMin) * MINUTE_MS,
});

export const runningPad = (activeMin = 0): SessionAlert => ({
  type: 'pad',
  plannedMin: 25,
  ...progress(activeMin, 25),
});

export const runningEndOfDay = (activeMin = 0): SessionAlert => ({
  type: 'endOfDay',
  plannedMin: null,
  ...progress(activeMin, 240),
});

export const paused = (alert: SessionAlert): SessionAlert => ({ ...alert, endsAt: null });

export const createRecordedAlerts = () => ({
  show: jest.fn(),
  showClock: jest.fn(),
  ring: jest.fn(),
  clear: jest.fn(),
  soundIsBlocked: createStore(() => false),
});
