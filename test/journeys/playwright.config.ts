import { defineConfig } from '@playwright/test';
import { findChromium } from '../../scripts/findChromium';

export default defineConfig({
  globalSetup: './support/buildSites.ts',
  outputDir: '../../build/journeys',
  reporter: [['list'], ['json', { outputFile: '../../build/report.json' }]],
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 800 },
    colorScheme: 'dark',
    locale: 'en-IE',
    timezoneId: 'UTC',
    permissions: ['notifications'],
    screenshot: 'only-on-failure',
  },
});
