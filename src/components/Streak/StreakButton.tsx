import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { useGap, useStreak } from '../../hooks/useStreak';
import { tierOf } from '../../rules/streak/tiers';
import { radius, size } from '../../theme';
import { Flame } from '../Art/Flame';
import { Tappable } from '../Controls/Tappable';
import { useCardStyle } from '../Layout/Card';
import { deferred } from '../Navigation/deferred';
import { Type } from '../Text/Type';

const StreakSheet = deferred(async () => (await import('./StreakSheet')).StreakSheet);

/** It alone follows the focus, so that covering the Timer renders nothing else. */
function HeaderFlame({ visible, ...rest }: ComponentProps<typeof Flame>): ReactElement {
  return <Flame {...rest} visible={useIsFocused() && visible} />;
}

/** The flame and its count, which open the streak's sheet. A dot says that a question waits there. */
export function StreakButton(): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const colors = useColors();
  const { days, todayCounts } = useStreak();
  const hasQuestion = useGap() !== null;
  const [isOpen, setOpen] = useState(false);

  const name = [
    t('streak.title', { days: number(days) }),
    t(todayCounts ? 'streak.todayCounts' : 'streak.todayOpen'),
    ...(hasQuestion ? [t('streak.gap.waiting')] : []),
  ];
  return (
    <>
      <Tappable
        testID="streak-flame"
        aria-label={name.join(', ')}
        onPress={() => setOpen(true)}
        style={[useCardStyle(), styles.pill]}
      >
        <HeaderFlame
          tier={tierOf(days)}
          lit={todayCounts}
          size={30}
          visible={!isOpen}
          testID="header-flame"
        />
        <Type variant="heading" testID="streak-count">
          {number(days)}
        </Type>
        {hasQuestion && (
          <View
            testID="streak-question-mark"
            style={[styles.dot, { backgroundColor: colors.streak, borderColor: colors.background }]}
          />
        )}
      </Tappable>
      {isOpen && <StreakSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: size.target,
    borderRadius: radius.pill,
    paddingVertical: 4,
    paddingLeft: 8,
    paddingRight: 13,
  },
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 15,
    height: 15,
    borderRadius: 8,
    borderWidth: 2,
  },
});
