import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { Chip } from '../Controls/Chip';
import { useTimerOverlays } from './TimerOverlays';

/** A long label is cut, so that it pushes no chip beside it onto another line. */
const SHARES_ROW = { maxWidth: '50%' } as const;

export function LabelChip({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  const label = useAppState(state => state.data.timer.label);
  return (
    <Chip
      icon="tag-outline"
      label={label ?? t('timer.label.add')}
      aria-label={label === null ? undefined : t('timer.label.change', { label })}
      testID={testID}
      onPress={() => useTimerOverlays.setState({ isLabelling: true })}
      style={!useLargeText() && SHARES_ROW}
    />
  );
}
