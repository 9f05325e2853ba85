import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import { LIMITS } from '../../model/limits';
import { clampDuration, TIMED_TYPES } from '../../rules/session/plans';
import { StepperRow } from '../Controls/Stepper';

export function DurationSettings(): ReactElement[] {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const durations = useSetting('defaultDurations');
  return TIMED_TYPES.map(type => (
    <StepperRow
      key={type}
      name={t(`common.types.${type}`)}
      value={t('common.minutes', { minutes: durations[type] })}
      canDecrease={durations[type] > LIMITS.durationMin.min}
      canIncrease={durations[type] < LIMITS.durationMin.max}
      testID={`default-${type}`}
      onStep={by =>
        updateSettings({
          defaultDurations: { ...durations, [type]: clampDuration(durations[type] + by) },
        })
      }
    />
  ));
}
