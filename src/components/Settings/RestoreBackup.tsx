import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { type Backup, readBackup } from '../../storage/backup';
import { showToast } from '../Feedback/Toasts';
import { RestoreQuestion } from './RestoreQuestion';
import { useBackupTask } from './useBackupTask';

interface Props {
  /** Draws the control that starts it. */
  children(chooseFile: () => unknown): ReactNode;
}

/** Picks a file, checks it, says what it holds, and on the user's word restores it. */
export function RestoreBackup({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { backupFiles } = usePlatformServices();
  const { restoreBackup, askForNotifications } = useActions();
  const isFirstUse = useAppState(state => state.phase === 'onboarding');
  const [backup, setBackup] = useState<Backup | null>(null);
  const { run, overlay } = useBackupTask();

  const chooseFile = (): Promise<void> =>
    run('checking', async onProgress => {
      const file = await backupFiles.pick();
      if (!file) return;
      onProgress(0);
      setBackup(await readBackup(file, onProgress));
    });

  const restore = (chosen: Backup): Promise<void> =>
    run('restoring', async onProgress => {
      setBackup(null);
      onProgress(1);
      // This ends onboarding, whose last step would have asked.
      if (isFirstUse) void askForNotifications();
      await restoreBackup(chosen);
      showToast('success', t('backup.restored'));
    });

  return (
    <>
      {children(chooseFile)}
      {overlay}
      {backup && !overlay && (
        <RestoreQuestion
          backup={backup}
          isFirstUse={isFirstUse}
          onConfirm={() => restore(backup)}
          onClose={() => setBackup(null)}
        />
      )}
    </>
  );
}
