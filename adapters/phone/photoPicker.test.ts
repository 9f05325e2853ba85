import { fakeCropPicker } from '../../test/phone/fakes/cropPicker';
import { fakeFileSystem, putFile, TemporaryDirectoryPath } from '../../test/phone/fakes/fileSystem';
import { fakeImagePicker } from '../../test/phone/fakes/imagePicker';
import { fakePermissions } from '../../test/phone/fakes/permissions';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/phone/fakes/fileSystem'));
jest.mock('react-native-image-crop-picker', () => require('../../test/phone/fakes/cropPicker'));
jest.mock('react-native-image-picker', () => require('../../test/phone/fakes/imagePicker'));
jest.mock('react-native-permissions', () => require('../../test/phone/fakes/permissions'));

const FRAME = { width: 1080, height: 1920, isFace: false };

beforeEach(() => {
  [fakeCropPicker, fakeFileSystem, fakeImagePicker, fakePermissions].forEach(fake => fake.reset());
});

test.each(['camera', 'library'])(
  'a 48-megapixel %s photo is scaled, then cropped',
  async origin => {
    const choice = await photoPicker.pick(origin, FRAME);

    expect(choice).toEqual({ status: 'picked', jpegBase64: fakeCropPicker.jpegBase64 });
    expect(fakeImagePicker.opened).toEqual([origin]);
    expect(fakeCropPicker.opened).toEqual([{ source: '2048x1536', width: 1080, height: 1920 }]);
    expect(fakeFileSystem.files.size).toBe(0);
  },
);

test('the library asks for no permission', async () => {
  await photoPicker.pick('library', FRAME);
  expect(fakePermissions.requested).toEqual([]);
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'failed'],
])('a camera that is %s stays shut, and gives "%s"', async (answer, status) => {
  fakePermissions.answer = answer;

  expect(await photoPicker.pick('camera', FRAME)).toEqual({ status });
  expect(fakeImagePicker.opened).toEqual([]);
});

test.each([
  ['picker', 'cancel', 'cancelled', fakeImagePicker],
  ['picker', 'fail', 'failed', fakeImagePicker],
  ['cropper', 'cancel', 'cancelled', fakeCropPicker],
  ['cropper', 'fail', 'failed', fakeCropPicker],
])('a %s that answers "%s" gives "%s" and leaves no file', async (_step, answer, status, fake) => {
  fake.answer = answer;

  expect(await photoPicker.pick('library', FRAME)).toEqual({ status });
  expect(fakeFileSystem.files.size).toBe(0);
});

test('other temporary files are left alone', async () => {
  const other = putFile(`${TemporaryDirectoryPath}/chime.wav`, 'sound');
  await photoPicker.pick('library', FRAME);
  expect([...fakeFileSystem.files.keys()]).toEqual([other]);
});
