import AxeBuilder from '@axe-core/playwright';
import { demoBackup, expect, test, timeOf } from './support/app';

/** On Thursday, with Monday and Tuesday counted. The history comes in through onboarding. */
async function missWednesday(app) {
  await app.open();
  const backup = await demoBackup({ days: 3, restsOn: daysAgo => daysAgo === 1 });
  await app.chooseFile('backup-restore', 'backup.json', backup);
  await app.tap('confirm');
  await app.shows({ 'streak-count': '0' });
  await expect(app.el('streak-question-mark')).toBeVisible();
}

for (const [answer, taps, days] of [
  ['I was off', ['mend-off'], '2'],
  ['I walked', ['mend-walked', 'confirm'], '3'],
  ['marking the day', ['calendar-2027-01-06', 'day-time-off'], '2'],
  ['adding a walk to the day', ['calendar-2027-01-06', 'day-add-walk', 'confirm'], '3'],
]) {
  test(`a missed Wednesday is mended by ${answer}`, async ({ app }) => {
    await missWednesday(app);
    await app.tap('streak-flame');
    await app.says('What happened on Wednesday?');
    await app.tap(...taps);
    await app.shows({ 'streak-title': `${days}-day streak`, 'best-streak': days });
    await expect(app.el('mend-question')).toHaveCount(0);
    await app.restart();
    await app.shows({ 'streak-count': days });
    await expect(app.el('streak-question-mark')).toHaveCount(0);
  });
}

test('the question names the days as they add up, and can be dismissed for good', async ({
  app,
}) => {
  await missWednesday(app);
  await app.tap('streak-flame');
  for (const [date, question] of [
    ['2027-01-08', 'What happened on Wednesday and Thursday?'],
    ['2027-01-12', 'What happened from Wednesday to Monday?'],
    ['2027-01-13', 'What happened from 6 Jan to 12 Jan?'],
  ]) {
    await app.clockAt(`${date}T10:00Z`);
    await app.says(question);
  }
  await app.tap('mend-dismiss', 'sheet-close');
  await app.restart('2027-01-14T10:00Z');
  await app.shows({ 'streak-count': '0' });
  await expect(app.el('streak-question-mark')).toHaveCount(0);
});

test('a holiday planned across two months keeps the streak, and can be cut short', async ({
  app,
}) => {
  await app.onboard({ at: '2027-01-27T10:00Z' });
  await app.walk();
  await app.tap('streak-flame', 'plan-time-off');
  await expect(app.el('confirm')).toBeDisabled();
  await app.tap('plan-next', 'plan-2027-02-05', 'plan-previous', 'plan-2027-01-28');
  await app.shows({ 'plan-choice': '28 Jan to 5 Feb', confirm: 'Mark 9 days as time off' });
  await app.tap('confirm', 'calendar-next', 'plan-time-off', 'plan-2027-02-04', 'plan-2027-02-05');
  await app.shows({ confirm: 'Remove 2 days of time off' });
  await app.tap('confirm', 'calendar-2027-02-03', 'day-time-off');
  await expect(app.el('calendar-2027-02-03')).toHaveAccessibleName(/3 Feb 2027$/);

  await app.clockAt('2027-02-02T10:00Z');
  await app.shows({ 'streak-title': '1-day streak', 'streak-advice': /^You are off today/ });
  await app.clockAt('2027-02-03T10:00Z');
  await app.shows({ 'streak-title': '1-day streak', 'streak-advice': /left today/ });
});

test('the calendar is one stop for Tab, and the arrow keys cross into the next month', async ({
  app,
  page,
}) => {
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await app.onboard({ at: '2027-01-27T10:00Z' });
  await app.tap('streak-flame');
  await app.el('calendar-next').focus();
  await press('Tab');
  await expect(app.el('calendar-2027-01-27')).toBeFocused();
  await press('ArrowDown', 'ArrowRight', 'Enter');
  await app.el('day-time-off').press('Enter');
  await expect(app.el('calendar-2027-02-04')).toHaveAccessibleName(/time off$/);
  await expect(app.el('calendar-2027-02-04')).toBeFocused();
  await press('ArrowLeft', 'Tab');
  await expect(app.el('plan-time-off')).toBeFocused();
});

for (const colorScheme of ['dark', 'light']) {
  test(`axe finds nothing in the question, a day or the planner, in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await missWednesday(app);
    for (const [landmark, ...taps] of [
      ['mend-off', 'streak-flame'],
      ['day-totals', 'calendar-2027-01-05'],
      ['plan-choice', 'cancel', 'plan-time-off', 'plan-2027-01-04', 'plan-2027-01-12'],
    ]) {
      await app.tap(...taps);
      await expect(app.el(landmark)).toBeInViewport();
      const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
      expect(violations).toEqual([]);
    }
  });
}

test('Days off can be turned on while onboarding, with Next in view on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  for (const taps of [[], ['days-off-switch'], []]) {
    await expect(app.el('onboarding-next')).toBeInViewport({ ratio: 1 });
    await app.tap(...taps, 'onboarding-next');
  }
  await app.tap('streak-flame');
  await expect(app.el('calendar-2027-01-09')).toHaveAccessibleName(/day off$/);
});

test.describe('over the date line', () => {
  // The browser lets only one party set its zone.
  test.use({ timezoneId: '' });

  test('Thursday in Los Angeles and Saturday in Sydney make 2, with no 0 between', async ({
    app,
    page,
  }) => {
    const devTools = await page.context().newCDPSession(page);
    const landIn = timezoneId => devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    const show = visibilityState =>
      page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState);

    await landIn('America/Los_Angeles');
    await app.onboard({ at: '2027-01-07T19:00-08:00' });
    await app.walk();
    await app.shows({ 'streak-count': '1' });
    await app.el('streak-count').evaluate(count => {
      window.countsShown = [];
      new MutationObserver(() => window.countsShown.push(count.textContent)).observe(count, {
        subtree: true,
        childList: true,
        characterData: true,
      });
    });

    await show('hidden');
    await landIn('Australia/Sydney');
    await page.clock.pauseAt(timeOf('2027-01-07T23:00-08:00'));
    await page.clock.setSystemTime(timeOf('2027-01-09T08:30+11:00'));
    await show('visible');
    await page.clock.resume();
    await app.walk();
    await app.shows({ 'streak-count': '2' });
    expect(await page.evaluate(() => window.countsShown)).toEqual(['2']);
  });
});
