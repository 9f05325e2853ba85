import { expect, test } from './support/app';

/** The page is told when each tap was, so that they are as far apart on a slow machine. */
async function tapTwice(app, id, { by = 'mouse', gapMs = 150 } = {}) {
  const { page } = app;
  await app.el(id).hover();
  const { x, y, width, height } = await app.el(id).boundingBox();
  for (const gap of [1000, gapMs]) {
    await page.evaluate(gap => {
      const value = new Event('now').timeStamp + gap;
      Object.defineProperty(Event.prototype, 'timeStamp', { value, configurable: true });
    }, gap);
    const spot = [x + width / 2, y + height / 2];
    await (by === 'mouse' ? page.mouse.click(...spot) : page.touchscreen.tap(...spot));
  }
}

for (const by of ['mouse', 'touch']) {
  test.describe(`by ${by}`, () => {
    test.use({ hasTouch: by === 'touch' });

    test('a double tap is one action, except on a stepper', async ({ app }) => {
      await app.open();
      await tapTwice(app, 'onboarding-next', { by });
      await expect(app.el('workday-1')).toBeVisible();
      await tapTwice(app, 'onboarding-next', { by });
      await tapTwice(app, 'pad-mode-switch', { by, gapMs: 399 });
      await expect(app.el('pad-mode-switch')).not.toBeChecked();
      await tapTwice(app, 'pad-mode-switch', { by, gapMs: 401 });
      await expect(app.el('pad-mode-switch')).not.toBeChecked();
      await tapTwice(app, 'onboarding-next', { by });
      await tapTwice(app, 'duration-up', { by });
      await app.shows({ 'duration-value': '27 min' });
      await tapTwice(app, 'start-session', { by });
      await tapTwice(app, 'pause-resume', { by });
      await expect(app.el('pause-resume')).toHaveAccessibleName('Resume');
    });
  });
}

test('a press by keyboard or screen reader is never a second tap', async ({ app }) => {
  await app.open();
  await app.tap('onboarding-next', 'onboarding-next');
  const control = app.el('pad-mode-switch');
  const asScreenReader = () =>
    control.dispatchEvent('click', { clientX: 100, clientY: 100, detail: 0 });
  for (const press of [
    () => control.press('Space'),
    () => control.press('Enter'),
    asScreenReader,
  ]) {
    await press();
    await expect(control).not.toBeChecked();
    await press();
    await expect(control).toBeChecked();
  }
});

test('the driver’s taps all count under a fixed or a paused clock', async ({ app, page }) => {
  await app.open();
  await app.clockAt('10:05');
  await app.tap('onboarding-next', 'onboarding-next');
  await expect(app.el('pad-mode-switch')).toBeChecked();
  await page.clock.pauseAt('2027-01-07T10:10Z');
  for (const checked of [false, true, false]) {
    await app.tap('pad-mode-switch');
    await expect(app.el('pad-mode-switch')).toBeChecked({ checked });
  }
});

test('Escape closes only what is on top', async ({ app, page }) => {
  const escape = () => page.keyboard.press('Escape');
  await app.onboard();
  await app.tap('tab-profile', 'open-settings', 'reset-data');
  await expect(app.el('reset-input')).toBeFocused();
  await escape();
  await expect(app.el('reset-input')).toHaveCount(0);
  await expect(app.el('reset-data')).toBeVisible();
  await escape();
  await app.tap('tab-timer', 'streak-flame');
  await expect(app.el('sheet-flame')).toBeVisible();
  await escape();
  await app.walk();
  await app.tap('start-session');
  await app.runOut();
  await escape();
  await escape();
  await expect(app.el('start-session')).toBeVisible();
});

test('Space pauses a session only while it is in view, and not in a field', async ({
  app,
  page,
}) => {
  const { keyboard } = page;
  await app.onboard();
  await app.tap('start-session');
  await expect(app.el('session-clock')).toBeVisible();
  await keyboard.press('Space');
  await expect(app.el('pause-resume')).toHaveAccessibleName('Resume');
  await keyboard.press('Escape');
  await app.tap('tab-profile');
  await app.el('name-input').clear();
  await keyboard.type('Pad Walker');
  await expect(app.el('name-input')).toHaveValue('Pad Walker');
  await app.tap('tab-timer', 'return-to-session');
  await expect(app.el('pause-resume')).toHaveAccessibleName('Resume');
});

test('a screen, a dialog and a sheet each mark the edge that has more', async ({ app, page }) => {
  async function scrollThrough(part) {
    const cue = edge => part.getByTestId(`more-at-${edge}`).filter({ visible: true });
    const wheel = (by, gone) =>
      expect(async () => {
        await page.mouse.move(160, 150);
        await page.mouse.wheel(0, by);
        await expect(cue(gone)).toHaveCount(0, { timeout: 500 });
      }).toPass();
    await wheel(-5000, 'top');
    await expect(cue('bottom')).toBeVisible();
    await wheel(5000, 'bottom');
    await expect(cue('top')).toBeVisible();
  }
  await app.onboard();
  await app.tap('tab-profile', 'open-settings');
  await scrollThrough(page);
  await app.tap('reset-data');
  await expect(app.el('reset-input')).toBeVisible();
  await expect(page.getByRole('dialog').getByTestId(/^more-at/)).toHaveCount(0);
  await page.setViewportSize({ width: 320, height: 300 });
  await scrollThrough(page.getByRole('dialog'));
  await app.tap('cancel', 'back', 'tab-timer', 'streak-flame');
  await scrollThrough(page.getByRole('dialog'));
});

test('a sheet’s content never scrolls under Close', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.onboard();
  await app.tap('streak-flame');
  await app.el('sheet-close').hover();
  const overlap = await app.el('sheet-close').evaluate(close => {
    const boxes = [...close.closest('[role=dialog]').querySelectorAll('div')];
    const scroller = boxes.find(box => getComputedStyle(box).overflowY === 'auto');
    return close.getBoundingClientRect().bottom - scroller.getBoundingClientRect().top;
  });
  expect(overlap).toBeLessThan(1);
});

test('a pulse is a CSS animation, which runs only while it is in view', async ({ app, page }) => {
  const running = expect.poll(() => page.evaluate(() => document.getAnimations().length));
  await page.setViewportSize({ width: 320, height: 300 });
  await app.onboard();
  await app.tap('tab-profile');
  await running.toBe(2);
  await app.tap('tab-stats');
  await running.toBe(0);
  await app.tap('tab-profile');
  await running.toBe(2);
  await app.el('total-xp').scrollIntoViewIfNeeded();
  await running.toBe(0);
  await page.setViewportSize({ width: 390, height: 1200 });
  await running.toBe(2);
  await app.tap('open-settings');
  await running.toBe(0);
});
