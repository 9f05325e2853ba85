/** @jest-environment jsdom */
import { captureCard } from './captureCard';
import { cardSharer } from './cardSharer';
import { download } from './download';

// jsdom can neither draw nor download.
jest.mock('./captureCard', () => ({ captureCard: jest.fn() }));
jest.mock('./download');

const FILE = new File(['jpeg'], 'ambledoro-streak-2027-01-19.jpg');
const PNG = new File(['png'], 'ambledoro-streak-2027-01-19.png');

let card;

beforeEach(() => {
  jest.resetAllMocks();
  card = { view: document.createElement('div') };
  captureCard.mockResolvedValue({ file: FILE, png: async () => PNG });
  navigator.canShare = () => true;
  navigator.share = jest.fn();
  navigator.clipboard = { write: jest.fn() };
  window.ClipboardItem = jest.fn(items => items);
});

test('the sheet gets the file', async () => {
  expect(await cardSharer.share(card)).toBe('shared');
  expect(navigator.share.mock.lastCall[0].files[0]).toBe(FILE);
  expect(download).not.toHaveBeenCalled();
});

test.each([
  ['AbortError', 'cancelled'],
  ['DataError', 'failed'],
  ['InvalidStateError', 'failed'],
  ['NotAllowedError', 'failed'],
])('%s gives "%s" and downloads nothing', async (name, outcome) => {
  navigator.share.mockRejectedValue(new DOMException('', name));

  expect(await cardSharer.share(card)).toBe(outcome);
  expect(download).not.toHaveBeenCalled();
});

test.each([
  ['has no Web Share', undefined],
  ['cannot share files', () => false],
])('in a browser that %s, the download is the share', async (_browser, canShare) => {
  navigator.canShare = canShare;

  expect(await cardSharer.share(card)).toBe('saved');
  expect(download.mock.lastCall[0]).toBe(FILE);
  expect(navigator.share).not.toHaveBeenCalled();
});

test('a failed capture opens no sheet, and can be tried again', async () => {
  captureCard.mockRejectedValueOnce(new Error('Out of memory'));

  expect(await cardSharer.share(card)).toBe('failed');
  expect(navigator.share).not.toHaveBeenCalled();
  expect(await cardSharer.share(card)).toBe('shared');
});

test('while a sheet is open, sending again does nothing', async () => {
  let answer;
  navigator.share.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  const first = cardSharer.share(card);

  expect(await cardSharer.share(card)).toBe('cancelled');
  expect(navigator.share).toHaveBeenCalledTimes(1);
  expect(download).not.toHaveBeenCalled();
  answer();
  expect([await first, await cardSharer.share(card)]).toEqual(['shared', 'shared']);
});

test('the clipboard is asked during the tap, and gets a PNG', async () => {
  const outcome = cardSharer.copy(card);
  const [[item]] = navigator.clipboard.write.mock.lastCall;

  expect(await item['image/png']).toBe(PNG);
  expect(await outcome).toBe('copied');
});

test.each([
  ['refuses', { write: () => Promise.reject(new DOMException('', 'NotAllowedError')) }],
  ['is missing', undefined],
])('a clipboard that %s is a failure', async (_case, clipboard) => {
  navigator.clipboard = clipboard;
  expect(await cardSharer.copy(card)).toBe('failed');
});

test('an image drawn ahead is used only while the card is unchanged', async () => {
  cardSharer.prepare(card);
  await cardSharer.share(card);
  expect(captureCard).toHaveBeenCalledTimes(1);
  card.view.textContent = 'other figures';
  await cardSharer.save(card);
  expect(captureCard.mock.lastCall[0].markup).toContain('other figures');
  await cardSharer.save({ ...card, name: 'tomorrow' });
  expect(captureCard.mock.lastCall[1].name).toBe('tomorrow');
});
