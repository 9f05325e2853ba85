import type { Device } from '../../src/services/Device';
import { localeHabits } from './localeHabits';
import { keepScreenAwake } from './wakeLock';

export const device: Device = {
  region: () => ({
    ...localeHabits(navigator.language),
    // A formatter keeps the zone that it was made in, so only a new one sees a change.
    zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
  keepScreenAwake,
  openSystemSettings: null,
  hideSplash: async () => document.getElementById('splash')?.remove(),
};
