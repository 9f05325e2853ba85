import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Controls/Button';
import { ExportBackup } from '../components/Settings/ExportBackup';
import { ProblemScreen } from './ProblemScreen';

/** Another tab has taken over, and this one's last changes are only in its memory. */
export function UnsavedTabScreen({ onReopen }: { onReopen(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportBackup>
      {exportAll => (
        <ProblemScreen
          problem="closedUnsaved"
          firstAction={
            <Button label={t('backup.export')} testID="backup-export" onPress={exportAll} />
          }
          onAction={onReopen}
        />
      )}
    </ExportBackup>
  );
}
