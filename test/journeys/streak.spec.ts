import { demoBackup, expect, test, timeOf } from './support/app';
import { changesOverTime, isColoured, shareOfPixels, snapshot } from './support/pixels';

const colourOf = async flame => shareOfPixels(await snapshot(flame), isColoured);

test('the flame is grey and still, then lit and flickering, then grey at midnight', async ({
  app,
  page,
}) => {
  await app.onboard();
  const flame = app.el('header-flame');
  expect([await colourOf(flame), await changesOverTime(flame)]).toEqual([0, false]);

  await app.walk();
  await expect(app.el('streak-flame')).toHaveAccessibleName('1-day streak, today counts');
  await expect(flame.locator('svg')).toHaveCount(0);
  expect(await colourOf(flame)).toBeGreaterThan(0.1);
  expect(await changesOverTime(flame)).toBe(true);

  await page.clock.setSystemTime(timeOf('23:59:58'));
  await expect(app.el('streak-flame')).toHaveAccessibleName(
    '1-day streak, today is not counted yet',
  );
  expect(await colourOf(flame)).toBe(0);
});

test('the lit flame comes to rest and asks for no frames, until it is touched', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.walk();
  await app.tap('streak-flame');
  const flame = app.el('sheet-flame');
  await expect(flame.locator('svg')).toHaveCount(0);
  await expect(page.locator('canvas')).toHaveCount(0, { timeout: 120_000 });
  expect(await colourOf(flame)).toBeGreaterThan(0.1);

  await page.evaluate(() => {
    const request = window.requestAnimationFrame;
    window.framesAsked = 0;
    window.requestAnimationFrame = draw => (window.framesAsked++, request(draw));
  });
  await page.clock.runFor(2000);
  expect(await page.evaluate(() => window.framesAsked)).toBe(0);

  await flame.click();
  await expect(flame.locator('svg')).toHaveCount(0);
});

test('the Summary ignites the flame and rolls the number up, after the rewards', async ({
  app,
}) => {
  await app.onboard();
  await app.restore(await demoBackup({ days: 2 }));
  await app.tap('start-session');
  await app.runOut();
  await app.shows({ 'summary-streak': /^2-day streak/ });
  while (!/Streak milestone3-day streak/.test(await app.el('celebration').textContent())) {
    await app.tap('celebration-dismiss');
  }
  await app.dismissRewards();
  await app.shows({ 'summary-streak': '3-day streakToday counts. 4 more days to 7.' });
  await expect.poll(() => colourOf(app.el('summary-flame'))).toBeGreaterThan(0.15);
});

test('under reduced motion, the reward and the lit flame are still', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.onboard();
  await app.tap('start-session');
  await app.runOut();
  expect(await changesOverTime(app.el('celebration-art'))).toBe(false);
  await app.tap('celebration-dismiss', 'summary-done', 'streak-flame');
  const flame = app.el('sheet-flame');
  await expect(flame).toBeInViewport({ ratio: 1 });
  expect(await colourOf(flame)).toBeGreaterThan(0.1);
  expect(await changesOverTime(flame)).toBe(false);
});

test('the sheet says how to begin, how long is left, and what the best was', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('streak-flame');
  await app.shows({ 'streak-advice': /Five minutes is enough/ });
  await app.tap('streak-start');
  await app.says('Quick · 5 min');
  await app.runOut(5);
  await app.tap('celebration-dismiss', 'summary-done', 'streak-flame');
  await app.says('Spark · today counts');
  await app.clockAt('2027-01-08T18:30Z');
  await app.shows({ 'streak-advice': /^5 h 30 min left today/ });
  await app.clockAt('2027-01-09T09:00Z');
  await app.shows({
    'streak-advice': /Breaks happen. Your best is still 1 day/,
    'best-streak': '1',
  });
  await page.keyboard.press('Escape');
  await expect(app.el('sheet-flame')).toHaveCount(0);
});

test('the calendar pages back to the first day', async ({ app, page }) => {
  await app.onboard();
  await app.restore(await demoBackup({ days: 40, restsOn: daysAgo => daysAgo === 12 }));
  await app.tap('streak-flame', 'calendar-previous');
  await app.shows({ 'best-streak': '28', 'days-counted': '39' });
  for (const name of ['25 Dec, counted', '26 Dec, not counted', '27 Dec, in your streak']) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await app.tap('calendar-previous');
  await app.shows({ 'calendar-title': 'November 2026' });
  await expect(app.el('calendar-previous')).toBeDisabled();
});

test('Days off, offered on Friday, carries the streak to Monday', async ({ app, page }) => {
  await app.onboard({ at: '2027-01-08T10:00Z' });
  await app.tap('start-session');
  await app.runOut();
  await app.tap('celebration-dismiss', 'days-off-switch', 'summary-done');
  await page.clock.fastForward(3 * 24 * 3_600_000);
  await app.walk();
  await app.shows({ 'streak-count': '2' });
  await app.tap('streak-flame');
  await expect(page.getByRole('img', { name: '9 Jan, day off' })).toBeVisible();
});

test('1,000 days fits the header at 320 points', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.onboard();
  await app.restore(await demoBackup({ days: 1000, sessionsPerDay: 1 }));
  await app.shows({ 'streak-count': '1,000' });
  const [title, pill, count] = await Promise.all(
    ['level-title', 'streak-flame', 'streak-count'].map(id => app.el(id).boundingBox()),
  );
  expect(title.x + title.width).toBeLessThanOrEqual(pill.x);
  expect(count.x + count.width).toBeLessThan(pill.x + pill.width);
  expect(pill.x + pill.width).toBeLessThan(320);
});
