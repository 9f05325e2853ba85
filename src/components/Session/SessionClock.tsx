import type { ReactElement } from 'react';
import { clockText } from '../../format/clockText';
import { sizeToFit } from '../../format/figureWidth';
import { useStageClock } from '../../hooks/useLive';
import { layout } from '../Layout/layout';
import { Type, type TypeProps } from '../Text/Type';
import { stageColor, type StatusProps } from './status';

/** Digits fill about half of a line. The rest would be a wide empty band at this size. */
const BLANK_EM = 0.22;

interface Fit extends TypeProps {
  width: number;
}

/** A figure as large as fits `width`. */
export function GiantFigure({ text, width, ...rest }: Fit & { text: string }): ReactElement {
  const size = sizeToFit(text, width);
  return (
    <Type
      variant="figure"
      size={size}
      style={[layout.untouchable, { marginVertical: -size * BLANK_EM }]}
      {...rest}
    >
      {text}
    </Type>
  );
}

export function SessionClock({ status, ...fit }: StatusProps & Fit): ReactElement {
  return (
    <GiantFigure
      text={clockText(useStageClock(clock => clock.clockSec) ?? 0)}
      role="timer"
      color={status.state === 'paused' ? 'secondary' : stageColor(status)}
      testID="session-clock"
      {...fit}
    />
  );
}
