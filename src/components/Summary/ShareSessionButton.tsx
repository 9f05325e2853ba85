import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../hooks/useStack';
import type { SessionRef } from '../../model/session';
import { Button, type ButtonKind } from '../Controls/Button';

interface Props {
  session: SessionRef;
  kind: ButtonKind;
}

export function ShareSessionButton({ session: { id, date }, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Button
      kind={kind}
      icon="share-variant"
      label={t('common.share')}
      testID="summary-share"
      onPress={() => stack.navigate('Share', { card: 'session', sessions: [{ id, date }] })}
    />
  );
}
