import { CachesDirectoryPath, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { BackupFiles } from '../../src/services/BackupFiles';
import { discard } from './fileCleanup';

const isCancel = (error: unknown): boolean =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

/** Brings a picked document into the cache for as long as `inspect` takes. */
async function withLocalCopy<T>(uri: string, inspect: (path: string) => Promise<T>): Promise<T> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURI(copy.localUri);
  const folderOfCopy = path.slice(0, path.lastIndexOf('/'));
  return inspect(path).finally(() => discard(folderOfCopy));
}

export const backupFiles: BackupFiles = {
  async save(fileName, text, mimeType) {
    // iOS names the export after its source.
    const source = `${CachesDirectoryPath}/${fileName}`;
    try {
      await writeFile(source, text, 'utf8');
      const [saved] = await saveDocuments({
        sourceUris: [encodeURI(`file://${source}`)],
        fileName,
        mimeType,
        copy: true,
      });
      if (saved.error) throw new Error(saved.error);
      return 'saved';
    } catch (error) {
      if (isCancel(error)) return 'cancelled';
      throw error;
    } finally {
      await discard(source);
    }
  },

  async pick() {
    try {
      // Any type, since mail and cloud apps relabel JSON. And never "open" mode, in which
      // keepLocalCopy on iOS would move the user's own file.
      const [{ uri, size }] = await pick({ mode: 'import' });
      const bytes = size ?? (await withLocalCopy(uri, stat)).size;
      return {
        bytes,
        // Android reports the copy of an empty file as a failure.
        readText: async () => (bytes === 0 ? '' : withLocalCopy(uri, readFile)),
      };
    } catch (error) {
      if (isCancel(error)) return null;
      throw error;
    }
  },
};
