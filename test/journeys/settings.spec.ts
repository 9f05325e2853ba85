import { demoBackup, expect, test } from './support/app';

test('onboarding names what is wrong beside the field, and takes times as people type them', async ({
  app,
}) => {
  await app.open();
  for (const [goal, message] of [
    ['999', 'from 1,000 to 50,000 steps'],
    ['8.5k', 'Type a whole number'],
  ]) {
    await app.el('goal-input').fill(goal);
    await app.tap('onboarding-next');
    await expect(app.page.getByRole('alert')).toContainText(message);
  }
  await app.el('goal-input').fill('8,000');
  await app.tap('onboarding-next');
  await app.el('work-end-input').fill('9:00');
  await app.tap('onboarding-next');
  await app.says('Work must end after it starts.');
  await app.el('work-end-input').fill('5.30 pm');
  await app.tap('onboarding-next', 'source-health');
  await app.says('Health data unavailable, using built-in tracker');
  await app.tap('onboarding-next', 'tab-profile', 'open-settings');
  await expect(app.el('work-end-input')).toHaveValue('17:30');
});

test('each setting takes effect at once, and lasts', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile', 'open-settings', 'units-mi', 'default-pad-up');
  await app.el('stride-input').fill('100');
  await app.el('goal-input').fill('6000');
  await app.tap('back', 'tab-timer');
  await app.shows({ 'today-goal': '/ 6,000', 'duration-value': '26 min' });
  await app.restart();
  await app.tap('start-session');
  await app.runOut(26);
  await app.shows({ 'summary-steps': '2,496', 'summary-distance': '1.55' });
});

test('leaving with a wrong value says that it was not applied, and why', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile', 'open-settings');
  await app.el('stride-input').fill('72.5');
  await app.tap('back');
  await app.shows({ toast: /not changed.*whole number/ });
});

test('the open tab reminds at 10:00 and 11:00, and not at 18:00', async ({ app, page }) => {
  await app.recordAlerts();
  await app.onboard({ at: '09:00' });
  for (const jump of ['01:00:00', '01:00:00', '07:00:00']) await page.clock.fastForward(jump);
  await app.tap('tab-profile', 'open-settings');
  await app.says('only while this tab is open');
  expect(await page.evaluate(() => window.alerts)).toEqual(['reminder', 'reminder']);
});

test('refused notifications bring a banner, and a line on the session', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.Notification = { permission: 'denied', requestPermission: async () => 'denied' };
  });
  await app.onboard();
  await app.tap('start-session');
  await app.says('the alert needs the app open');
  await app.tap('hide-session', 'tab-profile', 'open-settings');
  await app.shows({ 'notifications-banner': /Notifications are off/ });
});

test('export, reset and restore bring everything back', async ({ app }) => {
  await app.onboard();
  await app.walk();
  await app.tap('tab-profile', 'open-settings');
  const { name, bytes } = await app.download('backup-export');
  expect(name).toBe('ambledoro-backup-2027-01-07.json');

  await app.tap('reset-data', 'confirm');
  await app.says('Type RESET in capitals.');
  await app.el('reset-input').fill('RESET');
  await app.tap('confirm', 'onboarding-next', 'onboarding-next', 'onboarding-next');
  await app.shows({ 'streak-count': '0' });

  await app.restore(`\ufeff${JSON.stringify(JSON.parse(bytes), null, 4).replace(/\n/g, '\r\n')}`);
  await app.shows({ 'streak-count': '1', 'today-steps': '2,400' });
  await app.tap('tab-badges');
  await app.shows({ 'badges-unlocked': '1 / 52' });
});

test('a cut-off backup is refused by name', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile', 'open-settings');
  await app.chooseFile(
    'backup-restore',
    'backup.json',
    (await demoBackup({ days: 7 })).slice(0, 9000),
  );
  await app.says('The file is cut off');
  await app.tap('cancel', 'back');
  await app.shows({ 'total-xp': '0' });
});
