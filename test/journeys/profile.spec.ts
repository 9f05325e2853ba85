import { expect, test } from './support/app';
import { cardSays, photoOf, savedImage } from './support/cards';
import { shareOfPixels } from './support/pixels';

test.beforeEach(async ({ app }) => {
  await app.onboard();
  await app.tap('tab-profile');
});

test('a 48-megapixel photo is cropped, saved, and put on the card when asked', async ({ app }) => {
  await expect(app.el('avatar-pulse')).toBeVisible();
  await app.tap('avatar');
  await app.chooseFile('photo-library', 'photo.jpg', await photoOf('blue', 8000, 6000).toBuffer());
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
    shareOfPixels(await savedImage(app), ([red, green, blue]) => blue - red - green > 200);
  expect(await blueOnCard()).toBe(0);
  await app.tap('card-profile-switch');
  expect(await blueOnCard()).toBeGreaterThan(0.004);
});

test('a name is 1 to 30 visible characters, as a person counts them', async ({ app }) => {
  for (const [name, answer] of [
    ['\u3164 \u2800', 'Type a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
    ['👨‍👩‍👧'.repeat(30), 'Saved'],
  ]) {
    await app.el('name-input').fill(name);
    await app.tap('profile-save');
    await app.says(answer);
  }
});

test('edits outlast Back in the cropper and a session, and sharing asks to save them', async ({
  app,
  page,
}) => {
  await app.el('name-input').fill('Night Walker');
  await app.tap('avatar');
  await app.chooseFile('photo-library', 'photo.jpg', await photoOf('blue').toBuffer());
  await expect(app.el('crop-cancel')).toBeVisible();
  await page.goBack();
  await expect(app.el('crop-cancel')).toHaveCount(0);
  await expect(app.el('name-input')).toHaveValue('Night Walker');

  await app.tap('open-settings', 'back', 'tab-timer');
  await app.walk();
  await app.tap('tab-profile', 'share-progress');
  await app.says('Save your changes first?');
  await app.tap('confirm', 'card-profile-switch');
  await cardSays(app, /Night Walker/);
});

test('while writes fail, Save stays on offer', async ({ app, page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.mendStorage = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await app.el('name-input').fill('Night Walker');
  await app.tap('profile-save');
  await app.says("Couldn't save, try again");
  await app.shows({ 'profile-save': 'Save' });

  await page.evaluate(() => void window.mendStorage());
  await app.tap('profile-save');
  await app.shows({ 'profile-save': /Saved/ });
  await app.restart();
  await app.tap('tab-profile');
  await expect(app.el('name-input')).toHaveValue('Night Walker');
});
