import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../model/session';
import { hasFewSteps } from '../../rules/summary/outing';
import { LinkRow } from '../Controls/LinkRow';
import { useCardStyle } from '../Layout/Card';

interface Props {
  sessions: Session[];
  onEdit(): void;
}

/** Offers the correction where hardly any steps were counted. */
export function FewStepsOffer({ sessions, onEdit }: Props): ReactElement | null {
  const { t } = useTranslation();
  const card = useCardStyle();
  if (!sessions.some(hasFewSteps)) return null;
  return (
    <LinkRow
      icon="shoe-print"
      tint="gold"
      label={t('summary.fewSteps.title')}
      detail={t('summary.fewSteps.detail')}
      testID="offer-correction"
      onPress={onEdit}
      style={card}
    />
  );
}
