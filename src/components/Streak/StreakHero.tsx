import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useIsSideways } from '../../hooks/useIsSideways';
import { useRecords, useToday } from '../../hooks/useRecords';
import { type Advice, adviceFor } from '../../rules/streak/prompts';
import type { Streak } from '../../rules/streak/streak';
import { tierOf } from '../../rules/streak/tiers';
import { MINUTE_MS, windowOfDate } from '../../rules/time/calendar';
import { space } from '../../theme';
import { Flame } from '../Art/Flame';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { DayAtStakeNote } from './DayAtStakeNote';

function AdviceLine({ advice }: { advice: Advice }): ReactElement {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const zone = useAppState(state => state.region.zone);
  const midnight = windowOfDate(useToday(), zone).to;
  const minutesLeft = useAppState(({ now }) => Math.ceil((midnight - now) / MINUTE_MS));
  return (
    <Type testID="streak-advice" centred>
      {t(`streak.advice.${advice}`, { left: duration(minutesLeft * 60) })}
    </Type>
  );
}

export function StreakHero({ streak }: { streak: Streak }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const advice = adviceFor(useRecords(), useToday());
  const { days, todayCounts, best } = streak;
  const flameSize = Math.round(clamp(useWindowDimensions().height / 9, 52, days > 0 ? 108 : 80));
  const isSideways = useIsSideways();
  const tier = tierOf(days);

  const [title, standing] =
    days > 0
      ? [
          t('streak.title', { days: number(days) }),
          `${t(`streak.tiers.${tier}`)} · ${t(todayCounts ? 'streak.todayCounts' : 'streak.todayOpen')}`,
        ]
      : [
          t('streak.none'),
          t('streak.yourBest', { best: t('streak.dayCount', { count: best, days: number(best) }) }),
        ];
  return (
    <View style={[styles.hero, days > 0 && !isSideways && styles.headroom]}>
      <View style={[layout.centre, isSideways && styles.sideBySide]}>
        <Flame tier={tier} lit={todayCounts} size={flameSize} testID="sheet-flame" />
        <View aria-live="polite" style={layout.shrink}>
          <Type variant="display" role="heading" centred testID="streak-title">
            {best > 0 ? title : t('streak.lightIt')}
          </Type>
          {best > 0 && (
            <Type color="secondary" centred>
              {standing}
            </Type>
          )}
        </View>
      </View>
      {advice && <AdviceLine advice={advice} />}
      <DayAtStakeNote centred />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6 },
  // The flame leaps above its frame as it catches.
  headroom: { paddingTop: 8 },
  sideBySide: { flexDirection: 'row', gap: space.gap },
});
