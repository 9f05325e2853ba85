import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { showToast } from '../Feedback/Toasts';
import { Dialog } from '../Overlays/Dialog';
import { useBackupTask } from './useBackupTask';

interface Props {
  /** Draws the control that starts it. */
  children(exportAll: () => unknown): ReactNode;
}

/** Exports a backup, and says how that went. */
export function ExportBackup({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { exportBackup } = useActions();
  const [damagedMonths, setDamagedMonths] = useState<string[]>([]);
  const { run, overlay } = useBackupTask();

  const exportAll = (): Promise<void> =>
    run('exporting', async onProgress => {
      onProgress(0);
      const saved = await exportBackup(onProgress);
      if (!saved) return;
      setDamagedMonths(saved.damagedMonths);
      if (saved.damagedMonths.length === 0) showToast('success', t('backup.exported'));
    });

  return (
    <>
      {children(exportAll)}
      {overlay}
      {damagedMonths.length > 0 && !overlay && (
        <Dialog
          title={t('backup.incomplete.title', { count: damagedMonths.length })}
          message={t('backup.incomplete.message', {
            months: damagedMonths.map(month => formats.date(`${month}-01`, 'month')).join(', '),
          })}
          cancelLabel={t('common.close')}
          onClose={() => setDamagedMonths([])}
        />
      )}
    </>
  );
}
