import { fakeDocumentPicker } from '../../test/phone/fakes/documentPicker';
import { fakeFileSystem } from '../../test/phone/fakes/fileSystem';
import { backupFiles } from './backupFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/phone/fakes/fileSystem'));
jest.mock('@react-native-documents/picker', () => require('../../test/phone/fakes/documentPicker'));

const BACKUP = { name: 'ambledoro backup.json', text: '{"name":"Zoë 🍅"}' };
const save = () => backupFiles.save(BACKUP.name, BACKUP.text, 'application/json');

beforeEach(() => [fakeDocumentPicker, fakeFileSystem].forEach(fake => fake.reset()));

// However it ended, no copy of the user's data may be left behind.
afterEach(() => expect([...fakeFileSystem.files.keys()]).toEqual([]));

test('an export keeps its name, and reads back the same', async () => {
  expect(await save()).toBe('saved');
  expect(fakeDocumentPicker.document).toEqual(BACKUP);

  const file = await backupFiles.pick();
  expect(file.bytes).toBe(20);
  expect(await file.readText()).toBe(BACKUP.text);
});

test('a cancel is no error', async () => {
  fakeDocumentPicker.answer = 'cancel';

  expect(await save()).toBe('cancelled');
  expect(await backupFiles.pick()).toBeNull();
});

test('a dialog that cannot open rejects', async () => {
  fakeDocumentPicker.answer = 'fail';

  await expect(save()).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
  await expect(backupFiles.pick()).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
});

test('an export that the provider could not write rejects', async () => {
  fakeDocumentPicker.answer = 'broken';
  await expect(save()).rejects.toThrow('No data was copied');
});

test('an export from a full disk rejects', async () => {
  fakeFileSystem.isFull = true;
  await expect(save()).rejects.toThrow('No space');
});
