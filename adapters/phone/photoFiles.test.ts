import { DocumentDirectoryPath, exists, fakeFileSystem } from '../../test/phone/fakes/fileSystem';
import { photoFiles } from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/phone/fakes/fileSystem'));

const [FIRST, SECOND] = ['/9j/AAAA', '/9j/BBBB'];

beforeEach(() => fakeFileSystem.reset());

test('a photo is saved under a path relative to the documents folder', async () => {
  const path = await photoFiles.save(FIRST);

  expect(await exists(`${DocumentDirectoryPath}/${path}`)).toBe(true);
  expect(await photoFiles.read(path)).toBe(FIRST);
});

test('a replaced photo stays until the new one is kept', async () => {
  const paths = [await photoFiles.save(FIRST), await photoFiles.save(SECOND)];
  const readBoth = () => Promise.all(paths.map(photoFiles.read));
  expect(await readBoth()).toEqual([FIRST, SECOND]);

  await photoFiles.keepOnly(paths[1]);
  expect(await readBoth()).toEqual([null, SECOND]);

  await photoFiles.keepOnly(null);
  expect(await readBoth()).toEqual([null, null]);
});

test('clearing works before any photo was saved', async () => {
  await expect(photoFiles.keepOnly(null)).resolves.toBeUndefined();
});

test('saving to a full disk rejects', async () => {
  fakeFileSystem.isFull = true;
  await expect(photoFiles.save(FIRST)).rejects.toThrow('No space');
});
