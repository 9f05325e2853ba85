import type { OnProgress } from '../async/inBatches';
import type { CsvReport } from '../storage/writeCsv';
import type { StateKeeper } from './StateKeeper';

export interface CsvActions {
  /** Resolves to null if the user cancels, and rejects if the file cannot be made or saved. */
  exportCsv(onProgress: OnProgress): Promise<CsvReport | null>;
}

export const csvActions = (keeper: StateKeeper): CsvActions => ({
  async exportCsv(onProgress) {
    const { writeCsv } = await import('../storage/writeCsv');
    const { text, ...report } = await keeper.inTurn(() =>
      writeCsv(keeper.archive, keeper.current.data, onProgress),
    );
    const fileName = `ambledoro-sessions-${keeper.current.today}.csv`;
    const answer = await keeper.services.backupFiles.save(fileName, text, 'text/csv');
    return answer === 'saved' ? report : null;
  },
});
