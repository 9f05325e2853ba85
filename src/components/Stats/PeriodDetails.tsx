import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import type { Totals } from '../../model/history';
import { hasActivity, type Period } from '../../rules/history/periods';
import { focusShares } from '../../rules/stats/focusShares';
import { EmptyState } from '../Feedback/EmptyState';
import { AddWalkButton } from './AddWalkButton';
import { FocusByLabel } from './FocusByLabel';
import { StepsChart } from './StepsChart';

interface Props {
  period: Period;
  totals: Totals;
  onOpen(period: Period): void;
}

export function PeriodDetails({ period, totals, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const shares = focusShares(useRecords(), period);
  return (
    <>
      {shares.length > 0 && <FocusByLabel shares={shares} />}
      {totals.steps > 0 && <StepsChart period={period} onOpen={onOpen} />}
      {!hasActivity(totals) && (
        <EmptyState icon="chart-bar" title={t('stats.empty')} message={t('stats.emptyAdvice')} />
      )}
      {period.unit === 'day' && <AddWalkButton date={period.first} />}
    </>
  );
}
