import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnProgress } from '../../async/inBatches';
import { BackupRefusal, MAX_BACKUP_MB } from '../../storage/backup';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Dialog, Popup } from '../Overlays/Dialog';
import { Type } from '../Text/Type';

type Task = 'exporting' | 'checking' | 'restoring';

type Status = { task: Task } & ({ fraction: number } | { error: unknown });

interface BackupTask {
  run(task: Task, work: (onProgress: OnProgress) => Promise<void>): Promise<void>;
  /** Its progress from the first report on, or why it failed. */
  overlay: ReactElement | null;
}

function TaskOverlay({ status, onClose }: { status: Status; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { task } = status;
  if ('fraction' in status) {
    return (
      <Popup label={t(`backup.${task}.busy`)} onClose={noop}>
        <Type variant="strong" testID="backup-progress">
          {t(`backup.${task}.busy`)} {Math.round(status.fraction * 100)}%
        </Type>
        <ProgressBar fraction={status.fraction} />
      </Popup>
    );
  }
  const { error } = status;
  const message =
    error instanceof BackupRefusal
      ? t(`backup.refused.${error.reason}`, {
          limit: MAX_BACKUP_MB,
          place: error.place.join(' › '),
        })
      : t(`backup.${task}.failure`);
  return (
    <Dialog
      title={t(`backup.${task}.failed`)}
      message={message}
      cancelLabel={t('common.close')}
      onClose={onClose}
    />
  );
}

export function useBackupTask(): BackupTask {
  const [status, setStatus] = useState<Status | null>(null);
  const close = (): void => setStatus(null);
  return {
    run: (task, work) =>
      work(fraction => setStatus({ task, fraction })).then(close, (error: unknown) =>
        setStatus({ task, error }),
      ),
    overlay: status && <TaskOverlay status={status} onClose={close} />,
  };
}
