import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords, useToday } from '../../hooks/useRecords';
import { dateAtStake } from '../../rules/streak/prompts';
import { Type } from '../Text/Type';
import { useDayNames } from './useDayNames';

/** Warns, before an early End, that a day which is already over hangs on this session. */
export function DayAtStakeNote(): ReactElement | null {
  const { t } = useTranslation();
  const { relative } = useDayNames();
  const date = dateAtStake(useRecords(), useToday());
  return date ? (
    <Type color="onEmber" testID="day-at-stake">
      {t('streak.advice.atStake', { day: relative(date) })}
    </Type>
  ) : null;
}
