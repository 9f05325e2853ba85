import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import { Button } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { RunningStrip } from '../Session/BlockStrip';
import { MiniTimer } from '../Session/MiniTimer';
import { SessionClock } from '../Session/SessionClock';
import { stageName, whatComesNext } from '../Session/stageText';
import type { StatusProps } from '../Session/status';
import { mainControl } from '../Session/timerControls';
import { Type } from '../Text/Type';

/** Takes the planner's place while the timer runs behind the tabs. */
export function SessionInProgress({
  status,
  width,
}: StatusProps & { width: number }): ReactElement {
  const control = mainControl(status, useActions());
  return (
    <Card>
      <MiniTimer control={{ ...control, kind: 'secondary', testID: 'timer-control' }}>
        <SessionClock status={status} width={width * 0.58} testID="time-left" />
        <Type variant="caption">{`${stageName(status)} · ${whatComesNext(status, useFormats())}`}</Type>
      </MiniTimer>
      <RunningStrip status={status} width={width} />
    </Card>
  );
}

export function ReturnButton({ testID }: { testID: string }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Button
      icon="timer-outline"
      label={t('timer.backToSession')}
      testID={testID}
      onPress={() => stack.navigate('ActiveSession')}
    />
  );
}
