import type { OnProgress } from '../async/inBatches';
import { type Backup, writeBackup } from '../storage/backup';
import type { HistoryRequest } from '../model/records';
import { encodeRecord } from '../storage/records';
import type { StateKeeper } from './StateKeeper';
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
  /** Stops for good and writes nothing more, because another browser tab has taken over. */
  close(): void;
}

export function dataActions(keeper: StateKeeper): DataActions {
  const { backupFiles, photoFiles } = keeper.services;

  const replaceAll = (texts: Record<string, string>): Promise<void> =>
    keeper.inTurn(async turn => {
      if (keeper.current.phase !== 'ready') return;
      await keeper.archive.replaceAll(texts);
      keeper.state.setState({ notice: null });
      await openData(keeper, turn);
      await sweepPhotos(keeper);
    });

  return {
    open: () =>
      keeper.inTurn(async turn => {
        await openData(keeper, turn);
        // Finishes a reset that was cut short.
        if (keeper.current.phase === 'onboarding') void sweepPhotos(keeper);
      }),

    loadHistory: request =>
      keeper.inTurn(async turn => {
        const { notice } = keeper.current;
        const isLoaded = await turn.load(request);
        // Damage found just now is set aside at once, so that it is reported only once.
        if (isLoaded && keeper.current.notice !== notice) void turn.save();
        return isLoaded;
      }),

    retrySave: () => keeper.inTurn(turn => turn.save()),

    async exportBackup(onProgress) {
      const json = await keeper.inTurn(async () => {
        const { data, now } = keeper.current;
        const photo = data.profile.avatarUri && (await photoFiles.read(data.profile.avatarUri));
        return writeBackup(keeper.archive, { data, photo, at: now }, onProgress);
      });
      return backupFiles.save(`ambledoro-backup-${keeper.current.today}.json`, json);
    },

    async restoreBackup({ photo, core: records, texts }) {
      const avatarUri = photo ? await photoFiles.save(photo) : null;
      const profile = encodeRecord({ ...records.profile, avatarUri }, 'profile');
      await replaceAll({ ...texts, profile });
    },

    resetAllData: () => replaceAll({}),

    close: () => keeper.state.setState({ phase: 'closed' }),
  };
}
