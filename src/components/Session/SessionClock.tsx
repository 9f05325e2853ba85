import type { ReactElement } from 'react';
import { clockText } from '../../format/clockText';
import { sizeToFit } from '../../format/figureWidth';
import { useIsPaused, useStageClock } from '../../hooks/useLive';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

/** Digits fill about half of a line. The rest would be a wide empty band at this size. */
const BLANK_EM = 0.22;

/** As large as fits `width`. */
export function SessionClock({ width }: { width: number }): ReactElement {
  const text = clockText(useStageClock(clock => clock.clockSec) ?? 0);
  const size = sizeToFit(text, width);
  return (
    <Type
      variant="figure"
      role="timer"
      size={size}
      color={useIsPaused() ? 'secondary' : 'accent'}
      testID="session-clock"
      style={[layout.untouchable, { marginVertical: -size * BLANK_EM, alignSelf: 'center' }]}
    >
      {text}
    </Type>
  );
}
