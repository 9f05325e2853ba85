import { difference } from 'es-toolkit';
import * as allTexts from '../../src/locales/en';
import * as launchTexts from '../../src/locales/launchTexts.web';
import { expect, test } from './support/app';

/** The benchmark's empty app has 598 kB, and the launch may have 120 kB more. */
const MOST_BYTES = 718_000;

async function launchScript(page) {
  const html = await (await page.request.get(page.url())).text();
  const files = html.match(/assets\/[\w-]+\.js/g).map(path => new URL(path, page.url()).href);
  const texts = files.map(async file => (await page.request.get(file)).text());
  return (await Promise.all(texts)).join('');
}

test('the launch’s script keeps to its size, and asks only for texts that it holds', async ({
  app,
  page,
}) => {
  await app.onboard();
  const script = await launchScript(page);
  const asked = Object.keys(allTexts).filter(group => script.includes(`\`${group}.`));

  expect(Buffer.byteLength(script)).toBeLessThan(MOST_BYTES);
  expect(asked).toContain('timer');
  expect(difference(asked, Object.keys(launchTexts))).toEqual([]);
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('the Timer is whole before any other script has arrived', async ({ app, page }) => {
    await app.onboard();
    await app.walk();
    const screen = page.locator('[data-coverable]').first();
    const whole = await screen.ariaSnapshot();
    expect(whole).toContain('94 XP');
    const html = await (await page.request.get(page.url())).text();
    await page.route(
      ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname.split('/').at(-1)),
      () => {},
    );

    await page.reload();
    await expect.poll(() => screen.ariaSnapshot()).toBe(whole);
  });
});
