import sharp from 'sharp';
import { demoBackup, drive, expect, test } from './support/app';
import { photoOf, savedImage, saveName } from './support/cards';
import { shareOfPixels, shareThatDiffers } from './support/pixels';

const NAMES = [
  'Zoë <b>O’Neill</b> & Co',
  'علی‌رضا محمدی',
  'שרה כהן־לוי',
  'श्रीमती कृष्णा',
  'น้ำผึ้ง ศรีสุข',
  '山田 はなこ',
  '👩🏽‍💻🍅🇳🇿',
];

const isWhite = rgb => Math.min(...rgb) > 240;

test.describe('with a preview of exactly 1080 pixels', () => {
  test.use({ viewport: { width: 396, height: 900 }, deviceScaleFactor: 3 });

  test('the image is the preview, in every script', async ({ app }) => {
    await app.onboard();
    await app.tap('tab-profile', 'share-progress', 'card-profile-switch');
    for (const name of NAMES) {
      await app.tap('back');
      await saveName(app, name);
      await app.tap('share-progress');
      const [card, line] = [app.el('share-card'), app.el('card-name')];
      const preview = await card.screenshot({
        style: '[data-testid=toast], [data-testid=reward-banner] { display: none !important }',
      });
      const [cardBox, nameBox] = [await card.boundingBox(), await line.boundingBox()];
      const image = await savedImage(app);

      const nameLine = {
        left: Math.round(3 * (nameBox.x - cardBox.x)),
        top: Math.round(3 * (nameBox.y - cardBox.y)),
        width: Math.round(3 * nameBox.width),
        height: Math.round(3 * nameBox.height),
      };
      const insideCorners = { left: 18, top: 18, width: 1044, height: 1044 };
      expect(await shareOfPixels(image, rgb => rgb[0] > 150, nameLine), name).toBeGreaterThan(0.02);
      expect(await shareThatDiffers(image, preview, 48, nameLine), name).toBeLessThan(0.005);
      expect(await shareThatDiffers(image, preview, 48, insideCorners), name).toBeLessThan(0.001);
    }
  });
});

test('every card has its size, is under 1 MB, and keeps its text within its margins', async ({
  app,
}) => {
  const withWidestName = data => ({
    ...data,
    profile: { ...data.profile, displayName: 'W'.repeat(30) },
    settings: { ...data.settings, cardShowsProfile: true },
  });
  await app.onboard();
  await app.restore(await demoBackup({ days: 30 }, withWidestName));

  for (const [kind, ...taps] of [
    ['recap', 'tab-stats', 'stats-year', 'stats-share'],
    ['streak', 'card-streak', 'card-plain'],
    ['progress', 'card-progress', 'card-landscape'],
    ['session', 'back', 'stats-week', 'session-row', 'summary-share'],
    ['milestone', 'back', 'back', 'tab-timer', 'journey-open', 'route-golden-gate'],
  ]) {
    await app.tap(...taps);
    for (const [shape, height, margin] of [
      ['square', 1080, 24],
      ['story', 1920, 250],
    ]) {
      await app.tap(`card-${shape}`);
      const { name, bytes } = await app.download('card-send');
      expect(name).toBe(`ambledoro-${kind}-2027-01-07.png`);
      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1080, height });
      expect(bytes.length).toBeLessThan(1_000_000);
      const sky = { left: 0, top: 0, width: 1080, height: 0.4 * height };
      expect(await shareOfPixels(bytes, isWhite, sky)).toBeGreaterThan(0.005);
      for (const edge of [{ height: margin }, { width: 60 }, { left: 1020, width: 60 }]) {
        expect(await shareOfPixels(bytes, isWhite, { ...sky, ...edge })).toBe(0);
      }
    }
  }
  await app.restart();
  await app.tap('tab-profile', 'share-progress');
  await expect(app.el('card-story')).toBeChecked();
});

test('the image is the same at any screen density, theme and text size', async ({ browser }) => {
  const images = [];
  for (const [deviceScaleFactor, colorScheme, forcedColors, textScale] of [
    [1, 'dark', 'none', 1],
    [2.625, 'light', 'active', 2],
  ]) {
    const context = await browser.newContext({ deviceScaleFactor, colorScheme, forcedColors });
    const app = drive(await context.newPage());
    await app.scaleText(textScale);
    await app.onboard();
    await app.tap('tab-profile', 'share-progress');
    images.push(await savedImage(app));
    await context.close();
  }
  expect(images[0].equals(images[1])).toBe(true);
});

test('a photo backdrop is darkened, stripped, kept under 1 MB, and forgotten', async ({ app }) => {
  const onPhoto = async photo => {
    await app.tap('card-photo');
    await app.chooseFile('photo-library', 'desk.jpg', await photo.toBuffer());
    const before = await app.el('card-backdrop').innerHTML();
    await app.tap('confirm');
    await expect
      .poll(() =>
        app
          .el('card-backdrop')
          .innerHTML()
          .then(now => now === before),
      )
      .toBe(false);
    return savedImage(app);
  };
  await app.onboard();
  await app.tap('tab-profile', 'share-progress');

  const onWhite = await onPhoto(photoOf('white').withExif({ IFD0: { Make: 'SecretCamera' } }));
  expect(await sharp(onWhite).metadata()).toMatchObject({ format: 'jpeg', width: 1080 });
  expect(['SecretCamera', 'Exif'].filter(text => onWhite.includes(text))).toEqual([]);
  // White has 4.5:1 on a grey of 118.
  const isDarkGrey = rgb => rgb.every(channel => channel > 90 && channel <= 118);
  const leftEdge = { left: 0, top: 0, width: 32, height: 1080 };
  expect(await shareOfPixels(onWhite, isDarkGrey, leftEdge)).toBe(1);

  await app.tap('card-story');
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  const onNoise = await onPhoto(photoOf('grey', 1080, 1920, noise));
  expect(onNoise.length).toBeGreaterThan(5 * onWhite.length);
  expect(onNoise.length).toBeLessThan(1_000_000);

  await app.tap('back', 'share-progress');
  await expect(app.el('card-landscape')).toBeChecked();
});
