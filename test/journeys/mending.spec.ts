import { expect, test } from './support/app';

async function type(app, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await app.el(`${name}-input`).fill(text);
}

async function holds(app, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await expect(app.el(`${name}-input`)).toHaveValue(text);
  }
}

async function openEdit(app) {
  await app.onboard();
  await app.tap('start-session');
  await app.runOut();
  await app.tap('edit-steps');
}

test('Edit saved unchanged changes nothing', async ({ app }) => {
  await openEdit(app);
  await type(app, { steps: '2400' });
  await app.tap('confirm');
  await expect(app.el('confirm')).toHaveCount(0);
  await app.shows({ 'edit-steps': /2,400.*steps, estimated/ });
});

test('the other fields follow the typing, and what was measured can be put back', async ({
  app,
}) => {
  await openEdit(app);
  await type(app, { minutes: '20' });
  await holds(app, { steps: '1,920', distance: '1.34' });
  await type(app, { distance: '2,5' });
  await holds(app, { steps: '3,571' });
  await type(app, { steps: '1000' });
  await app.tap('confirm');
  await app.says('A stride must come to 30 to 150 cm.');
  await type(app, { steps: '3 000', minutes: '26' });
  await app.tap('confirm');
  await app.says('Minutes can only go down from 25.');

  await type(app, { minutes: '20', label: 'Invoices' });
  await app.shows({ 'preview-xp': '+90 XP' });
  await app.tap('confirm');
  await app.shows({ 'summary-xp': '+90 XP', 'summary-distance': '2.50' });
  await app.tap('summary-done', 'tab-stats');
  await app.shows({ 'session-row': /\+90 XP.*Invoices.*20:00 active · 3,000 steps · edited/ });

  await app.tap('session-row', 'edit-session', 'put-back');
  await holds(app, { minutes: '25', steps: '2,400', distance: '1.68', label: 'Invoices' });
  await app.tap('confirm');
  await app.shows({
    'summary-xp': '+94 XP',
    'edit-steps': /estimated/,
    'session-label': 'Invoices',
  });
});

test('typed text outlasts a turn of the phone and a stray Escape', async ({ app, page }) => {
  await openEdit(app);
  await type(app, { steps: '3100' });
  await page.setViewportSize({ width: 800, height: 360 });
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await app.el('steps-input').press('Enter');
  await app.shows({ 'summary-steps': '3,100' });
});

test('a forgotten timer is cut to its real minutes, and wins only what those earn', async ({
  app,
}) => {
  await app.onboard();
  await app.tap('type-end-of-day', 'start-session');
  await app.runOut(540);
  await app.shows({ 'summary-xp': '+780 XP', 'summary-streak': /1-day streak/ });
  await expect(app.el('reward')).toHaveCount(0);
  await app.tap('stopped-earlier');
  await expect(app.el('minutes-input')).toBeFocused();
  await type(app, { minutes: '40' });
  await app.shows({ 'preview-xp': '+138 XP' });
  await app.tap('confirm');
  await app.shows({ 'summary-xp': '+138 XP', 'summary-steps': '3,840' });
  await expect(app.el('reward')).toHaveText([/First Tomato/]);
  await expect(app.el('stopped-earlier')).toHaveCount(0);
});

test('Add a walk takes what people type, and names what is in its way', async ({ app }) => {
  await app.onboard({ at: '14:10' });
  await app.clockAt('14:15');
  await app.tap('start-session');
  await expect(app.el('session-clock')).toBeVisible();
  await app.clockAt('16:00');
  await app.tap('summary-done', 'tab-stats', 'add-walk');
  await holds(app, { start: '15:30', minutes: '30' });
  await type(app, { start: '2 pm' });
  await app.tap('confirm');
  await app.says('That overlaps your Pad session, 14:15 to 14:40.');
  await type(app, { start: '15.45' });
  await app.says('It would end at 16:15, which is still in the future.');

  await type(app, { start: '14.00', distance: '2', label: 'Calls' });
  await app.tap('walk-day-previous');
  await app.shows({ 'mend-preview': '+108 XP14:00 to 14:30 · 2,857 steps' });
  await type(app, { distance: '', steps: '3,000' });
  await app.shows({ 'preview-xp': '+110 XP' });
  await app.tap('confirm', 'stats-previous');
  await app.shows({ 'session-row': /Walk\s+14:00 · added\+110 XP.*Calls/ });
  await app.tap('tab-timer');
  await app.shows({ 'streak-count': '2' });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a distance is in miles, and a bare "2" needs am or pm', async ({ app }) => {
    await app.onboard({ at: '16:00' });
    await app.tap('tab-stats', 'add-walk');
    await type(app, { start: '2', distance: '1.5' });
    await app.tap('confirm');
    await app.says('Add am or pm');
    await type(app, { start: '2pm' });
    await app.tap('confirm');
    await app.shows({ 'session-row': /2:00\sPM.*3,449 steps/ });
  });
});

for (const [width, height] of [
  [320, 568],
  [800, 360],
]) {
  test(`at ${width} × ${height}, Add a walk can be saved without scrolling`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.onboard();
    await app.tap('tab-stats', 'add-walk');
    await expect(app.el('confirm')).toBeInViewport({ ratio: 1 });
  });
}
