/** @jest-environment jsdom */
import { captureCard } from './captureCard';
import { cardSharer } from './cardSharer';
import { download } from './download';

// jsdom can neither draw nor download.
jest.mock('./captureCard', () => ({ captureCard: jest.fn() }));
jest.mock('./download');

const CARD_FILE = { name: 'ambledoro-streak-2027-01-19.png', type: 'image/png', size: 3 };
const share = () => cardSharer.share(document.body, { width: 1080, height: 1080 }, CARD_FILE.name);

/** Like a browser, it refuses to open while an earlier sheet is unanswered. */
function installShareSheet(answer) {
  let isOpen = false;
  navigator.canShare = () => true;
  navigator.share = jest.fn(async () => {
    if (isOpen) throw new DOMException('An earlier share is open', 'InvalidStateError');
    isOpen = true;
    await answer().finally(() => (isOpen = false));
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  document.body.textContent = expect.getState().currentTestName;
  captureCard.mockResolvedValue(new Blob(['png']));
  installShareSheet(async () => {});
});

test('the sheet gets the named PNG', async () => {
  expect(await share()).toBe('shared');
  expect(navigator.share).toHaveBeenCalledWith({ files: [expect.objectContaining(CARD_FILE)] });
  expect(download).not.toHaveBeenCalled();
});

test.each([
  ['AbortError', 'cancelled'],
  ['DataError', 'failed'],
  ['NotAllowedError', 'failed'],
])('%s gives "%s" and downloads nothing', async (name, outcome) => {
  installShareSheet(() => Promise.reject(new DOMException('', name)));

  expect(await share()).toBe(outcome);
  expect(download).not.toHaveBeenCalled();
});

test.each([
  ['has no Web Share', undefined],
  ['cannot share files', () => false],
])('in a browser that %s, the download is the share', async (_browser, canShare) => {
  navigator.canShare = canShare;

  expect(await share()).toBe('shared');
  expect(download).toHaveBeenCalledWith(expect.objectContaining(CARD_FILE));
  expect(navigator.share).not.toHaveBeenCalled();
});

test('a failed capture opens no sheet, and can be tried again', async () => {
  captureCard.mockRejectedValueOnce(new Error('Out of memory'));

  expect(await share()).toBe('failed');
  expect(navigator.share).not.toHaveBeenCalled();
  expect(await share()).toBe('shared');
});

test('after a sheet that never answers, the next card is downloaded', async () => {
  const onAnswer = jest.fn();
  installShareSheet(() => new Promise(() => {}));
  share().then(onAnswer);

  expect(await share()).toBe('shared');
  expect(download).toHaveBeenCalledTimes(1);
  expect(onAnswer).not.toHaveBeenCalled();
});

test('an image drawn ahead is sent only while the card is unchanged', async () => {
  cardSharer.prepare(document.body, { width: 1080, height: 1080 });
  await share();
  expect(captureCard).toHaveBeenCalledTimes(1);
  document.body.textContent = 'other figures';
  await share();
  expect(captureCard.mock.lastCall[0].textContent).toBe('other figures');
});
