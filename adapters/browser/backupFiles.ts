import type { BackupFiles } from '../../src/services/BackupFiles';
import { chooseFile } from './chooseFile';
import { download } from './download';

export const backupFiles: BackupFiles = {
  async save(fileName, text, mimeType) {
    download(new File([text], fileName, { type: mimeType }));
    return 'saved';
  },

  async pick() {
    // No type filter: it would hide a backup that lost its extension on the way here.
    const file = await chooseFile();
    return file && { bytes: file.size, readText: () => file.text() };
  },
};
