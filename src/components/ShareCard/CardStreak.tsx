import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { tierOf } from '../../rules/streak/tiers';
import { StillFlame } from '../Art/StillFlame';
import { useCard } from './cardGrid';
import { CardRow, CardText } from './CardParts';

/** The streak in small, on the cards that are about something else. */
export function CardStreak({ days }: { days: number }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  return (
    <CardRow gap={3}>
      <StillFlame tier={tierOf(days)} lit={days > 0} size={22 * useCard().unit} />
      <CardText variant="strong" size={14}>
        {days > 0 ? t('streak.title', { days: number(days) }) : t('share.noStreak')}
      </CardText>
    </CardRow>
  );
}
