import { expect, test, timeOf } from './support/app';

test('pad mode keeps the screen awake, and fills 60% of any window with the clock', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.locksHeld = 0;
    navigator.wakeLock.request = async () => {
      window.locksHeld++;
      return Object.assign(new EventTarget(), { release: async () => window.locksHeld-- });
    };
  });
  await app.onboard();
  await app.tap('start-session');
  await expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(1);
  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [844, 390],
    [1920, 1080],
  ]) {
    await page.setViewportSize({ width, height });
    const share = async () => (await app.el('session-clock').boundingBox()).width / width;
    await expect.poll(async () => (await share()) >= 0.6 && (await share()) <= 1).toBe(true);
    await expect(app.el('end-session')).toBeInViewport({ ratio: 1 });
  }
  await app.runOut();
  await expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(0);
});

test('with pad mode off, it shows the ring and offers no break', async ({ app }) => {
  await app.onboard({ padMode: false });
  await app.clockAt('11:00');
  await app.tap('start-session');
  await app.clockAt('11:16:18');
  await app.shows({
    'session-clock': '08:42',
    'session-steps': '1,564',
    'session-distance': '1.10',
    'session-pace': '96',
    'session-xp': '47 XP so far',
    'session-bonus': '+20 bonus in 3:42',
  });
  await app.clockAt('11:25');
  await app.shows({ 'summary-xp': '+94 XP' });
  await expect(app.el('start-break')).toHaveCount(0);
});

test('End of day counts up, and asks nothing after 5 minutes', async ({ app }) => {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap('rounds-up', 'type-end-of-day', 'start-session');
  await app.clockAt('12:02:03');
  await app.shows({ 'session-clock': '1:02:03' });
  await expect(app.el('add-five')).toHaveCount(0);
  await app.tap('end-session');
  await app.shows({ 'summary-outcome': /^End of day session complete/ });
});

test('the walking break offers no other, and the last type is still remembered', async ({
  app,
}) => {
  await app.onboard();
  await app.tap('type-street', 'duration-down', 'start-session');
  await app.runOut(44);
  await app.tap('start-break');
  await app.shows({ 'session-title': 'Walking break · 5 min' });
  await app.runOut(5);
  await app.shows({ 'summary-outcome': /^Walking break complete/, 'summary-xp': '+34 XP' });
  await expect(app.el('start-break')).toHaveCount(0);
  await app.tap('start-another');
  await app.says('Street · 44 min');
  await app.tap('discard-session', 'confirm');
  await app.restart();
  await expect(app.el('type-street')).toBeChecked();
});

test('a belt speed set straight after the switch covers the session so far, and is remembered', async ({
  app,
}) => {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap('start-session');
  await app.clockAt('11:20');
  await app.shows({ 'desk-switch': /^Belt speed/ });
  await app.tap('desk-switch', ...Array(12).fill('belt-up'));
  await app.shows({ 'session-steps': '2,000', 'session-speed': '4.2' });
  await app.clockAt('11:25');
  await app.shows({ 'summary-steps': '2,500', 'summary-distance': '1.75' });
  await app.tap('start-another');
  await app.shows({ 'belt-speed': '4.2 km/h' });
});

test('holding the stepper repeats up to the limit', async ({ app, page }) => {
  await app.onboard();
  await app.el('duration-up').hover();
  await page.mouse.down();
  await app.shows({ 'duration-value': '45 min' });
  await page.mouse.up();
  await app.tap('duration-down');
  await page.waitForTimeout(400);
  await app.shows({ 'duration-value': '44 min' });
});

test('the tab shows the countdown, Space pauses, and zero chimes and notifies', async ({
  app,
  page,
}) => {
  await app.recordAlerts();
  await app.onboard();
  await app.tap('start-session');
  await expect(page).toHaveTitle(/^24:5\d/);
  await page.keyboard.press('Space');
  await app.says('Paused');
  await app.tap('desk-switch', 'belt-up');
  await page.keyboard.press('Space');
  await app.says('Ends at');
  await app.shows({ 'belt-speed': '3.1 km/h' });
  await page.evaluate(() => (document.hasFocus = () => false));
  await page.clock.fastForward('24:30');
  await page.clock.runFor(31_000);
  await expect.poll(() => page.evaluate(() => window.alerts)).toEqual(['chime', 'session-end']);
  await expect(page).toHaveTitle('Ambledoro');
});

