import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../contexts/StoreContext';
import type { Session } from '../../model/session';
import { Button, ButtonRow } from '../Controls/Button';
import { ShareSessionButton } from './ShareSessionButton';

export function SummaryActions({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { start, closeSummary } = useActions();
  const lastPlan = useAppState(state => state.data.timer.lastPlan);
  return (
    <>
      <ButtonRow>
        <ShareSessionButton session={session} kind="secondary" />
        <Button
          kind="secondary"
          icon="restart"
          label={t('summary.startAnother')}
          testID="start-another"
          onPress={() => start(lastPlan)}
        />
      </ButtonRow>
      <Button label={t('summary.done')} testID="summary-done" onPress={closeSummary} />
    </>
  );
}
