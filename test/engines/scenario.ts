import assert from 'node:assert/strict';
import { photoOf } from '../journeys/support/cards';
import { shareOfPixels } from '../journeys/support/pixels';
import { assertInOurFont, assertLandscape, assertSize } from './cardChecks';
import type { drive } from './drive';
import { eventually } from './eventually';

/** Runs in the page. In a script of its own, since a driver keeps what its scripts throw. */
function plantFaults() {
  const text = 'Promise.reject(new Error("planted rejection")); throw new Error("planted error")';
  document.body.append(Object.assign(document.createElement('script'), { text }));
}

/** In order: each step starts where the one before it ends. */
export const SCENARIO: Record<string, (app: ReturnType<typeof drive>) => Promise<void>> = {
  async 'onboarding leads to an empty Timer with the typed goal'(app) {
    await app.open();
    await app.fill('goal-input', '8,000');
    await app.tap('onboarding-next', 'onboarding-next', 'onboarding-next');
    await app.shows({ 'today-steps': '0', 'streak-count': '0' });
    await app.says(/8,000/);
  },

  async 'a block of two rounds outlasts a reload, and earns 188 XP'(app) {
    await app.tap('rounds-up', 'start-session');
    await app.shows({ 'session-clock': '25:00' });
    await app.clockAt('10:26');
    await app.shows({ 'session-clock': '04:00' });
    await app.tap('next-round');
    await app.shows({ 'session-clock': '25:00' });
    await app.clockAt('10:36');
    await app.shows({ 'session-clock': '15:00' });
    await app.open();
    await app.shows({ 'session-clock': '15:00' });
    await app.clockAt('10:51');
    await app.shows({ 'summary-xp': '+188 XP', 'summary-steps': '4,800' });
  },

  async 'the block’s card holds the landscape, and its text in our font'(app) {
    await app.tap('summary-share');
    const { bytes } = await app.download('card-send');
    await assertSize(bytes, 1080);
    await assertLandscape(app, bytes);
    await assertInOurFont(app, bytes, 'card-date');
    await app.tap('back', 'summary-done');
  },

  async 'a story card holds the profile’s name and photo too'(app) {
    await app.tap('tab-profile', 'avatar');
    await app.chooseFile('photo-library', 'photo.jpg', await photoOf('blue').toBuffer());
    await app.tap('confirm');
    await app.fill('name-input', 'Evening Rambler');
    await app.tap('profile-save', 'share-progress', 'card-story', 'card-profile-switch');
    const { bytes } = await app.download('card-save');
    await assertSize(bytes, 1920);
    await assertLandscape(app, bytes);
    await assertInOurFont(app, bytes, 'card-name');
    const isPhoto = ([red, green, blue]) => blue - red - green > 200;
    assert.ok((await shareOfPixels(bytes, isPhoto)) > 0.002, 'The photo is missing');
    await app.tap('back');
  },

  async 'an exported backup brings everything back after a reset'(app) {
    await app.tap('open-settings');
    const { name, bytes } = await app.download('backup-export');
    await app.tap('reset-data');
    await app.fill('reset-input', 'RESET');
    await app.tap('confirm');
    await app.has('onboarding-next');
    await app.chooseFile('backup-restore', name, bytes);
    await app.tap('confirm');
    await app.shows({ 'today-steps': '4,800', 'streak-count': '1' });
  },

  async 'a reload keeps it all'(app) {
    await app.open();
    await app.shows({ 'today-steps': '4,800', 'streak-count': '1' });
    await app.says(/8,000/);
    await app.tap('tab-profile');
    await app.shows({ 'total-xp': '188' });
    await app.has('avatar-photo');
  },

  async 'an unhandled error or rejection would have been noticed'(app) {
    const faults = [];
    await app.call(plantFaults);
    await eventually(async () => {
      faults.push(...(await app.takeFaults()).map(fault => fault.split('\n')[0]));
      assert.deepEqual(faults.toSorted(), ['Error: planted error', 'Error: planted rejection']);
    });
  },
};
