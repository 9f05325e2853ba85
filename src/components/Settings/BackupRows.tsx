import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnProgress } from '../../async/inBatches';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions } from '../../contexts/StoreContext';
import { type Backup, BackupRefusal, MAX_BACKUP_MB, readBackup } from '../../storage/backup';
import { Dialog, Popup } from '../Overlays/Dialog';
import { LinkRow } from '../Controls/LinkRow';
import { ProgressBar } from '../Graphics/ProgressBar';
import { showToast } from '../Feedback/Toasts';
import { Type } from '../Text/Type';
import { RestoreQuestion } from './RestoreQuestion';

type Task = 'exporting' | 'checking' | 'restoring';

type Step =
  { task: Task; fraction: number } | { backup: Backup } | { failed: Task; message: string } | null;

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const { backupFiles } = usePlatformServices();
  const { exportBackup, restoreBackup } = useActions();
  const [step, setStep] = useState<Step>(null);
  const close = (): void => setStep(null);

  async function run(task: Task, work: (onProgress: OnProgress) => Promise<Step>): Promise<void> {
    try {
      setStep(await work(fraction => setStep({ task, fraction })));
    } catch (error) {
      const message =
        error instanceof BackupRefusal
          ? t(`backup.refused.${error.reason}`, {
              limit: MAX_BACKUP_MB,
              place: error.place.join(' › '),
            })
          : t(`backup.${task}.failure`);
      setStep({ failed: task, message });
    }
  }

  const exportAll = (): Promise<void> =>
    run('exporting', async onProgress => {
      onProgress(0);
      if ((await exportBackup(onProgress)) === 'saved') showToast('success', t('backup.exported'));
      return null;
    });

  const chooseFile = (): Promise<void> =>
    run('checking', async onProgress => {
      const file = await backupFiles.pick();
      if (!file) return null;
      onProgress(0);
      return { backup: await readBackup(file, onProgress) };
    });

  const restore = (backup: Backup): Promise<void> =>
    run('restoring', async onProgress => {
      onProgress(1);
      await restoreBackup(backup);
      showToast('success', t('backup.restored'));
      return null;
    });

  return (
    <>
      <LinkRow
        icon="tray-arrow-down"
        label={t('backup.export')}
        detail={t('backup.exportDetail')}
        testID="backup-export"
        onPress={exportAll}
      />
      <LinkRow
        icon="backup-restore"
        label={t('backup.restore')}
        detail={t('backup.restoreDetail')}
        testID="backup-restore"
        onPress={chooseFile}
      />
      {step && 'task' in step && (
        <Popup label={t(`backup.${step.task}.busy`)} onClose={() => undefined}>
          <Type variant="strong" testID="backup-progress">
            {t(`backup.${step.task}.busy`)} {Math.round(step.fraction * 100)}%
          </Type>
          <ProgressBar fraction={step.fraction} />
        </Popup>
      )}
      {step && 'backup' in step && (
        <RestoreQuestion
          backup={step.backup}
          onConfirm={() => restore(step.backup)}
          onClose={close}
        />
      )}
      {step && 'failed' in step && (
        <Dialog
          title={t(`backup.${step.failed}.failed`)}
          message={step.message}
          cancelLabel={t('common.close')}
          onClose={close}
        />
      )}
    </>
  );
}
