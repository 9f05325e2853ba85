import { sumBy } from 'es-toolkit';
import { csvRows } from '../standIns/exportedCsv';
import { demoBackup, expect, test, timeOf } from './support/app';
import { tap } from './support/tap';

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
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.text('23 Nov')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

async function openStats(app, history) {
  await app.onboard();
  await app.restore(await demoBackup(history));
  await app.tap('tab-stats');
}

for (const [width, height] of [
  [360, 640],
  [800, 360],
]) {
  test(`at ${width} × ${height}, two taps show this week’s focus, and what it went on`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openStats(app, { days: 20 });
    await app.tap('stats-week');
    await app.shows({
      'stats-title': '4 Jan – 10 Jan 2027',
      'stats-focus': '3 h 45 min',
      'stats-goal': 'Goal 10,000',
    });
    await expect(app.el('label-focus')).toHaveText([
      'Writing1 h 55 min',
      'Code review25 min',
      'No label1 h 25 min',
    ]);
    for (const id of ['stats-focus', 'stats-labels'])
      await expect(app.el(id)).toBeInViewport({ ratio: 1 });
  });
}

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('weeks start on Sunday, paging stops at the first record, and Today returns', async ({
    app,
  }) => {
    await openStats(app, { days: 10 });
    await app.tap('stats-week');
    await expect(app.el('stats-today')).toHaveCount(0);
    await app.tap('stats-previous');
    await app.shows({ 'stats-title': 'Dec 27, 2026 – Jan 2, 2027' });
    await expect(app.el('stats-previous')).toBeDisabled();

    const figures = await Promise.all(
      ['stats-steps', 'stats-distance'].map(id => app.el(id).textContent()),
    );
    await app.tap('stats-share');
    for (const figure of figures)
      await expect(app.page.getByTestId('share-card')).toContainText(figure);
    await app.tap('back', 'stats-today');
    await app.shows({ 'stats-title': 'Jan 3 – Jan 9, 2027' });
  });
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a bar gives its value and leads on, by finger and by keyboard', async ({ app, page }) => {
    await openStats(app, { days: 45 });
    await app.tap('stats-year', 'stats-previous');
    const bars = page.getByRole('slider', { name: /Steps per/ });
    const { width } = await bars.boundingBox();
    await bars.tap({ position: { x: (width * 10.5) / 12, y: 20 } });
    await app.shows({ 'bar-name': 'November 2026' });
    const [ofMonth] = (await app.el('bar-value').textContent()).split(' ');
    await app.tap('bar-open');
    await app.shows({ 'stats-title': 'November 2026', 'stats-steps': ofMonth });
    await expect(app.el('stats-title')).toBeInViewport();

    await bars.focus();
    for (const key of ['Home', 'ArrowRight']) await page.keyboard.press(key);
    await expect(bars).toHaveAttribute('aria-valuetext', /24 Nov: [\d,]+ of 10,000 steps/);
    const [ofDay] = (await app.el('bar-value').textContent()).split(' ');
    await page.keyboard.press('Enter');
    await app.shows({ 'stats-title': /24 Nov 2026/, 'stats-steps': ofDay });
  });
});

test('with health data, a day’s rows add up to its XP', async ({ app, page }) => {
  await app.open({ site: 'stand-ins' });
  const walks = [
    { from: timeOf('11:00'), to: timeOf('13:00'), steps: 9000 },
    { from: timeOf('08:00'), to: timeOf('08:10'), steps: 1000 },
  ];
  await app.tap('onboarding-next', 'onboarding-next');
  await page.evaluate(script => Object.assign(window.standIns.health, script), {
    access: 'ready',
    walks,
  });
  await app.tap('source-health', 'onboarding-next');
  await page.clock.fastForward('04:00:00');
  await app.tap('tab-stats');
  await expect(app.el('day-row')).toHaveText([
    /Outside sessions\+50 XP10,000/,
    /Daily goal reached\+50 XP/,
  ]);
  await app.shows({ 'stats-xp': '100' });
});

test('a walk is added to the day in view, up to 14 days back', async ({ app }) => {
  await openStats(app, { days: 20, restsOn: daysAgo => daysAgo === 14 });
  await app.tap(...Array(14).fill('stats-previous'));
  await app.says('No activity in this period.');
  await app.tap('add-walk', 'confirm');
  await app.shows({
    'stats-title': /24 Dec/,
    'stats-focus': '30 min',
    'session-row': /added.*108 XP/,
  });
  await app.tap('stats-previous');
  await app.shows({ 'stats-title': /23 Dec/ });
  await expect(app.el('add-walk')).toHaveCount(0);
});

test('the CSV holds the focus time and the sessions that Stats shows', async ({ app }) => {
  await openStats(app, { days: 45 });
  await app.tap('tab-profile', 'open-settings');
  const { name, bytes } = await app.download('csv-export');
  expect(name).toBe('ambledoro-sessions-2027-01-07.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = csvRows(bytes.toString());
  await app.says(`${rows.length} sessions exported`);

  const december = rows.filter(row => row.Date.startsWith('2026-12'));
  const minutes = sumBy(december, row => row['Active minutes']);
  await app.tap('back', 'tab-stats', 'stats-month', 'stats-previous');
  await app.shows({
    'stats-focus': `${Math.floor(minutes / 60)} h ${minutes % 60} min`,
    'stats-sessions': `${december.length}`,
    'stats-xp': sumBy(december, row => row.XP).toLocaleString('en'),
  });
});

test('a session’s detail corrects its steps', async ({ app }) => {
  await app.onboard();
  await app.walk();
  await app.tap('tab-stats', 'session-row', 'edit-steps');
  await app.el('steps-input').fill('3 100');
  await app.page.keyboard.press('Enter');
  await app.shows({ 'xp-steps': '+31' });
  await app.tap('back');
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
  await tap(tile('Punnet'));
  await app.shows({ 'badge-sheet': /Complete 10 sessions.1 \/ 10/ });
  await app.tap('sheet-close');
  await expect(app.el('badge-near')).toHaveText([
    /Power Hour25 \/ 60/,
    /First 5K1.6 \/ 5.0/,
    /Kindling1 \/ 3/,
  ]);
  await tap(tile('First Tomato'));
  await app.tap('badge-share');
  await expect(page.getByTestId('share-card')).toContainText(/First\s*Tomato/);
  await app.tap('back');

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
