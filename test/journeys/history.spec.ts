import { sumBy } from 'es-toolkit';
import { demoBackup, expect, test, timeOf } from './support/app';

test('Stats adds up a day, a month and a year, and lists a year’s sessions to the first', async ({
  app,
  page,
}) => {
  const backup = await demoBackup({ days: 45, sessionsPerDay: 1 });
  const sessions = Object.values(JSON.parse(backup).records).flatMap(
    record => record.sessions ?? [],
  );
  const totalsOf = period => {
    const within = sessions.filter(session => session.date.startsWith(period));
    const sum = field => sumBy(within, session => session[field]).toLocaleString('en');
    return {
      'stats-steps': sum('steps'),
      'stats-xp': sum('xpAwarded'),
      'stats-sessions': `${within.length}`,
    };
  };
  await app.onboard();
  await app.restore(backup);
  await app.tap('tab-stats');
  await expect(app.el('stats-next')).toBeDisabled();
  await app.tap('stats-previous');
  await app.shows(totalsOf('2027-01-06'));
  await app.tap('stats-month', 'stats-previous');
  await app.shows({ 'stats-title': 'December 2026', ...totalsOf('2026-12') });
  await app.tap('stats-year');
  await app.shows(totalsOf('2026'));
  await expect(app.el('stats-chart')).toHaveAccessibleName(/Steps per month.*for Dec/);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.text('23 Nov')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('a session’s detail corrects its steps and shares it', async ({ app }) => {
  await app.onboard();
  await app.walk();
  await app.tap('tab-stats', 'session-row', 'edit-steps');
  await app.el('steps-input').fill('3 100');
  await app.page.keyboard.press('Enter');
  await app.shows({ 'xp-steps': '+31' });
  await app.tap('summary-share');
  await expect(app.el('card-preview')).toHaveAccessibleName(
    /3,100 steps.*edited.*\+101 XP.*First Tomato/,
  );
  await app.tap('back', 'back');
  await app.shows({ 'stats-xp': '101' });
});

test('a badge shows its date once unlocked, and its rule and progress until then', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.walk();
  await app.tap('tab-badges');
  const tile = title => app.el('badge-tile').filter({ hasText: title });
  await expect(tile('First Tomato')).toContainText('Unlocked 7 Jan 2027');
  await tile('Punnet').click();
  await app.shows({ 'badge-sheet': /Complete 10 sessions.1 \/ 10/ });
  await app.tap('sheet-close');

  const seen = new Set();
  await expect(async () => {
    for (const text of await app.el('badge-tile').allTextContents()) seen.add(text);
    await page.mouse.wheel(0, 400);
    expect(seen.size).toBe(52);
  }).toPass({ intervals: [100] });
  expect([...seen]).toContainEqual(expect.stringContaining('Goal Reached2,400 / 10,000'));
});

test('a session walked in another zone keeps its local time', async ({ app }) => {
  await app.onboard();
  await app.restore(
    await demoBackup({
      days: 1,
      sessionsPerDay: 1,
      now: { at: timeOf('10:00'), zone: 'Asia/Tokyo' },
    }),
  );
  await app.tap('tab-stats', 'stats-month');
  await app.shows({ 'session-row': /6 Jan · 08:30/ });
});
