import { demoBackup, expect, test, timeOf } from './support/app';

const FIRST_STREET = [/Level 2/, /Golden Gate Bridge/, /First Tomato/];

const setVisibility = (page, value) =>
  page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    Object.defineProperty(document, 'hidden', { value: state === 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function finishStreet(app) {
  await app.tap('type-street', 'start-session');
  await app.runOut(45);
}

test('rewards play in place, once, and a tap leads to the detail and its card', async ({
  app,
  page,
}) => {
  await app.onboard();
  await finishStreet(app);
  await expect(page.locator('[aria-live]').getByTestId('reward')).toHaveText(FIRST_STREET);
  await expect(app.el('reward-burst')).toHaveCount(3);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);

  await app.restart();
  await expect(app.el('reward')).toHaveText(FIRST_STREET);
  await app.tap('reward');
  await app.shows({ 'reward-detail': /Slipper Shuffler.*Next is Inbox Ambler, at 600 XP/ });
  await expect(app.el('reward-burst')).toHaveCount(0);
  await app.tap('reward-share');
  await expect(app.el('share-card')).toContainText(/Slipper\s*Shuffler/);
});

test('under reduced motion the rewards are simply there', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.onboard();
  await finishStreet(app);
  await expect(app.el('reward')).toHaveText(FIRST_STREET);
  await page.clock.runFor(500);
  await expect(app.el('celebration-art').last()).toHaveCSS('opacity', '1');
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('in a hidden tab, rewards and the walk wait to be seen', async ({ app, page }) => {
  await app.onboard();
  await app.tap('start-session');
  await setVisibility(page, 'hidden');
  await app.runOut();
  await app.shows({ reward: /First Tomato/ });
  await page.clock.pauseAt(timeOf('10:40'));
  await expect(app.el('reward-burst')).toHaveCount(0);
  await setVisibility(page, 'visible');
  await expect(app.el('tomato-walking')).toHaveCount(1);
  await page.clock.resume();
  await expect(app.el('reward-burst')).toHaveCount(1);
  await expect(app.el('tomato-walking')).toHaveCount(0);
});

test('a walk that a dialog covers is not walked again', async ({ app }) => {
  await app.onboard();
  await finishStreet(app);
  await expect(app.el('tomato-walking')).toHaveCount(1);
  await app.tap('edit-steps', 'cancel');
  await expect(app.el('steps-input')).toHaveCount(0);
  expect(await app.el('tomato-walking').count()).toBe(0);
});

test('a level that a correction takes back is on no card, and plays when really reached', async ({
  app,
}) => {
  await app.onboard();
  await finishStreet(app);
  await expect(app.el('reward-burst')).toHaveCount(3);
  await app.tap('edit-steps');
  await app.el('steps-input').fill('3,000');
  await app.tap('confirm');
  await app.shows({
    'summary-xp': '+140 XP',
    reward: /First Tomato/,
    'level-tile': /10 XPto level 2/,
  });
  await app.tap('summary-share');
  await expect(app.el('share-card')).toContainText('140');
  await expect(app.el('share-card')).not.toContainText(/level 2|Slipper/i);

  await app.tap('back', 'start-break');
  await app.runOut(5);
  await app.shows({ reward: /Level 2/, 'summary-outcome': /^Walking break complete/ });
  await expect(app.el('reward-burst')).toHaveCount(1);
  await expect(app.el('start-break')).toHaveCount(0);
});

test('a session that crosses the goal is 144 XP on its Summary, row, detail and card', async ({
  app,
}) => {
  await app.open();
  await app.el('goal-input').fill('2000');
  await app.tap('onboarding-next', 'onboarding-next', 'onboarding-next', 'start-session');
  await app.runOut();
  await app.shows({ 'summary-xp': '+144 XP', 'xp-goal': '+50' });
  await app.tap('summary-done', 'tab-stats');
  await app.shows({ 'session-row': /\+144 XP/ });
  await app.tap('session-row');
  await app.shows({ 'summary-xp': '+144 XP' });
  await app.tap('summary-share');
  await expect(app.el('share-card')).toContainText('144');
});

test('a break shows what its round won, and the Summary follows its block’s sessions', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('rounds-up', 'start-session');
  await expect(app.el('session-clock')).toBeVisible();
  await page.clock.fastForward('25:00');
  await app.shows({ 'round-result': /^\+94 XP · 2,400 steps/, reward: /First Tomato/ });
  await expect(app.el('reward-burst')).toHaveCount(1);

  await app.tap('next-round');
  await expect(app.el('round-result')).toHaveCount(0);
  await app.runOut();
  await app.shows({
    'summary-outcome': /^2 rounds complete/,
    'summary-xp': '+188 XP',
    'summary-steps': '4,800',
    'xp-bonus': '+40',
  });
  await expect(app.el('reward')).toHaveText(FIRST_STREET);
  await expect(app.el('reward-burst')).toHaveCount(2);

  await app.tap('edit-steps', 'edit-choice');
  await app.el('steps-input').fill('3000');
  await app.tap('confirm');
  await expect(app.el('session-row')).toHaveText([/\+100 XP/, /\+94 XP/]);
  await app.shows({ 'summary-xp': '+194 XP', 'edit-steps': /5,400.*partly estimated/ });

  await app.tap('session-row', 'delete-session', 'confirm');
  await expect(app.el('delete-session')).toHaveCount(0);
  await app.shows({ 'summary-xp': '+94 XP', 'summary-outcome': /^Pad session complete/ });
  await expect(app.el('reward')).toHaveCount(0);
});

test('the break offer and the rewards are in view at 360 × 640', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.onboard();
  await app.tap('start-session');
  await app.runOut();
  for (const id of ['start-break', 'reward', 'summary-done']) {
    await expect(app.el(id)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a reward won elsewhere is a banner, which waits for the round and leaves by itself', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('start-session', 'hide-session', 'tab-stats', 'add-walk', 'confirm');
  await app.shows({ 'stats-xp': '108' });
  await page.clock.runFor(1000);
  await expect(app.el('reward-banner')).toHaveCount(0);

  await page.clock.fastForward('25:00');
  await expect(page.locator('[aria-live]').getByTestId('reward-banner')).toHaveText(/First Tomato/);
  await expect(app.el('reward-banner')).toHaveCount(0);
  await app.restart();
  await expect(app.el('summary-streak')).toBeVisible();
  expect(await app.el('reward-banner').count()).toBe(0);
});

test('a reward that was never scrolled to comes as a banner after Done', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.onboard();
  await finishStreet(app);
  await expect(app.el('reward-burst')).toHaveCount(1);
  await app.tap('summary-done');
  await app.shows({ 'reward-banner': '2 new rewardsGolden Gate Bridge, First Tomato' });
});

test('a banner of several rewards lists them, each with its card', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-stats', 'add-walk');
  await app.el('minutes-input').fill('45');
  await app.tap('confirm', 'reward-banner');
  await expect(app.el('reward-row')).toHaveText(FIRST_STREET);
  await app.tap('reward-row', 'reward-share');
  await expect(app.el('share-card')).toContainText(/Slipper\s*Shuffler/);
});

test('the first Golden Tomato takes the screen until it is dismissed', async ({ app }) => {
  await app.onboard();
  await app.restore(await demoBackup({ days: 99, sessionsPerDay: 2 }));
  await app.shows({ 'level-progress': '70 XP to level 12' });
  await app.tap('start-session');
  await app.runOut();
  await app.shows({ celebration: /Level 12Golden Tomato/ });
  await app.restart();
  await app.tap('celebration-dismiss');
  await app.shows({ 'summary-streak': '100-day streakStreak milestone' });
  await expect(app.el('summary-streak').getByTestId('reward-burst')).toHaveCount(1);

  await app.tap('summary-done');
  await app.shows({ 'golden-count': '× 1', 'level-progress': '4,976 XP to × 2' });
  await app.tap('level-emblem', 'level-5');
  await expect(app.el('share-card')).toContainText(/Meeting\s*Marcher/);
});
