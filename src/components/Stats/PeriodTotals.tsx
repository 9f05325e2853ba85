import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { Totals } from '../../model/history';
import { FigureRow } from '../Text/Figures';

interface Props {
  totals: Totals;
  /** Each figure gets this with "-steps", "-distance", "-xp" or "-sessions". */
  testID: string;
}

export function PeriodTotals({ totals, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { number, distance, distanceUnit } = useFormats();
  const note = totalsNote(totals);
  return (
    <>
      <FigureRow
        figures={[
          {
            value: number(totals.steps),
            label: t('common.steps'),
            note,
            testID: `${testID}-steps`,
          },
          {
            value: distance(totals.distanceM, totals.distanceM < 100_000 ? 2 : 1),
            label: distanceUnit,
            note,
            testID: `${testID}-distance`,
          },
        ]}
      />
      <FigureRow
        figures={[
          { value: number(totals.xp), label: t('common.xp'), testID: `${testID}-xp` },
          {
            value: number(totals.sessionsCompleted),
            label: t('stats.completed'),
            testID: `${testID}-sessions`,
          },
        ]}
      />
    </>
  );
}
