/** Takes Firefox and WebKitGTK through one scenario, on the release build in dist/. */
import assert from 'node:assert/strict';
import { mkdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { findOnPath, installDebianPackages } from '../../scripts/systemPackages';
import { drive } from './drive';
import { findFirefox, startFirefox } from './firefox';
import { SCENARIO } from './scenario';
import { serveDeadEnd, serveRelease } from './servers';
import { startWebKit } from './webkit';

const ENGINES = Object.entries({ Firefox: startFirefox, WebKitGTK: startWebKit });
const STEPS = Object.entries(SCENARIO);

function installWhatIsMissing() {
  const programs = {
    'firefox-esr': findFirefox(),
    'webkit2gtk-driver': findOnPath('WebKitWebDriver'),
    xvfb: findOnPath('xvfb-run'),
    xauth: findOnPath('xauth'),
  };
  const missing = Object.keys(programs).filter(name => !programs[name]);
  if (missing.length > 0) installDebianPackages(missing);
}

function emptyHome(name: string) {
  const folder = resolve('build/engines', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** How many steps pass. Those after a failure cannot run, and count as failed. */
async function takeThroughScenario(name: string, start, site: string, proxy: URL) {
  console.log(`\n== ${name}`);
  let passed = 0;
  let engine;
  try {
    engine = await start({ home: emptyHome(name), proxy });
    const app = drive(engine, site);
    const assertNoFaults = async () => {
      const faults = await app.takeFaults();
      assert.ok(faults.length === 0, `Unhandled in the page: ${faults.join('\n')}`);
    };
    for (const [title, step] of STEPS) {
      await step(app).finally(assertNoFaults);
      console.log(`✓ ${title}`);
      passed++;
    }
  } catch (error) {
    console.log(`✗ ${STEPS[passed][0]}\n${error.stack}`);
  }
  await engine?.close();
  return passed;
}

async function main() {
  installWhatIsMissing();
  const [site, deadEnd] = [await serveRelease(), await serveDeadEnd()];
  let passed = 0;
  for (const [name, start] of ENGINES)
    passed += await takeThroughScenario(name, start, site.url, new URL(deadEnd.url));
  const failed = ENGINES.length * STEPS.length - passed;
  console.log(`\n${passed} passed, ${failed} failed`);
  process.exit(failed === 0 ? 0 : 1);
}

// Left to itself, a signal would skip the exit handlers that end the browsers.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
void main();
