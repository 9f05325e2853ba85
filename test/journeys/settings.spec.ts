import { demoBackup, drive, expect, test } from './support/app';

const openSettings = app => app.tap('tab-profile', 'open-settings');

async function enter(app, id, text) {
  await app.el(id).fill(text);
  await app.el(id).blur();
}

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
  await openSettings(app);
  await app.el('stride-input').fill('72.5');
  await app.tap('back');
  await app.shows({ toast: /not changed.*whole number/ });
});

test('a mistyped goal can be put right, and one after a met goal starts tomorrow', async ({
  app,
}) => {
  await app.onboard();
  await app.walk();
  await openSettings(app);
  await enter(app, 'goal-input', '1200');
  await expect(app.el('goal-input')).toHaveValue('1,200');
  await expect(app.el('goal-note')).toHaveCount(0);
  await enter(app, 'goal-input', '4000');
  await app.tap('back');
  await app.shows({ 'total-xp': '94' });
  await app.tap('tab-badges');
  await app.shows({ 'badges-unlocked': '1 / 52' });

  await app.tap('tab-timer');
  await app.walk();
  await openSettings(app);
  await enter(app, 'goal-input', '12000');
  await app.shows({ 'goal-note': /today's 4,000.*12,000 starts tomorrow/ });
});

test('a sound goal that is still in its field outlasts a reload and a closed tab', async ({
  app,
  page,
  context,
}) => {
  await app.onboard();
  // The second is too high, though it is sound until its last key.
  for (const typed of ['7500', '95000']) {
    await openSettings(app);
    await app.el('goal-input').clear();
    await page.keyboard.type(typed);
    await page.reload();
    await app.shows({ 'today-goal': '/ 7,500' });
  }

  await openSettings(app);
  await app.el('goal-input').fill('12000');
  const url = page.url();
  await page.close();
  const reopened = drive(await context.newPage());
  await reopened.page.goto(url);
  await reopened.shows({ 'today-goal': '/ 12,000' });
  await expect.poll(() => reopened.page.evaluate(() => localStorage.length)).toBe(0);
});

test('with miles, the stride is taken in inches too', async ({ app }) => {
  await app.onboard();
  await openSettings(app);
  await expect(app.el('stride-inches-input')).toHaveCount(0);
  await app.tap('units-mi');
  await enter(app, 'stride-inches-input', '27 in');
  await expect(app.el('stride-input')).toHaveValue('69');
  await expect(app.el('stride-inches-input')).toHaveValue('27');
  await enter(app, 'stride-input', '70');
  await expect(app.el('stride-inches-input')).toHaveValue('27.5');
});

test('a duration’s button is disabled at its limit', async ({ app }) => {
  await app.onboard();
  await openSettings(app);
  for (const id of ['default-quick-down', 'default-street-up'])
    await expect(app.el(id)).toBeDisabled();
  await app.tap('default-quick-up');
  await expect(app.el('default-quick-down')).toBeEnabled();
});

test('work can end at midnight, and Settings says when the next reminder comes, or that none fits', async ({
  app,
}) => {
  await app.onboard({ at: '10:30' });
  await openSettings(app);
  await app.shows({ 'next-reminder': 'Next reminder: today at 11:00.' });
  await enter(app, 'work-end-input', '10:00');
  await app.shows({ 'next-reminder': /No reminder fits/ });
  await enter(app, 'interval-input', '30');
  await app.shows({ 'next-reminder': /Fri,? 8 Jan at 09:30/ });

  await enter(app, 'work-start-input', '16:00');
  await enter(app, 'work-end-input', '12 am');
  await app.restart('23:10');
  await openSettings(app);
  await expect(app.el('work-end-input')).toHaveValue('24:00');
  await app.shows({ 'next-reminder': /today at 23:30/ });
  await app.tap('reminders-switch');
  await expect(app.el('next-reminder')).toHaveCount(0);
});

test('the open tab reminds at 10:00 and 11:00, and not at 18:00', async ({ app, page }) => {
  await app.recordAlerts();
  await app.onboard({ at: '09:00' });
  for (const jump of ['01:00:00', '01:00:00', '07:00:00']) await page.clock.fastForward(jump);
  await openSettings(app);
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
  await openSettings(app);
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

test('the restore question counts sessions as Profile does', async ({ app, page }) => {
  await app.onboard();
  await app.walk();
  await app.tap('start-session');
  await page.clock.fastForward('10:00');
  await app.tap('end-session', 'confirm', 'summary-done', 'tab-profile');
  await app.shows({ 'total-sessions': '1' });
  await app.tap('open-settings');
  await app.chooseFile(
    'backup-restore',
    'backup.json',
    (await app.download('backup-export')).bytes,
  );
  await app.shows({ 'backup-contents': /1 (completed )?session.*1 .*ended early/ });
});

test('a cut-off backup is refused by name', async ({ app }) => {
  await app.onboard();
  await openSettings(app);
  await app.chooseFile(
    'backup-restore',
    'backup.json',
    (await demoBackup({ days: 7 })).slice(0, 9000),
  );
  await app.says('The file is cut off');
  await app.tap('cancel', 'back');
  await app.shows({ 'total-xp': '0' });
});
