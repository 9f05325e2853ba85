import { demoBackup, expect, test, timeOf } from './support/app';
import { changesOverTime } from './support/pixels';

test('pad mode keeps the screen awake, and fills 60% of any window with the clock', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.locksHeld = 0;
    navigator.wakeLock.request = async () => {
      window.locksHeld++;
      return Object.assign(new EventTarget(), { release: async () => window.locksHeld-- });
    };
  });
  await app.onboard();
  await app.tap('start-session');
  await expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(1);
  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [844, 390],
    [1920, 1080],
  ]) {
    await page.setViewportSize({ width, height });
    const share = async () => (await app.el('session-clock').boundingBox()).width / width;
    await expect.poll(async () => (await share()) >= 0.6 && (await share()) <= 1).toBe(true);
    await expect(app.el('end-session')).toBeInViewport({ ratio: 1 });
  }
  await app.runOut();
  await expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(0);
});

test('with pad mode off, it shows the ring and offers no break', async ({ app }) => {
  await app.onboard({ padMode: false });
  await app.clockAt('11:00');
  await app.tap('start-session');
  await app.clockAt('11:16:18');
  await app.shows({
    'session-clock': '08:42',
    'session-steps': '1,564',
    'session-distance': '1.10',
    'session-pace': '96',
    'session-xp': '47 XP so far',
    'session-bonus': '+20 bonus in 3:42',
  });
  await app.clockAt('11:25');
  await app.tap('celebration-dismiss');
  await expect(app.el('start-break')).toHaveCount(0);
});

test('End of day counts up, and asks nothing after 5 minutes', async ({ app }) => {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap('type-end-of-day', 'start-session');
  await app.clockAt('12:02:03');
  await app.shows({ 'session-clock': '1:02:03' });
  await app.tap('end-session');
  await app.shows({ 'summary-outcome': 'End of day session complete' });
});

test('the walking break offers no other, and the last type is still remembered', async ({
  app,
}) => {
  await app.onboard();
  await app.tap('type-street', 'duration-down', 'start-session');
  await app.runOut(44);
  await app.dismissRewards();
  await app.tap('start-break');
  await app.runOut(5);
  await app.shows({ 'summary-outcome': 'Walking break complete', 'summary-xp': '+34 XP' });
  await expect(app.el('start-break')).toHaveCount(0);
  await app.tap('start-another');
  await app.says('Street · 44 min');
  await app.tap('discard-session', 'confirm');
  await app.restart();
  await expect(app.el('type-street')).toBeChecked();
});

test('phone on desk estimates from a belt speed that it remembers', async ({ app }) => {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap(
    'start-session',
    'pause-resume',
    'pause-resume',
    'desk-switch',
    ...Array(12).fill('belt-up'),
  );
  await app.clockAt('11:25');
  await app.shows({ 'edit-steps': /2,500.*estimated/, 'summary-distance': '1.75' });
  await app.tap('celebration-dismiss', 'start-another');
  await app.shows({ 'belt-speed': '4.2 km/h' });
});

test('a correction that is too high names the limit, and "3,000" updates everything', async ({
  app,
}) => {
  await app.open();
  await app.el('goal-input').fill('3000');
  await app.tap('onboarding-next', 'onboarding-next', 'onboarding-next', 'start-session');
  await app.runOut();
  await app.tap('celebration-dismiss', 'edit-steps');
  await app.el('steps-input').fill('6,251');
  await app.tap('confirm');
  await app.says('The limit for 25:00 of walking is 6,250 steps.');
  await app.el('steps-input').fill('3,000');
  await app.tap('confirm');
  await app.shows({ 'edit-steps': /3,000.*edited/, 'xp-goal': '+50', 'summary-xp': '+150 XP' });
  await app.dismissRewards();
  await app.tap('summary-done');
  await app.shows({ 'today-steps': '3,000' });
});

test('rewards come one at a time, and each only once across restarts', async ({ app }) => {
  await app.onboard();
  await app.tap('type-street', 'start-session');
  await app.runOut(45);
  await app.restart();
  await app.shows({ celebration: /Level 2.*Slipper Shuffler/ });
  await app.tap('celebration-dismiss');
  await app.restart();
  await app.shows({ celebration: /First Tomato/ });
  await app.tap('celebration-dismiss', 'summary-done', 'level-emblem');
  await expect(app.page.getByRole('img', { name: /^Level \d+, / })).toHaveCount(12);
  await app.says('18,150 XP');
});

test('level 12 plays the Golden Tomato', async ({ app }) => {
  const nearlyThere = data => ({
    ...data,
    progress: { ...data.progress, totals: { ...data.progress.totals, xp: 18_100 } },
  });
  await app.onboard();
  await app.restore(await demoBackup({ days: 1 }, nearlyThere));
  await app.tap('start-session');
  await app.runOut();
  await app.shows({ celebration: /Golden Tomato/ });
  await expect(app.el('golden-tomato').locator('svg')).toHaveCount(0);
  await app.page.clock.fastForward(5000);
  expect(await changesOverTime(app.el('golden-tomato'))).toBe(true);
});

test('holding the stepper repeats up to the limit', async ({ app, page }) => {
  await app.onboard();
  await app.el('duration-up').hover();
  await page.mouse.down();
  await app.shows({ 'duration-value': '45 min' });
  await page.mouse.up();
  await app.tap('duration-down');
  await page.waitForTimeout(400);
  await app.shows({ 'duration-value': '44 min' });
});

test('a hidden session runs on behind the tabs', async ({ app, page }) => {
  await app.onboard();
  await app.tap(
    'start-session',
    'hide-session',
    'return-to-session',
    'hide-session',
    'tab-badges',
    'badge-tile',
  );
  await page.clock.fastForward('25:00');
  await app.tap('celebration-dismiss');
  await app.shows({ 'summary-xp': '+94 XP' });
  await app.tap('summary-done');
});

test('the tab shows the countdown, Space pauses, and zero chimes and notifies', async ({
  app,
  page,
}) => {
  await app.recordAlerts();
  await app.onboard();
  await app.tap('start-session');
  await expect(page).toHaveTitle(/^24:5\d/);
  await page.keyboard.press('Space');
  await app.says('Paused');
  await app.tap('desk-switch', 'belt-up');
  await page.keyboard.press('Space');
  await app.says('Ends at');
  await app.shows({ 'belt-speed': '3.1 km/h' });
  await page.evaluate(() => (document.hasFocus = () => false));
  await page.clock.fastForward('24:30');
  await page.clock.runFor(31_000);
  await expect.poll(() => page.evaluate(() => window.alerts)).toEqual(['chime', 'session-end']);
  await expect(page).toHaveTitle('Ambledoro');
});

test('the Summary counts up to the XP, which it states from the start', async ({ app, page }) => {
  await app.onboard();
  await page.clock.pauseAt(timeOf('11:00'));
  await app.tap('start-session');
  await app.runOut();
  await app.shows({
    'summary-xp': '+94 XP',
    'xp-count-up': '+0 XP',
    'summary-streak': /^A streak begins/,
  });
  await page.clock.resume();
  await expect(app.el('xp-count-up')).toHaveCount(0);
});
