import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useRecords, useToday } from '../../hooks/useRecords';
import { isDaysOffOfferDue } from '../../rules/streak/prompts';
import { Button, ButtonRow } from '../Controls/Button';
import { Type } from '../Text/Type';
import { EmberCard } from './EmberCard';

export function DaysOffOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const isDue = isDaysOffOfferDue(useRecords(), useToday());
  const [answer, setAnswer] = useState<'accepted' | 'declined'>();

  function choose(daysOff: boolean): void {
    setAnswer(daysOff ? 'accepted' : 'declined');
    void updateSettings({ daysOff });
  }

  if (answer) {
    return (
      <Type variant="caption" role="alert" centred testID="days-off-answer">
        {t(`streak.daysOff.${answer}`)}
      </Type>
    );
  }
  return isDue ? (
    <EmberCard testID="days-off-offer">
      <View>
        <Type variant="strong">{t('streak.daysOff.offer')}</Type>
        <Type variant="caption">{t('streak.daysOff.offerDetail')}</Type>
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('streak.daysOff.accept')}
          testID="days-off-accept"
          onPress={() => choose(true)}
        />
        <Button
          kind="secondary"
          label={t('streak.daysOff.decline')}
          testID="days-off-decline"
          onPress={() => choose(false)}
        />
      </ButtonRow>
    </EmberCard>
  ) : null;
}
