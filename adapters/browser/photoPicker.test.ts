/** @jest-environment jsdom */
import { cropPhoto } from './cropper/cropPhoto';
import { photoPicker } from './photoPicker';

// jsdom has no canvas and no dialog.
jest.mock('./cropper/cropPhoto', () => ({ cropPhoto: jest.fn() }));

const PHOTO = new File(['jpeg'], 'me.jpg');

test.each([
  ['camera', 'user'],
  ['library', null],
])('the %s chooser sets capture to %p, and can be cancelled', async (origin, capture) => {
  const choice = photoPicker.pick(origin, 512);
  const input = document.querySelector('input');
  expect([input.accept, input.getAttribute('capture')]).toEqual(['image/*', capture]);

  input.dispatchEvent(new Event('cancel'));
  expect(await choice).toEqual({ status: 'cancelled' });
  expect(input.isConnected).toBe(false);
});

test.each([
  ['an accepted crop', async () => '/9j/', { status: 'picked', jpegBase64: '/9j/' }],
  ['a cancelled crop', async () => null, { status: 'cancelled' }],
  ['a file that is no image', () => Promise.reject(new Error('Bad image')), { status: 'failed' }],
])('%s is reported as such', async (_case, crop, expected) => {
  cropPhoto.mockImplementation(crop);
  const choice = photoPicker.pick('library', 512);
  const input = document.querySelector('input');
  Object.defineProperty(input, 'files', { value: [PHOTO] }).dispatchEvent(new Event('change'));

  expect(await choice).toEqual(expected);
  expect(cropPhoto).toHaveBeenLastCalledWith(PHOTO, 512);
});
