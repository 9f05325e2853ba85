import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { Button } from '../Controls/Button';
import { LinkRow } from '../Controls/LinkRow';
import { useCardStyle } from '../Layout/Card';

/** A session that ran to its cap wins nothing until this is answered, or the Summary is closed. */
export function ForgottenQuestion({ onEdit }: { onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[useCardStyle(), { borderColor: useColors().gold, paddingVertical: 12, gap: 8 }]}>
      <LinkRow
        icon="timer-edit-outline"
        tint="gold"
        label={t('summary.forgotten.title')}
        detail={t('summary.forgotten.detail')}
        testID="stopped-earlier"
        onPress={onEdit}
      />
      <Button
        kind="secondary"
        label={t('summary.forgotten.no')}
        testID="keep-whole-session"
        onPress={useActions().keepWholeSession}
      />
    </View>
  );
}
