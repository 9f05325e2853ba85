import { demoBackup, expect, test, timeOf } from './support/app';
import { changesOverTime, isColoured, shareOfPixels, snapshot } from './support/pixels';

const colourOf = async flame => shareOfPixels(await snapshot(flame), isColoured);

test('the flame is grey and still, then lit and flickering, then grey at midnight', async ({
  app,
  page,
}) => {
  await app.onboard();
  const flame = app.el('header-flame');
  expect([await colourOf(flame), await changesOverTime(flame)]).toEqual([0, false]);

  await app.walk();
  await expect(app.el('streak-flame')).toHaveAccessibleName('1-day streak, today counts');
  await expect(flame.locator('svg')).toHaveCount(0);
  await expect.poll(() => colourOf(flame)).toBeGreaterThan(0.1);
  expect(await changesOverTime(flame)).toBe(true);

  await page.clock.setSystemTime(timeOf('23:59:58'));
  await expect(app.el('streak-flame')).toHaveAccessibleName(
    '1-day streak, today is not counted yet',
  );
  expect(await colourOf(flame)).toBe(0);
});

test('the lit flame comes to rest and asks for no frames, until it is touched', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.walk();
  await app.tap('streak-flame');
  const flame = app.el('sheet-flame');
  await expect(flame.locator('svg')).toHaveCount(0);
  await expect(page.locator('canvas')).toHaveCount(0, { timeout: 120_000 });
  expect(await colourOf(flame)).toBeGreaterThan(0.1);

  await page.evaluate(() => {
    const request = window.requestAnimationFrame;
    window.framesAsked = 0;
    window.requestAnimationFrame = draw => (window.framesAsked++, request(draw));
  });
  await page.clock.runFor(2000);
  expect(await page.evaluate(() => window.framesAsked)).toBe(0);

  await flame.click();
  await expect(flame.locator('svg')).toHaveCount(0);
});

test('the Summary ignites the flame, and names the milestone', async ({ app }) => {
  await app.onboard();
  await app.restore(await demoBackup({ days: 2 }));
  await app.tap('start-session');
  await app.runOut();
  await app.shows({ 'summary-streak': /3-day streak.*Streak milestone/ });
  await expect.poll(() => colourOf(app.el('summary-flame'))).toBeGreaterThan(0.15);
});

test('under reduced motion, the lit flame is still', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.onboard();
  await app.walk();
  await app.tap('streak-flame');
  const flame = app.el('sheet-flame');
  await expect(flame).toBeInViewport({ ratio: 1 });
  expect(await colourOf(flame)).toBeGreaterThan(0.1);
  expect(await changesOverTime(flame)).toBe(false);
});

test('the sheet says how to begin, how long is left, and what the best was', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('streak-flame');
  await app.shows({ 'streak-advice': /Five minutes is enough/ });
  await app.tap('streak-start');
  await app.runOut(5);
  await app.tap('summary-done');
  await expect(app.el('type-pad')).toBeChecked();

  await app.tap('streak-flame');
  await app.says('Spark · today counts');
  await app.clockAt('2027-01-08T18:30Z');
  await app.shows({ 'streak-advice': /^5 h 30 min left today/ });
  await app.clockAt('2027-01-09T09:00Z');
  await app.shows({ 'streak-title': 'No streak right now', 'best-streak': '1' });
  await app.says('Your best is 1 day');
  await page.keyboard.press('Escape');
  await expect(app.el('sheet-flame')).toHaveCount(0);
});

test('after midnight, the sheet and End both say that yesterday hangs on a paused session', async ({
  app,
}) => {
  const warning = 'Yesterday counts only if you complete this session.';
  await app.onboard({ at: '23:50' });
  await app.tap('start-session');
  await app.clockAt('23:55');
  await app.tap('pause-resume', 'hide-session');
  await app.clockAt('2027-01-08T00:30Z');
  await app.tap('streak-flame');
  await app.shows({ 'day-at-stake': warning });
  await expect(app.el('streak-advice')).toHaveCount(0);
  await app.tap('streak-return', 'end-session');
  await app.shows({ 'day-at-stake': warning });
});

