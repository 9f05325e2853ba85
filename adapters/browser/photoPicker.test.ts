/** @jest-environment jsdom */
import { cropPhoto } from './cropper/cropPhoto';
import { photoPicker } from './photoPicker';

// jsdom has no canvas and no dialog.
jest.mock('./cropper/cropPhoto', () => ({ cropPhoto: jest.fn() }));

const PHOTO = new File(['jpeg'], 'me.jpg');
const FRAME = { width: 512, height: 512, isFace: true };

test.each([
  ['camera', 'user', true],
  ['camera', 'environment', false],
  ['library', null, true],
])('the %s chooser sets capture to %p, and can be cancelled', async (origin, capture, isFace) => {
  const choice = photoPicker.pick(origin, { ...FRAME, isFace });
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
  const choice = photoPicker.pick('library', FRAME);
  const input = document.querySelector('input');
  Object.defineProperty(input, 'files', { value: [PHOTO] }).dispatchEvent(new Event('change'));

  expect(await choice).toEqual(expected);
  expect(cropPhoto).toHaveBeenLastCalledWith(PHOTO, FRAME);
});
