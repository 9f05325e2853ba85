import { fakeDocumentPicker } from '../../test/phone/fakes/documentPicker';
import { fakeFileSystem } from '../../test/phone/fakes/fileSystem';
import { backupFiles } from './backupFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/phone/fakes/fileSystem'));
jest.mock('@react-native-documents/picker', () => require('../../test/phone/fakes/documentPicker'));

beforeEach(() => fakeDocumentPicker.reset());

test('a file whose provider gives no size is measured, and leaves no copy if unread', async () => {
  fakeDocumentPicker.document.text = '{"version":1}';
  fakeDocumentPicker.reportsSize = false;

  const file = await backupFiles.pick();
  expect(file.bytes).toBe(13);
  expect(fakeFileSystem.files.size).toBe(0);
  expect(await file.readText()).toBe('{"version":1}');
});

test('an empty file reads as empty, so that it is refused for the right reason', async () => {
  const file = await backupFiles.pick();
  expect(await file.readText()).toBe('');
});

test('a file that the provider cannot deliver rejects', async () => {
  fakeDocumentPicker.document.text = '{}';
  fakeDocumentPicker.answer = 'broken';

  const file = await backupFiles.pick();
  await expect(file.readText()).rejects.toThrow('No data was copied');
});
