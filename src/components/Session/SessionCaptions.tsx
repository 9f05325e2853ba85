import type { ReactElement } from 'react';
import { useFormats } from '../../hooks/useFormats';
import { Type, type TypeProps } from '../Text/Type';
import { stageTitle, whatComesNext } from './stageText';
import type { StatusProps } from './status';

export function SessionTitle({ status }: StatusProps): ReactElement {
  return (
    <Type
      variant="label"
      role="heading"
      aria-live="polite"
      color={status.stage.kind === 'round' ? 'secondary' : 'break'}
      testID="session-title"
      centred
    >
      {stageTitle(status)}
    </Type>
  );
}

export function ComingUp({ status, ...text }: StatusProps & TypeProps): ReactElement {
  const pausedLook = status.state === 'paused' && ({ color: 'gold' } as const);
  return (
    <Type color="secondary" testID="coming-up" centred {...text} {...pausedLook}>
      {whatComesNext(status, useFormats())}
    </Type>
  );
}
