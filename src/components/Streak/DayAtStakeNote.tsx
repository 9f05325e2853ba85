import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords, useToday } from '../../hooks/useRecords';
import { dateAtStake } from '../../rules/streak/prompts';
import { Type } from '../Text/Type';
import { useDayNames } from './useDayNames';

/** Warns that a day which is already over hangs on the open session. */
export function DayAtStakeNote({ centred }: { centred?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { relative } = useDayNames();
  const date = dateAtStake(useRecords(), useToday());
  return date ? (
    <Type color="onEmber" centred={centred} testID="day-at-stake">
      {upperFirst(t('streak.atStake', { day: relative(date) }))}
    </Type>
  ) : null;
}
