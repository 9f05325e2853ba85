import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { FigureRow } from '../Text/Figures';
import { Type } from '../Text/Type';

export function LifetimeTotals(): ReactElement {
  const { t } = useTranslation();
  const { number, distance, distanceUnit } = useFormats();
  const totals = useAppState(state => state.data.progress.totals);
  const { steps, distanceM, xp, sessionsCompleted } = totals;
  const note = totalsNote(totals);
  return (
    <>
      <Type variant="label" role="heading">
        {t('profile.lifetime')}
      </Type>
      <FigureRow
        figures={[
          { value: number(steps), label: t('common.steps'), note, testID: 'total-steps' },
          { value: distance(distanceM), label: distanceUnit, note, testID: 'total-distance' },
        ]}
      />
      <FigureRow
        figures={[
          { value: number(xp), label: t('common.xp'), testID: 'total-xp' },
          {
            value: number(sessionsCompleted),
            label: t('profile.sessions'),
            testID: 'total-sessions',
          },
        ]}
      />
    </>
  );
}
