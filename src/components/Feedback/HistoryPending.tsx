import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { HistoryLoad } from '../../hooks/useHistory';
import { size } from '../../theme';
import { Button } from '../Controls/Button';
import { EmptyState } from './EmptyState';

/** Stands in for history that is still being read, or could not be. */
export function HistoryPending({ load }: { load: HistoryLoad }): ReactElement {
  const { t } = useTranslation();
  const { accent } = useColors();
  if (load.status !== 'failed') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={accent}
        size="large"
        style={{ padding: size.target }}
      />
    );
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('problems.unreadable.title')}
      message={t('problems.unreadable.message')}
      action={<Button kind="secondary" label={t('common.tryAgain')} onPress={load.retry} />}
    />
  );
}
