import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import { clampDuration, TIMED_TYPES } from '../../rules/session/plans';
import { Stepper } from '../Controls/Stepper';
import { Type } from '../Text/Type';

export function DurationSettings(): ReactElement[] {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const durations = useSetting('defaultDurations');
  return TIMED_TYPES.map(type => (
    <Stepper
      key={type}
      name={t(`common.types.${type}`)}
      testID={`default-${type}`}
      onStep={by =>
        updateSettings({
          defaultDurations: { ...durations, [type]: clampDuration(durations[type] + by) },
        })
      }
    >
      <Type variant="heading" centred>
        {t('common.minutes', { minutes: durations[type] })}
      </Type>
      <Type variant="label" centred>
        {t(`common.types.${type}`)}
      </Type>
    </Stepper>
  ));
}
