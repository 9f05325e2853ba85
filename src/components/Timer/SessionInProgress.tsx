import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../hooks/useStack';
import { Button } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { EndTime, SessionTitle } from '../Session/SessionCaptions';

/** Takes the chooser's place while a session runs behind the tabs. */
export function SessionInProgress(): ReactElement {
  return (
    <Card style={layout.centre}>
      <SessionTitle />
      <EndTime variant="title" color="accent" />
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
