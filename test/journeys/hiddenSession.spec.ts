import { expect, test } from './support/app';

async function startAndHide(app, ...plan: string[]) {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap(...plan, 'start-session', 'hide-session');
}

test('the Timer shows the time left and the steps so far, through a break too', async ({ app }) => {
  await startAndHide(app, 'rounds-up');
  await app.clockAt('11:10');
  await app.shows({ 'time-left': '15:00', 'today-steps': '960', 'today-note': 'Steps estimated' });
  await app.clockAt('11:27');
  await app.shows({ 'time-left': '03:00', 'today-steps': '2,400' });
  await app.says('Rest · Round 2 at 11:30');
  await app.tap('timer-control', 'return-to-session');
  await app.shows({ 'session-title': 'Round 2 of 2 · 25 min' });
});

test('Done returns to the Timer, and each other tab keeps its edits, period and place', async ({
  app,
  page,
}) => {
  await app.onboard({ at: '2026-12-31T23:30Z' });
  await app.walk();
  await page.clock.fastForward('01:00:00');
  await app.tap('tab-profile');
  await app.el('name-input').fill('Unsaved');
  await app.tap('tab-stats', 'stats-month', 'stats-previous', 'tab-badges');
  await app.el('badge-tile').first().hover();
  await page.mouse.wheel(0, 600);
  const scrolled = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map(div => div.scrollTop)),
    );
  await expect.poll(scrolled).toBe(600);

  await app.tap('tab-timer', 'start-session', 'hide-session', 'tab-stats');
  await page.clock.fastForward('25:00');
  await app.tap('summary-done');
  await expect(app.el('start-session')).toBeVisible();
  await app.tap('tab-stats');
  await app.says('December 2026');
  await app.tap('tab-badges');
  await expect.poll(scrolled).toBe(600);
  await app.tap('tab-profile');
  await expect(app.el('name-input')).toHaveValue('Unsaved');
  await app.shows({ 'total-xp': '188' });
});

test('a half-typed goal is neither applied nor lost when the session ends', async ({
  app,
  page,
}) => {
  await startAndHide(app);
  await app.tap('tab-profile', 'open-settings');
  await app.el('goal-input').fill('1200');
  await app.clockAt('11:25');
  await app.says('Your session is over');
  await page.keyboard.type('0');
  await expect(app.el('goal-input')).toHaveValue('12000');
  await app.tap('back');
  // A goal of 1,200 would have added its 50.
  await app.shows({ 'summary-xp': '+94 XP' });
  await app.tap('summary-done');
  await app.shows({ 'today-goal': '/ 12,000' });
});

test('on a tab, the Summary waits until the typing stops', async ({ app }) => {
  await startAndHide(app);
  await app.tap('tab-profile');
  await app.clockAt('11:24:58');
  await app.el('name-input').fill('Half a na');
  await app.clockAt('11:25');
  await app.says('Your session is over');
  await expect(app.el('name-input')).toBeFocused();
  await app.clockAt('11:25:10');
  await app.shows({ 'summary-xp': '+94 XP' });
});

test('a dialog holds the Summary back, and a sheet gives way to it', async ({ app }) => {
  await startAndHide(app);
  await app.tap('tab-stats', 'add-walk');
  await app.el('minutes-input').focus();
  await app.clockAt('11:25');
  await app.says('Your session is over');
  await expect(app.el('minutes-input')).toBeFocused();
  await app.page.keyboard.press('Escape');
  await app.tap('start-another', 'hide-session', 'tab-badges', 'badge-tile');
  await expect(app.el('sheet-close')).toBeVisible();
  await app.clockAt('11:50');
  await app.shows({ 'summary-xp': '+94 XP' });
  await expect(app.el('sheet-close')).toHaveCount(0);
});
