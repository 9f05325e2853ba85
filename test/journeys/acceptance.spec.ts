import { expect, test, timeOf } from './support/app';
import { changesOverTime } from './support/pixels';

test('1. Fresh install', async ({ app }) => {
  await app.open();
  await app.el('goal-input').fill('8 000');
  await app.tap('onboarding-next', 'onboarding-next', 'onboarding-next');
  await app.shows({
    'today-steps': '0',
    'today-goal': '/ 8,000',
    'level-title': 'Rookie Desk Walker',
    'streak-count': '0',
  });
  await app.says('No sessions yet today');
});

test('2. Completing a timed session', async ({ app }) => {
  await app.onboard();
  await app.tap('type-pad', ...Array(20).fill('duration-down'));
  await app.says('30 XP, plus your steps');
  await app.tap('start-session');
  await app.runOut(5);
  await app.shows({
    'summary-outcome': /^Pad session complete/,
    'summary-xp': '+34 XP',
    'xp-focus': '+10',
    'xp-bonus': '+20',
    'xp-steps': '+4',
    'edit-steps': /480.*estimated/,
  });
});

test('3. Ending a session early', async ({ app }) => {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap('start-session');
  await app.clockAt('11:10');
  await app.shows({ 'session-clock': '15:00' });
  await app.tap('end-session');
  await app.says('Keep going for 10:00 more');
  await app.tap('confirm');
  await app.shows({ 'summary-outcome': /^Pad session ended early/, 'summary-xp': '+29 XP' });
  await app.tap('summary-done', 'tab-stats');
  await app.shows({ 'stats-sessions': '0', 'session-row': /ended early/ });
});

test('4. Discarding a session', async ({ app, page }) => {
  await app.onboard();
  await app.tap('start-session');
  await page.clock.fastForward('22:00');
  await app.tap('discard-session', 'confirm', 'tab-stats');
  await app.says('No activity in this period.');
  await expect(app.el('session-row')).toHaveCount(0);
  await app.tap('tab-profile');
  await app.shows({ 'total-xp': '0' });
});

test('5. Early Bird badge', async ({ app, page }) => {
  await app.onboard({ at: '08:30' });
  await app.tap('start-session');
  // The reward's animation is short, so the page notes whose picture played.
  await page.evaluate(() => {
    window.played = '';
    addEventListener('animationend', ({ target }) => {
      if (target.dataset.testid === 'celebration-art')
        window.played += target.closest('button').textContent;
    });
  });
  await app.runOut();
  await app.shows({ rewards: /Early Bird/ });
  await expect.poll(() => page.evaluate(() => window.played)).toContain('Early Bird');
});

test('6. Streak across days', async ({ app, page }) => {
  await app.onboard();
  await app.walk();
  await page.clock.fastForward('24:00:00');
  await app.says('Finish one to make it 2 days in a row.');
  await app.walk();
  await app.shows({ 'streak-count': '2' });
  await page.clock.fastForward('48:00:00');
  await app.shows({ 'streak-count': '0' });
});

test('7. Refused health permission', async ({ app, page }) => {
  await app.open({ site: 'stand-ins' });
  await app.tap('onboarding-next', 'onboarding-next');
  await page.evaluate(() => (window.standIns.health.accessOnceAsked = 'denied'));
  await app.tap('source-health');
  await app.shows({
    toast: /Health data unavailable, using built-in tracker.*let Ambledoro read steps/,
  });
  await expect(app.el('source-builtin')).toBeChecked();
});

test('8. Unsaved profile edits', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile');
  await app.el('name-input').fill('  Pad   Walker ');
  await app.tap('tab-stats', 'tab-profile');
  expect(await changesOverTime(app.el('profile-save'))).toBe(true);
  await app.tap('profile-save');
  await expect(app.el('save-pulse')).toHaveCount(0);
  await expect.poll(() => changesOverTime(app.el('profile-save'))).toBe(false);
  await app.restart();
  await app.tap('tab-profile');
  await expect(app.el('name-input')).toHaveValue('Pad Walker');
});

test('9. Show-Off badge', async ({ app }) => {
  await app.onboard();
  await app.walk();
  await app.tap('tab-profile', 'share-progress');
  await app.download('card-send');
  await app.shows({ 'reward-banner': /Show-Off/ });
  await app.tap('back', 'open-settings');
  const backup = JSON.parse((await app.download('backup-export')).bytes);
  expect(backup.records.progress.shareCount).toBe(1);
});

test('10. Reminders during work hours', async ({ app, page }) => {
  await app.onboard({ at: '09:00', site: 'stand-ins' });
  const firedBy = time =>
    page.evaluate(at => window.standIns.reminders.fireDue(at).map(each => each.at), timeOf(time));
  expect(await firedBy('11:00')).toEqual([timeOf('10:00'), timeOf('11:00')]);
  await firedBy('16:30');
  expect(await firedBy('23:00')).toEqual([]);
});

test('11. Deleting a session', async ({ app }) => {
  await app.onboard();
  await app.walk();
  await app.shows({ 'streak-count': '1' });
  await app.tap('tab-stats');
  await app.shows({ 'stats-xp': '94', 'stats-sessions': '1' });
  await app.tap('session-row', 'delete-session', 'confirm');
  await app.shows({ 'stats-xp': '0', 'stats-sessions': '0' });
  await app.tap('tab-timer');
  await app.shows({ 'streak-count': '0' });
  await app.tap('tab-badges');
  await app.shows({ 'badges-unlocked': '1 / 52' });
});
