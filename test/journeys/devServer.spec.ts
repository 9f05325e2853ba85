import { expect, test } from '@playwright/test';
import { drive, timeOf } from './support/app';

test('the development server runs a session and sends its card', async ({ page }) => {
  test.slow();
  const { createServer } = await import('vite');
  const server = await createServer({ configFile: 'web/vite.config.mts', logLevel: 'warn' });
  await server.listen();
  try {
    const app = drive(page);
    await page.clock.install({ time: timeOf('10:00') });
    // The first request waits while Vite bundles the libraries.
    await page.goto(server.resolvedUrls.local[0], { timeout: 0 });
    await app.el('onboarding-next').waitFor({ timeout: 0 });
    await app.tap('onboarding-next', 'onboarding-next', 'onboarding-next');
    await app.walk();
    await app.tap('tab-profile');
    await app.shows({ 'total-xp': '94' });
    await app.tap('share-progress');
    expect((await app.download('card-send')).name).toMatch(/\.png$/);
  } finally {
    await server.close();
  }
});
