import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../Controls/LinkRow';
import { useCardStyle } from '../Layout/Card';

export function FewStepsOffer({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="shoe-print"
      tint="gold"
      label={t('summary.fewSteps.title')}
      detail={t('summary.fewSteps.detail')}
      testID="offer-correction"
      onPress={onPress}
      style={useCardStyle()}
    />
  );
}
