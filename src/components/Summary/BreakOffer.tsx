import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useCardStyle } from '../Layout/Card';
import { LinkRow } from '../Controls/LinkRow';

export function BreakOffer(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="coffee-outline"
      label={t('summary.break.offer')}
      detail={t('summary.break.detail')}
      testID="start-break"
      onPress={useActions().startBreak}
      style={[useCardStyle(), { paddingVertical: 12 }]}
    />
  );
}
