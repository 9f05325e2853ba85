import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clockText } from '../../format/clockText';
import { useLive } from '../../hooks/useLive';
import { XP } from '../../rules/experience/xp';
import { space } from '../../theme';
import { Card } from '../Layout/Card';
import { Type } from '../Text/Type';

/** Further off, it counts whole minutes: a second ticking clock would only distract. */
const BY_THE_SECOND = 5 * 60;

export function BonusCountdown(): ReactElement {
  const { t } = useTranslation();
  const seconds =
    useLive(({ secToBonus }) =>
      secToBonus > BY_THE_SECOND ? Math.ceil(secToBonus / 60) * 60 : secToBonus,
    ) ?? 0;
  const time =
    seconds > BY_THE_SECOND
      ? t('common.minutes', { minutes: seconds / 60 })
      : clockText(seconds).replace(/^0/, '');
  return (
    <Type variant="strong" color="gold" testID="session-bonus" centred>
      {t(seconds > 0 ? 'session.bonusIn' : 'session.bonusEarned', { xp: XP.completionBonus, time })}
    </Type>
  );
}

export function XpSoFar(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.pill}>
      <Type variant="strong" color="accent" testID="session-xp">
        {t('session.xpSoFar', { xp: useLive(live => live.xp) ?? 0 })}
      </Type>
      <BonusCountdown />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 0,
    columnGap: space.tight,
    paddingVertical: 9,
    borderRadius: 22,
  },
});
