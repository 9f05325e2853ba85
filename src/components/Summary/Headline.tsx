import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizeToFit } from '../../format/figureWidth';
import { useFormats } from '../../hooks/useFormats';
import type { ThemeColor } from '../../theme';
import { Type } from '../Text/Type';

/** What the narrowest phone leaves between its gutters. */
const ROOM = 284;

interface Props {
  outcome: string;
  xp: number;
  size: number;
  /** For both lines, as on a picture. */
  color?: ThemeColor;
}

export function Headline({ outcome, xp, size, color }: Props): ReactElement {
  const { t } = useTranslation();
  const gain = t('common.xpGain', { xp: useFormats().number(xp) });
  return (
    <>
      <Type variant="label" role="heading" color={color} testID="summary-outcome" centred>
        {outcome}
      </Type>
      <Type
        variant="display"
        size={sizeToFit(gain, ROOM, size)}
        color={color ?? 'accent'}
        testID="summary-xp"
        centred
      >
        {gain}
      </Type>
    </>
  );
}
