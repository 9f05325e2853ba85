import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { useRecords, useToday } from '../../hooks/useRecords';
import { isDaysOffOfferDue } from '../../rules/streak/prompts';
import { QuestionCard } from '../Summary/QuestionCard';
import { Type } from '../Text/Type';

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
    <QuestionCard
      title={t('streak.daysOff.offer')}
      detail={t('streak.daysOff.offerDetail')}
      yes={{
        label: t('streak.daysOff.accept'),
        testID: 'days-off-accept',
        onPress: () => choose(true),
      }}
      no={{
        label: t('streak.daysOff.decline'),
        testID: 'days-off-decline',
        onPress: () => choose(false),
      }}
      testID="days-off-offer"
    />
  ) : null;
}
