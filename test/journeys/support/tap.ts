import type { Locator } from '@playwright/test';
import { DOUBLE_TAP } from '../../../src/components/Controls/doubleTap';

const MARGIN_MS = 20;

/** Runs in the page. For how long a tap where the pointer rests would still be a second tap. */
function secondTapWindow({ ms, points }) {
  if (!window.pointerTrail) {
    window.pointerTrail = {};
    const keep = name => event =>
      (window.pointerTrail[name] = { at: event.timeStamp, x: event.pageX, y: event.pageY });
    addEventListener('pointermove', keep('rest'), true);
    addEventListener('pointerup', keep('tap'), true);
    addEventListener('click', event => event.detail && keep('tap')(event), true);
  }
  const { tap, rest = tap } = window.pointerTrail;
  const isSameSpot = tap && Math.hypot(tap.x - rest.x, tap.y - rest.y) <= points + 1;
  return isSameSpot ? Math.ceil(tap.at + ms - new Event('now').timeStamp) : 0;
}

/** Taps on purpose, as a person does: never so soon after a tap there as to make a double tap. */
export async function tap(target: Locator) {
  const page = target.page();
  const timeLeft = (points = DOUBLE_TAP.points) =>
    page.evaluate(secondTapWindow, { ...DOUBLE_TAP, points });
  const followsATap = (await timeLeft(Infinity)) > 0;
  if (followsATap) await target.hover();
  const realMs = await timeLeft();
  if (realMs > 0) {
    await page.waitForTimeout(realMs + MARGIN_MS);
    // A paused clock moves only when it is told to.
    const pausedMs = await timeLeft();
    if (pausedMs > 0) await page.clock.runFor(pausedMs);
  }
  await target.click();
}
