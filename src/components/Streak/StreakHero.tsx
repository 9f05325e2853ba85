import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { isDayOff } from '../../rules/streak/daysOff';
import type { Streak } from '../../rules/streak/streak';
import { tierOf } from '../../rules/streak/tiers';
import { dayNumber, MINUTE_MS, windowOfDate } from '../../rules/time/calendar';
import { Flame } from '../Art/Flame';
import { Type } from '../Text/Type';

/** What to do about a day that is not counted yet. */
function Advice({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOff = isDayOff(useRecords().daysOff, dayNumber(useToday()));
  const minutesLeft = useAppState(({ today, region, now }) =>
    Math.ceil((windowOfDate(today, region.zone).to - now) / MINUTE_MS),
  );
  const whenAlive = isOff ? 'dayOff' : 'atRisk';
  const whenOut = streak.best > 0 ? 'broken' : 'begin';
  return (
    <Type testID="streak-advice" centred style={styles.advice}>
      {t(`streak.advice.${streak.days > 0 ? whenAlive : whenOut}`, {
        left: formats.duration(minutesLeft * 60),
        best: t('streak.dayCount', { count: streak.best, days: formats.number(streak.best) }),
      })}
    </Type>
  );
}

export function StreakHero({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { days, todayCounts, best } = streak;
  const tier = tierOf(days);
  const unlitTitle = t(best > 0 ? 'streak.freshStart' : 'streak.lightIt');
  return (
    <View style={styles.hero}>
      <Flame tier={tier} lit={todayCounts} size={116} testID="sheet-flame" />
      <Type variant="display" role="heading" centred>
        {days > 0 ? t('streak.title', { days: number(days) }) : unlitTitle}
      </Type>
      {days > 0 && (
        <Type color="secondary" centred>
          {t(`streak.tiers.${tier}`)} · {t(todayCounts ? 'streak.todayCounts' : 'streak.todayOpen')}
        </Type>
      )}
      {!todayCounts && <Advice streak={streak} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  advice: { marginTop: 8, marginBottom: 4 },
});
