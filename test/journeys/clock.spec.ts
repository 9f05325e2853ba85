import { test, timeOf } from './support/app';

async function tenMinutesIn(app, [start, later] = ['11:00', '11:10']) {
  await app.onboard({ at: '2027-01-07T00:00Z' });
  await app.clockAt(start);
  await app.tap('start-session');
  await app.shows({ 'session-clock': '25:00' });
  await app.clockAt(later);
  await app.shows({ 'session-clock': '15:00' });
}

test('closed 10 minutes into 25 and opened 5 minutes later, 10:00 is left', async ({ app }) => {
  await tenMinutesIn(app);
  await app.restart('11:15');
  await app.shows({ 'session-clock': '10:00' });
});

test('opened 3 hours later, it shows a Summary of 25:00 and awards 94 XP once', async ({ app }) => {
  await tenMinutesIn(app);
  await app.restart('14:10');
  await app.shows({ 'summary-duration': '25:00', 'summary-xp': '+94 XP' });
  await app.restart();
  await app.tap('summary-done', 'tab-profile');
  await app.shows({ 'total-xp': '94' });
});

test('paused at 10:00 for 7 minutes, with a restart in the pause, 15:00 is left', async ({
  app,
}) => {
  await tenMinutesIn(app);
  await app.tap('pause-resume');
  await app.restart('11:17');
  await app.tap('pause-resume');
  await app.says('Ends at 11:32');
  await app.shows({ 'session-clock': '15:00' });
});

test('paused overnight, it ends as of the pause', async ({ app }) => {
  await tenMinutesIn(app);
  await app.tap('pause-resume');
  await app.restart('2027-01-08T09:00Z');
  await app.shows({ 'summary-duration': '10:00', 'summary-xp': '+29 XP' });
});

test('with the clock set back an hour, it carries on', async ({ app, page }) => {
  await app.onboard();
  await app.tap('start-session');
  await page.clock.pauseAt(timeOf('10:10'));
  await page.clock.runFor(1000);
  await app.shows({ 'session-clock': /^1[45]:/ });
  const [minutes, seconds] = (await app.el('session-clock').textContent()).split(':');
  await page.clock.setSystemTime(timeOf('09:10'));
  await page.clock.runFor(60_000);
  await app.shows({ 'session-clock': `${Number(minutes) - 1}:${seconds}` });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a daylight-saving change takes no time', async ({ app }) => {
    await tenMinutesIn(app, ['2027-03-14T01:55-05:00', '2027-03-14T03:05-04:00']);
    await app.says('Ends at 03:20');
  });
});

for (const height of [568, 800]) {
  test(`double taps on Start and End make one session, at ${height} points high`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height });
    await app.onboard();
    // On a clock that stands still, the two taps are close together however slow the machine is.
    await page.clock.pauseAt(timeOf('11:00'));
    await app.el('start-session').dblclick({ delay: 60 });
    await app.shows({ 'session-clock': '25:00' });
    await page.clock.fastForward('20:00');
    await app.shows({ 'session-clock': '05:00' });
    await app.el('end-session').dblclick({ delay: 60 });
    await page.clock.resume();
    await app.tap('summary-done', 'tab-stats');
    await app.shows({ 'stats-xp': '79', 'stats-sessions': '1' });
  });
}
