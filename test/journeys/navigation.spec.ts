import { expect, test } from './support/app';

test('the browser’s Back closes one thing at a time, and leaves only from the tabs', async ({
  app,
  page,
}) => {
  const back = () => page.evaluate(() => history.back());
  await app.onboard();
  await app.tap('start-session', 'discard-session');
  await back();
  await expect(app.el('confirm')).toHaveCount(0);
  await expect(app.el('session-clock')).toBeVisible();
  await back();
  await app.tap('return-to-session');
  await app.runOut();
  await app.tap('summary-done', 'streak-flame');
  await expect(app.el('sheet-flame')).toBeVisible();
  await back();
  await expect(app.el('sheet-flame')).toHaveCount(0);
  await page.evaluate(() => void setTimeout(() => history.back(), 100));
  await expect(page).toHaveURL('about:blank');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a double tap never presses what the first tap opened', async ({ app, page }) => {
    // The taps' times are set, so that they are as close together on a slow machine.
    const stampEvents = value =>
      void Object.defineProperty(Event.prototype, 'timeStamp', { value, configurable: true });
    let time = 1e9;
    async function doubleTap(id, opens) {
      const { x, y, width, height } = await app.el(id).boundingBox();
      for (const gap of [1000, 150]) {
        await page.evaluate(stampEvents, (time += gap));
        await page.touchscreen.tap(x + width / 2, y + height / 2);
        await app.el(opens).hover();
      }
    }
    await app.onboard();
    await app.walk();
    await doubleTap('streak-flame', 'share-streak');
    await doubleTap('share-streak', 'card-send');
    expect(await app.el('card-send').textContent()).not.toContain('Sending');
    await app.tap('back', 'tab-badges');
    await app.shows({ 'badges-unlocked': '1 / 52' });
  });
});

test('a phone on its side keeps each main button in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.onboard({ padMode: false });
  await expect(app.el('start-session')).toBeInViewport({ ratio: 1 });
  await app.tap('start-session');
  await expect(app.el('pause-resume')).toBeInViewport({ ratio: 1 });
  await expect(app.el('session-clock')).toBeInViewport({ ratio: 1 });
});

test('a wide window scrolls a list from its margins', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await app.onboard();
  await app.tap('tab-badges');
  await expect(app.el('badge-tile').first()).toBeVisible();
  await page.mouse.move(1200, 300);
  await page.mouse.wheel(0, 600);
  await expect(app.el('badges-unlocked')).not.toBeInViewport();
});
