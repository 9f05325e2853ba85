/** Stands in for @react-native-documents/picker. */
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';
import { Platform } from 'react-native';
import { codedError } from './codedError';
import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  putFile,
  readFile,
  TemporaryDirectoryPath,
  writeFile,
} from './fileSystem';
import { resettable } from './resettable';

export const fakeDocumentPicker = resettable(() => ({
  /** "broken": the dialog succeeds, but the provider then fails to read or write. */
  answer: 'done' as 'done' | 'cancel' | 'fail' | 'broken',
  /** The user's file: saving replaces it, and picking gives it. */
  document: { name: 'empty.json', text: '' },
  /** Some Android providers do not. */
  reportsSize: true,
}));

const NOTHING_COPIED = 'No data was copied to the destination file';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  NULL_PRESENTER: 'NULL_PRESENTER',
};

export const isErrorWithCode = error => error?.code !== undefined;

function showDialog() {
  const { answer } = fakeDocumentPicker;
  if (answer === 'cancel') throw codedError(errorCodes.OPERATION_CANCELED, 'user canceled');
  if (answer === 'fail') throw codedError(errorCodes.NULL_PRESENTER, 'Nothing can present it');
}

const system = Platform.select({
  ios: {
    savedName: (source: string) => basename(source),
    pickedUri: ({ name, text }) =>
      encodeURI(`file://${putFile(`${TemporaryDirectoryPath}app.ambledoro-Inbox/${name}`, text)}`),
    copy: (uri: string, path: string) => moveFile(decodeURI(uri), path),
  },
  android: {
    savedName: (_source: string, fileName: string) => fileName,
    pickedUri: () => 'content://com.android.providers.downloads.documents/document/msf%3A41',
    async copy(_uri: string, path: string) {
      if (fakeDocumentPicker.document.text === '') throw new Error(NOTHING_COPIED);
      await writeFile(path, fakeDocumentPicker.document.text);
    },
  },
});

export async function saveDocuments({ sourceUris, fileName }) {
  showDialog();
  const source = decodeURI(sourceUris[0]);
  const name = system.savedName(source, fileName);
  if (fakeDocumentPicker.answer === 'broken') return [{ name, error: NOTHING_COPIED }];
  fakeDocumentPicker.document = { name, text: await readFile(source) };
  return [{ name, error: null }];
}

export async function pick() {
  showDialog();
  const { document, reportsSize } = fakeDocumentPicker;
  const size = reportsSize ? Buffer.byteLength(document.text) : null;
  return [{ uri: system.pickedUri(document), name: document.name, size, error: null }];
}

export async function keepLocalCopy({ files: [{ uri, fileName }] }) {
  const folder = `${CachesDirectoryPath}/${randomUUID()}`;
  try {
    await mkdir(folder);
    if (fakeDocumentPicker.answer === 'broken') throw new Error(NOTHING_COPIED);
    await system.copy(uri, `${folder}/${fileName}`);
    const localUri = encodeURI(`file://${folder}/${fileName}`);
    return [{ status: 'success', sourceUri: uri, localUri }];
  } catch (error) {
    return [{ status: 'error', sourceUri: uri, copyError: error.message }];
  }
}
