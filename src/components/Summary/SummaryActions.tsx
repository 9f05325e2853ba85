import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import type { Session } from '../../model/session';
import { Button, ButtonRow } from '../Controls/Button';
import { ShareSessionButton } from './ShareSessionButton';

export function SummaryActions({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const { start, startBreak, closeSummary } = useActions();
  const lastPlan = useAppState(state => state.data.timer.lastPlan);
  const offersBreak = useSetting('walkingPadMode') && !sessions.at(-1)?.isBreak;
  return (
    <>
      <ButtonRow>
        <ShareSessionButton sessions={sessions} kind="secondary" />
        {offersBreak && (
          <Button
            kind="secondaryBreak"
            label={t('summary.takeBreak')}
            accessibilityHint={t('summary.breakHint')}
            testID="start-break"
            onPress={startBreak}
          />
        )}
        <Button
          kind="secondary"
          label={t('summary.startAnother')}
          testID="start-another"
          onPress={() => start(lastPlan)}
        />
      </ButtonRow>
      <Button label={t('summary.done')} testID="summary-done" onPress={closeSummary} />
    </>
  );
}
