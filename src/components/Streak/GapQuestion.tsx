import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import type { Gap } from '../../rules/streak/gap';
import { size } from '../../theme';
import { Button, ButtonRow } from '../Controls/Button';
import { Tappable } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';
import { EmberCard } from './EmberCard';
import { useDayNames } from './useDayNames';

const WORDINGS = ['oneDay', 'twoDays'] as const;

interface Props {
  gap: Gap;
  onWalked(date: string): void;
}

export function GapQuestion({ gap: { dates, streakDays }, onWalked }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { weekdayOrDate } = useDayNames();
  const { markGapOff, dismissGap } = useActions();
  const [first] = dates;
  const names = { first: weekdayOrDate(first), last: weekdayOrDate(dates.at(-1) ?? first, first) };
  return (
    <EmberCard testID="mend-question">
      <View style={styles.words}>
        <Type variant="heading" role="heading" style={styles.question}>
          {t(`streak.gap.${WORDINGS[dates.length - 1] ?? 'manyDays'}`, names)}
        </Type>
        <Type variant="caption">
          {t('streak.gap.promise', { count: dates.length, days: number(streakDays) })}
        </Type>
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          icon="weather-night"
          label={t('streak.gap.wasOff')}
          testID="mend-off"
          onPress={markGapOff}
        />
        <Button
          kind="secondary"
          icon="walk"
          label={t('streak.gap.walked')}
          testID="mend-walked"
          onPress={() => onWalked(first)}
        />
      </ButtonRow>
      <Tappable
        aria-label={t('streak.gap.dismiss')}
        testID="mend-dismiss"
        onPress={dismissGap}
        style={[layout.centre, styles.dismiss]}
      >
        <Icon name="close" size={18} color="secondary" />
      </Tappable>
    </EmberCard>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  question: { marginRight: 22 },
  dismiss: {
    position: 'absolute',
    top: 2,
    right: 0,
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
  },
});
