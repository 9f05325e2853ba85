import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { useStillMotion } from '../../hooks/useStillMotion';
import { useStreak } from '../../hooks/useStreak';
import { nextMilestone, tierOf } from '../../rules/streak/tiers';
import { Flame } from '../Art/Flame';
import { Card } from '../Layout/Card';
import { Glow } from '../Graphics/Glow';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { RollingText } from './RollingText';

const IGNITES_AFTER_MS = 600;

/** False for a moment, so that the flame can be seen to catch. It waits for any celebration. */
function useIgnition(ignites: boolean): boolean {
  const still = useStillMotion();
  const isCovered = useAppState(state => state.data.awards.unjudged.length > 0);
  const [hasCaught, setCaught] = useState(false);
  useEffect(() => {
    if (!ignites || isCovered) return;
    const timer = setTimeout(() => setCaught(true), IGNITES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ignites, isCovered]);
  return hasCaught || still || !ignites;
}

/** The streak on the Summary. The session that made its day count `ignites` it. */
export function StreakMoment({ ignites }: { ignites: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  const colors = useColors();
  const isFocused = useIsFocused();
  const { days, todayCounts } = useStreak();
  const hasCaught = useIgnition(ignites);
  if (days === 0) return null;

  const isLit = todayCounts && hasCaught;
  const shown = hasCaught ? days : days - 1;
  const milestone = nextMilestone(days);
  const whenCounted = milestone
    ? t('streak.moment.toMilestone', { count: milestone - days, milestone })
    : t('streak.moment.counted');
  return (
    <Card
      accessible
      testID="summary-streak"
      style={[layout.row, styles.card, isLit && { borderColor: colors.ember }]}
    >
      {isLit && <Glow color="warmGlow" x={0} reach={95} />}
      <Flame tier={tierOf(days)} lit={isLit} size={54} visible={isFocused} testID="summary-flame" />
      <View style={layout.fill}>
        <RollingText
          text={shown > 0 ? t('streak.title', { days: number(shown) }) : t('streak.moment.begins')}
        />
        <Type variant="caption">{todayCounts ? whenCounted : t('streak.moment.open')}</Type>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingVertical: 14 },
});
