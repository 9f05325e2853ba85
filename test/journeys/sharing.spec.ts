import { demoBackup, expect, test } from './support/app';
import { cardSays } from './support/cards';

/** Opens a card, and finds each figure of the screen before it on the card itself. */
async function expectFiguresOf(app, figureIds: string[], button: string) {
  const figures = await Promise.all(figureIds.map(id => app.el(id).innerText()));
  await app.tap(button);
  for (const figure of figures) {
    await expect(app.el('share-card').getByText(figure, { exact: true })).toBeVisible();
  }
  await app.tap('back');
}

for (const units of ['km', 'mi']) {
  test(`in ${units}, a card has the figures of the screen that it came from`, async ({ app }) => {
    const inUnits = data => ({ ...data, settings: { ...data.settings, units } });
    await app.onboard();
    await app.restore(await demoBackup({ days: 45 }, inUnits));
    await app.tap('start-session');
    await app.runOut();
    await expectFiguresOf(app, ['summary-steps', 'summary-distance'], 'summary-share');

    await app.tap('summary-done', 'tab-profile');
    await expectFiguresOf(app, ['total-xp', 'total-steps', 'total-distance'], 'share-progress');

    // Today, the week across the new year, a month, and a year.
    for (const taps of [
      ['tab-stats'],
      ['stats-week', 'stats-previous'],
      ['stats-month'],
      ['stats-year'],
    ]) {
      await app.tap(...taps);
      await expectFiguresOf(app, ['stats-steps', 'stats-distance', 'stats-focus'], 'stats-share');
    }
  });
}

test('a Session card left open over midnight stays that card', async ({ app, page }) => {
  await app.onboard({ at: '23:00' });
  await app.walk();
  await app.tap('tab-profile', 'share-progress', 'card-session');
  await page.clock.fastForward('01:00:00');

  await expect
    .poll(async () => (await app.download('card-send')).name)
    .toMatch(/session-2027-01-08/);
  await cardSays(app, /7 Jan 2027. I walked 1.68 km while I worked. 2,400 steps/);
});

test('a card with nothing to show says so, and cannot be sent', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile', 'share-progress', 'card-streak');

  await app.says('No streak right now');
  for (const id of ['share-card', 'card-send', 'card-copy', 'card-save']) {
    await expect(app.el(id)).toHaveCount(0);
  }
});

test('Copy image puts a PNG on the clipboard, and counts as a share', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.onboard();
  await app.tap('tab-profile', 'share-progress', 'card-copy');
  await app.says('Show-Off');

  const width = await page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    return (await createImageBitmap(await item.getType('image/png'))).width;
  });
  expect(width).toBe(1080);
});

test('only a sheet that answers "done" counts, and Send does nothing while one is open', async ({
  app,
  page,
}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await page.addInitScript(() => {
    window.sheets = [];
    navigator.canShare = () => true;
    navigator.share = () => new Promise((done, fail) => window.sheets.push({ done, fail }));
  });
  const sendOpens = async sheets => {
    await app.tap('card-send');
    await expect.poll(() => page.evaluate(() => window.sheets.length)).toBe(sheets);
    await page.clock.fastForward(3000);
    await app.shows({ 'card-send': /Send$/ });
  };
  const fail = name =>
    page.evaluate(as => window.sheets.at(-1).fail(new DOMException('', as)), name);
  await app.onboard();
  await app.tap('tab-profile', 'share-progress');

  await sendOpens(1);
  await sendOpens(1);
  await fail('AbortError');
  await sendOpens(2);
  await expect(app.el('toast')).toHaveCount(0);
  await fail('NotAllowedError');
  await app.says("Couldn't share the card");
  await expect(app.text('Show-Off')).toHaveCount(0);

  await sendOpens(3);
  await page.evaluate(() => window.sheets.at(-1).done());
  await app.says('Show-Off');
  expect(downloads).toEqual([]);
});
