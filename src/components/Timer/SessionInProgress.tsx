import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../hooks/useStack';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { layout } from '../Common/layout';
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
