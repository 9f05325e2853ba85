import { expect, test } from './support/app';

const BLOCKED = 'Sound is blocked. Tap anywhere to turn it on.';

test('a hidden tab whose own timers stand still rings at each end of a block', async ({
  app,
  page,
}) => {
  const sounds = () => page.evaluate(() => window.alerts.filter(each => each !== 'session-end'));
  await app.recordAlerts();
  await app.onboard();
  await app.tap('rounds-up', 'session-options', 'auto-start-switch', 'sheet-close');
  await app.clockAt('11:00');
  await app.tap('start-session');
  await expect(page).toHaveTitle('25:00 · Round 1 of 2');

  await page.evaluate(() => {
    Object.defineProperties(document, {
      hidden: { value: true },
      visibilityState: { value: 'hidden' },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.clock.runFor(1000);
  await page.evaluate(() => void (window.setTimeout = window.setInterval = () => 0));

  const rung = [];
  for (const [time, title, sound] of [
    ['11:25', '05:00 · Break', 'chime'],
    ['11:30', '25:00 · Round 2 of 2', 'break_over'],
    ['11:55', 'Ambledoro', 'chime'],
  ]) {
    await app.clockAt(time);
    await expect(page).toHaveTitle(title);
    rung.push(sound);
    expect(await sounds()).toEqual(rung);
  }
});

test('after a reload the session says that sound is blocked, until a tap', async ({
  app,
  page,
}) => {
  // Each of Playwright's own calls counts as a tap, so the browser's rule is played here.
  await page.addInitScript(() => {
    let wasTapped = false;
    addEventListener('pointerup', () => (wasTapped = true), true);
    HTMLMediaElement.prototype.play = async () => {
      if (!wasTapped) throw new DOMException('No tap yet', 'NotAllowedError');
    };
  });
  await app.onboard();
  await app.tap('start-session');
  await expect(app.el('session-clock')).toBeVisible();
  await expect(app.text(BLOCKED)).toBeHidden();

  await app.restart();
  await app.says(BLOCKED);
  await app.text(BLOCKED).click();
  await expect(app.text(BLOCKED)).toBeHidden();
});

test('Settings has the privacy page, with the version', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile', 'open-settings', 'open-privacy');
  await app.says('Your history stays with you');
  await app.shows({ 'app-version': /^Ambledoro \d+\.\d+\.\d+$/ });
});
