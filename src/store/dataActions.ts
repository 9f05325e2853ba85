import { mapValues } from 'es-toolkit';
import type { OnProgress } from '../async/inBatches';
import type { HistoryRequest } from '../model/records';
import type { Backup } from '../storage/backup';
import { encodeRecord, type Texts } from '../storage/records';
import { openData } from './openData';
import { sweepPhotos } from './profileActions';
import { retryFailedSaves, retrySave } from './saveRetries';
import type { StateKeeper } from './StateKeeper';

export interface DataActions {
  /** Reads the stored data: at launch, and again after a failed read. */
  open(): Promise<void>;
  loadHistory(request: HistoryRequest): Promise<boolean>;
  retrySave(): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  exportBackup(onProgress: OnProgress): Promise<{ damagedMonths: string[] } | null>;
  /** These two reject when the write fails, and then change nothing. */
  restoreBackup(backup: Backup): Promise<void>;
  resetAllData(): Promise<void>;
  /** Stops for good and writes nothing more, because another browser tab has taken over. */
  close(): void;
  /** Saves and then closes, with no change between. Resolves to whether everything is stored. */
  handOver(): Promise<boolean>;
}

export function dataActions(keeper: StateKeeper): DataActions {
  const { archive } = keeper;
  const { backupFiles, photoFiles } = keeper.services;
  retryFailedSaves(keeper);

  const isOpen = (): boolean => ['ready', 'onboarding'].includes(keeper.current.phase);
  const close = (): void => keeper.state.setState({ phase: 'closed' });

  const replaceAll = (texts: Texts): Promise<void> =>
    keeper.inTurn(async turn => {
      if (!isOpen()) return;
      await archive.replaceAll(texts);
      keeper.state.setState({ notice: null, isUnsaved: false });
      await openData(keeper, turn);
      // After a failed read, the profile in memory is still the old one.
      if (isOpen()) await sweepPhotos(keeper);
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

    retrySave: () => retrySave(keeper),

    async exportBackup(onProgress) {
      const { incompleteMonths, writeBackup } = await import('../storage/backup');
      const { today, region } = keeper.current;
      const { json, damagedMonths } = await keeper.inTurn(async () => {
        const { data } = keeper.current;
        const photo = data.profile.avatarUri && (await photoFiles.read(data.profile.avatarUri));
        const contents = { data, photo, at: Date.now(), zone: region.zone };
        return {
          json: await writeBackup(archive, contents, onProgress),
          damagedMonths: await incompleteMonths(archive, data),
        };
      });
      const fileName = `ambledoro-backup-${today}.json`;
      if ((await backupFiles.save(fileName, json, 'application/json')) !== 'saved') return null;
      await keeper.change(data => ({
        ...data,
        settings: { ...data.settings, lastBackupOn: today },
      }));
      return { damagedMonths };
    },

    async restoreBackup({ photo, core, texts }) {
      const avatarUri = photo ? await photoFiles.save(photo) : null;
      const { pad } = keeper.current.data.settings;
      const local = {
        profile: { ...core.profile, avatarUri },
        settings: { ...core.settings, pad },
      };
      await replaceAll({ ...texts, ...mapValues(local, encodeRecord) });
    },

    resetAllData: () => replaceAll({}),

    close,

    handOver: () => keeper.inTurn(turn => turn.save().finally(close)),
  };
}
