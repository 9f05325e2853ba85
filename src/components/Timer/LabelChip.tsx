import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { Chip } from '../Controls/Chip';
import { useTimerOverlays } from './TimerOverlays';

/** A long label is cut, so that it pushes no chip beside it onto another line. */
const WIDEST = { usual: '50%', cramped: 124 } as const;

interface Props {
  testID: string;
  /** It shares its row with the belt's controls too. */
  isCramped?: boolean;
}

export function LabelChip({ testID, isCramped }: Props): ReactElement {
  const { t } = useTranslation();
  const label = useAppState(state => state.data.timer.label);
  return (
    <Chip
      icon="tag-outline"
      label={label ?? t('timer.label.add')}
      aria-label={label === null ? undefined : t('timer.label.change', { label })}
      testID={testID}
      onPress={() => useTimerOverlays.setState({ isLabelling: true })}
      style={!useLargeText() && { maxWidth: isCramped ? WIDEST.cramped : WIDEST.usual }}
    />
  );
}
