import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../hooks/useStack';
import type { SessionRef } from '../../model/session';
import { refOf } from '../../rules/session/finished';
import { Button, type ButtonKind } from '../Controls/Button';

interface Props {
  sessions: SessionRef[];
  kind: ButtonKind;
}

export function ShareSessionButton({ sessions, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Button
      kind={kind}
      icon="share-variant"
      label={t('common.share')}
      testID="summary-share"
      onPress={() => stack.navigate('Share', { card: 'session', sessions: sessions.map(refOf) })}
    />
  );
}
