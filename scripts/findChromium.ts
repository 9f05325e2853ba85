import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { findOnPath, installDebianPackages, isDebian } from './systemPackages';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const installedChromium = (): string | undefined =>
  process.env.CHROME_PATH ||
  (findOnPath(...NAMES) ?? [MAC_CHROME, chromium.executablePath()].find(existsSync));

function installChromium(): void {
  if (isDebian()) installDebianPackages(['chromium']);
  else execSync('npx playwright install chromium', { stdio: 'inherit' });
}

/** CHROME_PATH, or a Chrome or Chromium that is installed, or else one installed now. */
export function findChromium(): string {
  if (!installedChromium()) installChromium();
  const path = installedChromium();
  if (!path) throw new Error('No Chrome or Chromium was found. Set CHROME_PATH to one.');
  return path;
}
