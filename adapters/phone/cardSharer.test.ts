import { PixelRatio } from 'react-native';
import { exists, fakeFileSystem } from '../../test/phone/fakes/fileSystem';
import { fakeShare } from '../../test/phone/fakes/share';
import { fakeViewShot } from '../../test/phone/fakes/viewShot';
import { cardSharer } from './cardSharer';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/phone/fakes/fileSystem'));
jest.mock('react-native-share', () => require('../../test/phone/fakes/share'));
jest.mock('react-native-view-shot', () => require('../../test/phone/fakes/viewShot'));

const NAME = 'ambledoro-streak-2027-01-19';
const share = (hasPhoto = false) =>
  cardSharer.share({ view: {}, pixels: { width: 1080, height: 1920 }, name: NAME, hasPhoto });

beforeEach(() => {
  jest.useFakeTimers();
  [fakeFileSystem, fakeShare, fakeViewShot].forEach(fake => fake.reset());
});

test.each([2, 3])(
  'at a pixel ratio of %d, the chosen app gets a named 1080 × 1920 PNG',
  async ratio => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);

    expect(cardSharer.pixelsPerPoint()).toBe(ratio);
    expect(await share()).toBe('shared');
    expect(fakeShare.sheets).toMatchObject([
      { name: `${NAME}.png`, type: 'image/png', content: 'png 1080x1920' },
    ]);
  },
);

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
])('a sheet that answers "%s" gives "%s"', async (answer, outcome) => {
  fakeShare.answer = answer;
  expect(await share()).toBe(outcome);
});

test.each([
  ['a failed capture', () => (fakeViewShot.fails = true)],
  ['a full disk', () => (fakeFileSystem.isFull = true)],
])('%s opens no sheet and leaves no file', async (_name, arrange) => {
  arrange();

  expect(await share()).toBe('failed');
  expect(fakeShare.sheets).toEqual([]);
  expect(fakeFileSystem.files.size).toBe(0);
});

test.each([
  ['a card on a photo', true, []],
  ['a card that twice comes to 1 MB', false, [1_400_000, 1_000_000]],
])('%s goes as a smaller JPEG, and leaves no other file', async (_case, hasPhoto, sizes) => {
  fakeViewShot.sizes = sizes;

  expect(await share(hasPhoto)).toBe('shared');
  expect(fakeShare.sheets).toMatchObject([
    { name: `${NAME}.jpg`, type: 'image/jpeg', content: 'jpg 1080x1920' },
  ]);
  expect(fakeFileSystem.files.size).toBe(1);
});

test('after a sheet that never answers, another share works', async () => {
  const onAnswer = jest.fn();
  fakeShare.answer = 'never';
  share().then(onAnswer);
  await jest.advanceTimersByTimeAsync(60_000);

  fakeShare.answer = 'done';
  expect(await share()).toBe('shared');
  expect(fakeShare.sheets).toHaveLength(2);
  expect(onAnswer).not.toHaveBeenCalled();
});

test('old cards go, and the latest stay for apps that are still reading them', async () => {
  for (let count = 0; count < 7; count++) {
    await share();
    jest.advanceTimersByTime(5000);
  }

  const kept = await Promise.all(fakeShare.sheets.map(sheet => exists(sheet.url)));
  expect(kept).toEqual([false, false, false, true, true, true, true]);
  expect(fakeFileSystem.files.size).toBe(4);
});
