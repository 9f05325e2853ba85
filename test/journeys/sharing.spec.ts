import sharp from 'sharp';
import { demoBackup, drive, expect, test } from './support/app';
import { isBright, shareOfPixels } from './support/pixels';

async function send(app) {
  // Or this tap would be taken for the second half of a double tap on the last Send.
  await app.page.clock.fastForward(1000);
  const file = await app.download('card-send');
  await app.shows({ 'card-send': /Send$/ });
  await app.dismissRewards();
  return file;
}

const withWidestName = data => ({
  ...data,
  profile: { ...data.profile, displayName: 'W'.repeat(30) },
});

test('all six cards are PNGs of the right size, with their edges left clear', async ({ app }) => {
  await app.onboard();
  await app.restore(await demoBackup({ days: 30 }, withWidestName));
  await app.tap('start-session');
  await app.runOut();
  await app.dismissRewards();
  await app.tap('summary-share', 'card-profile-switch');
  for (const kind of ['session', 'progress', 'streak']) {
    for (const [shape, height] of Object.entries({ square: 1080, story: 1920 })) {
      await app.tap(`card-${kind}`, `card-${shape}`);
      const { name, bytes } = await send(app);
      expect(name).toBe(`ambledoro-${kind}-2027-01-07.png`);
      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1080, height });
      expect(bytes.length).toBeLessThan(1_000_000);
      expect(await shareOfPixels(bytes, isBright)).toBeGreaterThan(0.03);
      const margin = shape === 'story' ? 250 : 30;
      const edges = [
        ...[0, height - margin].map(top => ({ left: 0, top, width: 1080, height: margin })),
        ...[0, 1020].map(left => ({ left, top: 0, width: 60, height })),
      ];
      for (const edge of edges) expect(await shareOfPixels(bytes, isBright, edge)).toBe(0);
    }
  }
  await app.restart();
  await app.tap('summary-share');
  await expect(app.el('card-story')).toBeChecked();
});

test('the image changes with the figures, and shows the name only when asked', async ({ app }) => {
  const progressCard = async (...taps) => {
    await app.tap('tab-profile', 'share-progress', ...taps);
    await send(app);
    const description = await app.el('card-preview').getAttribute('aria-label');
    // The second image, since the first share of all adds a badge to the card.
    const { bytes } = await send(app);
    await app.tap('back', 'tab-timer');
    return { bytes, description };
  };
  await app.onboard();
  const empty = await progressCard();
  await app.walk();
  const walked = await progressCard();
  await app.tap('tab-profile');
  await app.el('name-input').fill('<b>Walker</b>');
  await app.tap('profile-save');
  const [unnamed, named] = [await progressCard(), await progressCard('card-profile-switch')];

  expect([empty, unnamed, named].map(card => card.bytes.equals(walked.bytes))).toEqual([
    false,
    true,
    false,
  ]);
  expect(walked.description).toMatch(/2,400 steps, 1.7\skm, estimated/);
  expect(named.description).toContain('<b>Walker</b>');
});

test('the image is the same at any screen density, theme and text size', async ({ browser }) => {
  const images = [];
  for (const [deviceScaleFactor, colorScheme, textScale] of [
    [1, 'dark', 1],
    [2.625, 'light', 2],
  ]) {
    const context = await browser.newContext({ deviceScaleFactor, colorScheme });
    const app = drive(await context.newPage());
    await app.scaleText(textScale);
    await app.onboard();
    await app.tap('tab-profile', 'share-progress');
    images.push((await send(app)).bytes);
    await context.close();
  }
  expect(images[0].equals(images[1])).toBe(true);
});

test('a cancel is silent, a failure says so, silence is survived, and a double tap shares once', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const answers = [
      () => Promise.reject(new DOMException('Share canceled', 'AbortError')),
      () => new Promise(() => {}),
      () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError')),
    ];
    window.sheets = 0;
    navigator.canShare = () => true;
    navigator.share = async () => answers[window.sheets++]?.();
  });
  await app.onboard();
  await app.tap('tab-profile', 'share-progress');
  for (const [sheets, toasts] of [
    [1, 0],
    [2, 0],
    [3, 1],
  ]) {
    await app.tap('card-send');
    await expect.poll(() => page.evaluate(() => window.sheets)).toBe(sheets);
    await page.clock.fastForward(3000);
    await app.shows({ 'card-send': /Send$/ });
    await expect(app.el('toast')).toHaveCount(toasts);
    await expect(app.el('celebration')).toHaveCount(0);
  }
  await app.el('card-send').dblclick({ delay: 60 });
  await app.shows({ celebration: /Show-Off/ });
  expect(await page.evaluate(() => window.sheets)).toBe(4);
});

test('a 48-megapixel photo is cropped, saved, and put on the card', async ({ app }) => {
  const create = { width: 8000, height: 6000, channels: 3, background: 'blue' };
  await app.onboard();
  await app.tap('tab-profile');
  await expect(app.el('avatar-pulse')).toBeVisible();
  await app.tap('avatar');
  await app.chooseFile('photo-library', 'photo.jpg', await sharp({ create }).jpeg().toBuffer());
  await app.tap('confirm');
  await expect(app.el('save-pulse')).toBeVisible();
  await app.tap('profile-save');
  await app.shows({ 'profile-save': /Saved/ });
  await app.restart();
  await app.tap('tab-profile');
  await expect(app.el('avatar-photo')).toBeVisible();
  await expect(app.el('avatar-pulse')).toHaveCount(0);

  await app.tap('share-progress');
  const blueOnCard = async () =>
    shareOfPixels((await send(app)).bytes, ([red, green, blue]) => blue - red - green > 200);
  expect(await blueOnCard()).toBe(0);
  await app.tap('card-profile-switch');
  expect(await blueOnCard()).toBeGreaterThan(0.004);
});

test('a name is 1 to 30 characters, as a person counts them', async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile');
  for (const [name, answer] of [
    [' ', 'Type a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
    ['👨‍👩‍👧'.repeat(30), 'Saved'],
  ]) {
    await app.el('name-input').fill(name);
    await app.tap('profile-save');
    await app.says(answer);
  }
});
