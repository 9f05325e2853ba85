import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import { LIMITS } from '../../model/limits';
import { StepperRow } from '../Controls/Stepper';

interface Props {
  setting: 'rounds' | 'shortBreakMin' | 'longBreakMin';
  testID: string;
}

/** One of a block's numbers, which is remembered as it is stepped. */
export function BlockStepper({ setting, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const value = useSetting(setting);
  const { min, max } = setting === 'rounds' ? LIMITS.rounds : LIMITS.breakMin;
  return (
    <StepperRow
      name={t(`timer.block.${setting}`)}
      value={setting === 'rounds' ? String(value) : t('common.minutes', { minutes: value })}
      testID={testID}
      canDecrease={value > min}
      canIncrease={value < max}
      onStep={by => updateSettings({ [setting]: clamp(value + by, min, max) })}
    />
  );
}