test('+5 min lengthens the countdown up to 45, and leaves the 80% mark and the next session alone', async ({
  app,
}) => {
  await app.onboard();
  await app.clockAt('11:00');
  await app.tap('start-session', 'add-five');
  await app.shows({ 'session-clock': '30:00', 'session-bonus': '+20 bonus in 20 min' });
  await app.tap('add-five', 'add-five', 'add-five');
  await app.shows({ 'session-clock': '45:00', 'coming-up': 'Ends at 11:45' });
  await expect(app.el('add-five')).toBeDisabled();
  await app.clockAt('11:22');
  await app.shows({ 'session-bonus': '+20 bonus earned' });
  await app.tap('end-session');
  await app.shows({ 'summary-xp': '+85 XP' });
  await app.tap('start-another');
  await app.shows({ 'session-clock': '25:00' });
});

test('a double tap on Pause pauses once', async ({ app, page }) => {
  await app.onboard();
  await page.keyboard.press('Space');
  await expect(app.el('pause-resume')).toBeVisible();
  await page.clock.pauseAt(timeOf('10:10'));
  await app.el('pause-resume').dblclick();
  await app.shows({ 'coming-up': 'Paused' });
});

test('a label has 40 characters as people count them, stays, and is offered again', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('label-open');
  await app.el('label-input').fill('x'.repeat(41));
  await app.tap('confirm');
  await app.says('A label can have up to 40 characters.');
  await app.el('label-input').fill('👩‍👩‍👧'.repeat(40));
  await app.tap('confirm', 'label-open');
  await app.el('label-input').fill('  Invoices ');
  await page.keyboard.press('Enter');
  await app.tap('start-session');
  await expect(app.el('session-label')).toHaveAccessibleName('Label: Invoices');
  await app.tap('session-label', 'label-remove');
  await app.shows({ 'session-label': /Add a label/ });
  await app.tap('session-label');
  await expect(app.el('recent-label')).toHaveCount(2);
  await app.tap('recent-label', 'discard-session', 'confirm');
  await app.shows({ 'label-open': /Invoices/ });
});

test('the landscape shows the route, says that steps are estimated, and leads to a route’s card', async ({
  app,
}) => {
  await app.onboard();
  await app.shows({ 'route-name': 'Golden Gate Bridge', 'route-progress': /^0 of 2.7\skm/ });
  await app.says('No sessions yet today');
  await app.walk();
  await app.walk();
  await app.shows({
    'route-name': 'Central Park Loop',
    'route-progress': /^0.6 of 9.8\skm/,
    'today-steps': '4,800',
    'today-note': 'Steps estimated',
  });
  await expect(app.el('today-session')).toHaveCount(2);
  await app.tap('route-name');
  await app.page.getByRole('button', { name: /Golden Gate Bridge/ }).click();
  await expect(app.el('share-card').first()).toContainText('route 1 of 12');
});

const NEEDED = {
  timer: [
    'type-quick',
    'type-end-of-day',
    'duration-up',
    'rounds-up',
    'today-steps',
    'start-session',
  ],
  session: [
    'session-clock',
    'session-steps',
    'session-distance',
    'add-five',
    'discard-session',
    'end-session',
  ],
};

for (const padMode of [true, false]) {
  test(`what comes next is in view on small screens, with pad mode ${padMode ? 'on' : 'off'}`, async ({
    app,
    page,
  }) => {
    async function inView(
      ids,
      sizes = [
        [320, 568],
        [360, 640],
        [800, 360],
      ],
    ) {
      for (const [width, height] of sizes) {
        await page.setViewportSize({ width, height });
        // A large clock's box is taller than its digits.
        for (const id of ids)
          await expect(app.el(id)).toBeInViewport({ ratio: id === 'session-clock' ? 0.8 : 0.99 });
      }
    }
    await app.onboard({ padMode });
    await inView(NEEDED.timer);
    await app.tap('rounds-up', 'start-session');
    await inView([...NEEDED.session, padMode ? 'session-speed' : 'session-pace']);
    await inView(['session-clock', 'pause-resume', 'end-session'], [[360, 220]]);
    await page.clock.fastForward('25:00');
    await inView(['session-clock', 'coming-up', 'round-result', 'next-round']);
  });
}
