import type { Device } from '../../src/services/Device';
import { deviceZone } from './deviceZone';
import { localeHabits } from './localeHabits';
import { keepScreenAwake } from './wakeLock';

export const device: Device = {
  region: () => ({
    ...localeHabits(navigator.language),
    zone: deviceZone(),
  }),
  keepScreenAwake,
  openSystemSettings: null,
  hideSplash: async () => document.getElementById('splash')?.remove(),
};
