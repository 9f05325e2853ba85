import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import type { BadgeStanding } from '../../rules/badges/standing';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Type, useFontSize } from '../Text/Type';
import { badgeProgressText } from './badgeText';

interface Props {
  standing: BadgeStanding;
  large?: boolean;
}

/** The day on which a badge was won, or how far along it is. */
export function BadgeStatus({ standing, large }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const size = useFontSize(large ? 'body' : 'label');
  const { wonOn, current, target } = standing;
  if (wonOn !== null) {
    return (
      <Type size={size} color="gold" centred>
        {t('badges.unlockedOn', { date: formats.date(wonOn, 'date').replace(/ /g, '\u00a0') })}
      </Type>
    );
  }
  return (
    <>
      <ProgressBar fraction={current / target} height={large ? 8 : 5} />
      <Type size={size} color="secondary" centred>
        {badgeProgressText(standing, formats)}
      </Type>
    </>
  );
}
