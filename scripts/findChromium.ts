import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function installedChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  return (
    process.env.CHROME_PATH || [...onPath, MAC_CHROME, chromium.executablePath()].find(existsSync)
  );
}

function installChromium(): void {
  const isDebian =
    existsSync('/etc/os-release') && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'));
  if (isDebian) {
    const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
    execSync(`${sudo}apt-get update && ${sudo}apt-get install -y chromium`, { stdio: 'inherit' });
  } else {
    execSync('npx playwright install chromium', { stdio: 'inherit' });
  }
}

/** CHROME_PATH, or a Chrome or Chromium that is installed, or else one installed now. */
export function findChromium(): string {
  if (!installedChromium()) installChromium();
  const path = installedChromium();
  if (!path) throw new Error('No Chrome or Chromium was found. Set CHROME_PATH to one.');
  return path;
}