test('a session over midnight says that it counted for yesterday', async ({ app }) => {
  await app.onboard({ at: '23:50' });
  await app.tap('start-session');
  await app.runOut();
  await app.shows({
    'counted-earlier': 'This counted for yesterday, when it began. Today still needs a session.',
  });
  await expect(app.el('counted-earlier')).toBeInViewport({ ratio: 1 });
});

test('the calendar pages back to the first day, and a year ahead', async ({ app }) => {
  await app.onboard();
  await app.restore(await demoBackup({ days: 40, restsOn: daysAgo => daysAgo === 12 }));
  await app.tap('streak-flame', 'calendar-previous');
  await app.shows({ 'best-streak': '28', 'days-counted': '39' });
  for (const [day, name] of [
    [25, 'counted'],
    [26, 'missed'],
    [27, 'counted, in your streak'],
  ]) {
    await expect(app.el(`calendar-2026-12-${day}`)).toHaveAccessibleName(
      new RegExp(`${day} Dec 2026, ${name}$`),
    );
  }
  await app.tap('calendar-previous');
  await app.shows({ 'calendar-title': 'November 2026' });
  await expect(app.el('calendar-previous')).toBeDisabled();

  await app.tap('calendar-2026-11-30');
  await app.shows({ 'day-totals': /^\d sessions completed[\d,]+ steps · \d+ XP$/ });
  await expect(app.el('day-time-off')).toHaveCount(0);
  await app.tap('cancel', ...Array(14).fill('calendar-next'));
  await app.shows({ 'calendar-title': 'January 2028' });
  await expect(app.el('calendar-2028-01-07')).toBeEnabled();
  for (const id of ['calendar-2028-01-08', 'calendar-next'])
    await expect(app.el(id)).toBeDisabled();
});

test('at 320 points Close covers nothing, and the arrows stay put from month to month', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 860 });
  await app.onboard({ at: '2027-05-05T10:00Z' });
  await app.tap('streak-flame');
  await app.el('plan-time-off').hover();
  await app.el('best-streak').evaluate(figure => figure.scrollIntoView());
  await expect(app.el('sheet-flame')).not.toBeInViewport();
  const close = await app.el('sheet-close').boundingBox();
  const scrollTop = await app.el('best-streak').evaluate(node => {
    while (node.scrollTop === 0) node = node.parentElement;
    return node.getBoundingClientRect().top;
  });
  expect(close.y + close.height).toBeLessThanOrEqual(scrollTop);

  const arrow = await app.el('calendar-previous').boundingBox();
  await app.tap('calendar-previous');
  await app.shows({ 'calendar-title': 'April 2027' });
  expect(await app.el('calendar-previous').boundingBox()).toEqual(arrow);
});

test('on Friday the Days off offer is in view on a small phone, until it is answered', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.onboard({ at: '2027-01-08T10:00Z' });
  await app.walk();
  await app.tap('start-session');
  await app.runOut();
  await expect(app.el('days-off-accept')).toBeInViewport({ ratio: 1 });
  await app.tap('days-off-accept');
  await app.shows({ 'days-off-answer': /^Days off is on/ });
  await app.tap('summary-done', 'start-session');
  await app.runOut();
  await expect(app.el('summary-streak')).toBeVisible();
  await expect(app.el('days-off-offer')).toHaveCount(0);
  await app.tap('summary-done');

  await page.clock.fastForward(3 * 24 * 3_600_000);
  await app.walk();
  await app.shows({ 'streak-count': '2' });
  await app.tap('streak-flame');
  await expect(app.el('calendar-2027-01-09')).toHaveAccessibleName(/day off, in your streak/);
});

test('1,000 days fits the header at 320 points', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.onboard();
  await app.restore(await demoBackup({ days: 1000, sessionsPerDay: 1 }));
  await app.shows({ 'streak-count': '1,000' });
  const [title, pill, count] = await Promise.all(
    ['level-title', 'streak-flame', 'streak-count'].map(id => app.el(id).boundingBox()),
  );
  expect(title.x + title.width).toBeLessThanOrEqual(pill.x);
  expect(count.x + count.width).toBeLessThan(pill.x + pill.width);
  expect(pill.x + pill.width).toBeLessThan(320);
});
