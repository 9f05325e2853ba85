import { expect, test } from './support/app';
import { shareOfPixels, snapshot } from './support/pixels';

const isTinted = rgb => Math.max(...rgb) - Math.min(...rgb) > 40;

for (const colorScheme of ['dark', 'light'] as const) {
  test(`states show in ${colorScheme} high contrast`, async ({ app, page }) => {
    async function colourIn(element) {
      await element.hover();
      return shareOfPixels(await snapshot(element), isTinted);
    }
    async function expectMarked(on, off) {
      expect(await colourIn(on)).toBeGreaterThan(0.3);
      expect(await colourIn(off)).toBeLessThan(0.1);
    }
    await page.emulateMedia({ colorScheme, forcedColors: 'active', reducedMotion: 'reduce' });
    await app.onboard();
    await app.tap('start-session');
    await app.runOut();
    // A reward that Done outruns comes as a banner, over the level's bar.
    await app.el('reward').hover();
    await app.tap('summary-done');
    await expect(app.el('start-session')).toBeVisible();
    await expect(app.el('reward-banner')).toHaveCount(0);
    await expectMarked(app.el('type-pad'), app.el('type-quick'));
    await expectMarked(app.el('tab-timer'), app.el('tab-stats'));
    const bar = page.locator('[style*="linear-gradient(90deg"]').filter({ visible: true }).first();
    expect(await colourIn(bar)).toBeGreaterThan(0.5);

    await app.tap('streak-flame');
    await expectMarked(app.el('calendar-2027-01-07'), app.el('calendar-2027-01-05'));
    await app.tap('sheet-close', 'tab-stats', 'stats-month');
    await expectMarked(app.el('stats-month'), app.el('stats-year'));
    expect(await colourIn(app.el('stats-chart'))).toBeGreaterThan(0.002);

    await app.tap('tab-profile', 'open-settings');
    const on = await colourIn(app.el('pad-mode-switch'));
    await app.tap('pad-mode-switch');
    await expect(app.el('pad-mode-switch')).not.toBeChecked();
    expect(on - (await colourIn(app.el('pad-mode-switch')))).toBeGreaterThan(0.01);
  });
}

/** Runs in the page. Swaps each text node for two `font` elements, as Chrome's translator does. */
function translatePage() {
  const swapAll = () => {
    for (const element of document.body.querySelectorAll(':not(font, script, svg *)')) {
      for (const node of [...element.childNodes]) {
        if (node.nodeType !== Node.TEXT_NODE || !element.translate) continue;
        const outer = document.createElement('font');
        outer.appendChild(document.createElement('font')).textContent = node.data;
        node.replaceWith(outer);
      }
    }
  };
  swapAll();
  new MutationObserver(swapAll).observe(document.body, { childList: true, subtree: true });
}

test('on a translated page, figures go on changing and icons stay', async ({ app, page }) => {
  await app.onboard();
  await page.evaluate(translatePage);
  await expect(app.el('tab-timer').locator('font > font')).toHaveText(['Timer']);
  await app.tap('start-session');
  await app.shows({ 'session-clock': /^24:5/ });
  await app.runOut();
  for (const [steps, xp] of [
    ['3000', '+30'],
    ['500', '+5'],
  ]) {
    await app.tap('edit-steps');
    await app.el('steps-input').fill(steps);
    await app.tap('confirm');
    await app.shows({ 'xp-steps': xp });
  }
  await app.tap('summary-done');
  await app.shows({ 'today-steps': '500', 'streak-count': '1' });
});
