import type { OnProgress } from '../async/inBatches';
import { type Backup, writeBackup } from '../storage/backup';
import { encodeRecord, type HistoryRequest } from '../storage/records';
import type { Core } from './Core';
import { openData } from './openData';
import { sweepPhotos } from './profileActions';

export interface DataActions {
  /** Reads the stored data: at launch, and again after a failed read. */
  open(): Promise<void>;
  loadHistory(request: HistoryRequest): Promise<boolean>;
  retrySave(): Promise<boolean>;
  exportBackup(onProgress: OnProgress): Promise<'saved' | 'cancelled'>;
  /** These two reject when the write fails, and then change nothing. */
  restoreBackup(backup: Backup): Promise<void>;
  resetAllData(): Promise<void>;
}

export function dataActions(core: Core): DataActions {
  const { backupFiles, photoFiles } = core.services;

  const replaceAll = (texts: Record<string, string>): Promise<void> =>
    core.inTurn(async () => {
      if (core.current.phase !== 'ready') return;
      await core.archive.replaceAll(texts);
      core.state.setState({ notice: null });
      await openData(core);
      await sweepPhotos(core);
    });

  return {
    open: () =>
      core.inTurn(async () => {
        await openData(core);
        // Finishes a reset that was cut short.
        if (core.current.phase === 'onboarding') void sweepPhotos(core);
      }),

    loadHistory: request =>
      core.inTurn(async () => {
        const { notice } = core.current;
        const isLoaded = await core.load(request);
        // Damage found just now is set aside at once, so that it is reported only once.
        if (isLoaded && core.current.notice !== notice) void core.save();
        return isLoaded;
      }),

    retrySave: () => core.inTurn(() => core.save()),

    async exportBackup(onProgress) {
      const json = await core.inTurn(async () => {
        const { data, now } = core.current;
        const photo = data.profile.avatarUri && (await photoFiles.read(data.profile.avatarUri));
        return writeBackup(core.archive, { data, photo, at: now }, onProgress);
      });
      return backupFiles.save(`ambledoro-backup-${core.current.today}.json`, json);
    },

    async restoreBackup({ photo, core: records, texts }) {
      const avatarUri = photo ? await photoFiles.save(photo) : null;
      const profile = encodeRecord({ ...records.profile, avatarUri }, 'profile');
      await replaceAll({ ...texts, profile });
    },

    resetAllData: () => replaceAll({}),
  };
}
