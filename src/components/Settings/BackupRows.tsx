import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { radius, space } from '../../theme';
import { LinkRow } from '../Controls/LinkRow';
import { Type } from '../Text/Type';
import { ExportBackup } from './ExportBackup';
import { RestoreBackup } from './RestoreBackup';

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const borderColor = useColors().gold;
  const mayBeEvicted = useAppState(state => state.mayBeEvicted);
  const lastOn = useAppState(state => state.data.settings.lastBackupOn);
  const last = lastOn
    ? t('backup.last', { date: formats.date(lastOn, 'date') })
    : t('backup.noneYet');
  return (
    <>
      {mayBeEvicted && (
        <View testID="storage-warning" style={[styles.warning, { borderColor }]}>
          <Type variant="strong" color="gold">
            {t('backup.atRisk.title')}
          </Type>
          <Type variant="caption">{t('backup.atRisk.advice')}</Type>
          <Type variant="caption" color="text">
            {last}
          </Type>
        </View>
      )}
      <ExportBackup>
        {exportAll => (
          <LinkRow
            icon="tray-arrow-down"
            label={t('backup.export')}
            detail={lastOn && !mayBeEvicted ? last : t('backup.exportDetail')}
            testID="backup-export"
            onPress={exportAll}
          />
        )}
      </ExportBackup>
      <RestoreBackup>
        {chooseFile => (
          <LinkRow
            icon="backup-restore"
            label={t('backup.restore')}
            detail={t('backup.restoreDetail')}
            testID="backup-restore"
            onPress={chooseFile}
          />
        )}
      </RestoreBackup>
    </>
  );
}

const styles = StyleSheet.create({
  warning: { gap: 4, padding: space.gap, borderWidth: 1, borderRadius: radius.pill },
});
