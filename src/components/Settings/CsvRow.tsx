import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import type { CsvReport } from '../../storage/writeCsv';
import { LinkRow } from '../Controls/LinkRow';
import { showToast } from '../Feedback/Toasts';
import { useBackupTask } from './useBackupTask';

export function CsvRow(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { exportCsv } = useActions();
  const { run, overlay } = useBackupTask();

  function tellOf({ sessionCount: count, damagedMonths }: CsvReport): void {
    const exported = t('settings.csv.exported', { count, sessions: formats.number(count) });
    const months = damagedMonths.map(month => formats.date(`${month}-01`, 'month')).join(', ');
    if (months)
      showToast('warning', exported, { detail: t('settings.csv.incomplete', { months }) });
    else showToast('success', exported);
  }

  const exportAll = (): Promise<void> =>
    run('exporting', async onProgress => {
      onProgress(0);
      const report = await exportCsv(onProgress);
      if (report) tellOf(report);
    });

  return (
    <>
      <LinkRow
        icon="table-large"
        label={t('settings.csv.label')}
        detail={t('settings.csv.detail')}
        testID="csv-export"
        onPress={exportAll}
      />
      {overlay}
    </>
  );
}
