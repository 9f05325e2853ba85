import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { levelTitle } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useStreak } from '../../hooks/useStreak';
import { levelStanding } from '../../rules/experience/levels';
import { tierOf } from '../../rules/streak/tiers';
import { radius, size, space } from '../../theme';
import { Emblem } from '../Art/Emblem';
import { Flame } from '../Art/Flame';
import { useCardStyle } from '../Layout/Card';
import { deferred } from '../Navigation/deferred';
import { layout } from '../Layout/layout';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Tappable } from '../Controls/Tappable';
import { Type } from '../Text/Type';

const StreakSheet = deferred(async () => (await import('../Streak/StreakSheet')).StreakSheet);
const LevelsSheet = deferred(async () => (await import('../Level/LevelsSheet')).LevelsSheet);

function LevelButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const xp = useAppState(state => state.data.progress.totalXp);
  const { level, fraction, xpToNext } = levelStanding(xp);
  return (
    <Tappable
      testID="level-emblem"
      accessibilityHint={t('level.showAll')}
      onPress={onPress}
      style={[styles.level, useLargeText() && styles.wholeLine]}
    >
      <Emblem level={level} size={50} />
      <View style={styles.levelText}>
        <Type variant="heading" testID="level-title">
          {levelTitle(level)}
        </Type>
        <ProgressBar fraction={fraction} />
        <Type variant="caption" testID="level-progress">
          {xpToNext === null
            ? t('level.withXp', { level, xp: number(xp) })
            : t('level.toNext', { xp: number(xpToNext), level: level + 1 })}
        </Type>
      </View>
    </Tappable>
  );
}

function StreakButton({ visible, onPress }: { visible: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { days, todayCounts } = useStreak();
  const status = t(todayCounts ? 'streak.todayCounts' : 'streak.todayOpen');
  return (
    <Tappable
      testID="streak-flame"
      aria-label={`${t('streak.title', { days: number(days) })}, ${status}`}
      onPress={onPress}
      style={[useCardStyle(), styles.streak]}
    >
      <Flame
        tier={tierOf(days)}
        lit={todayCounts}
        size={30}
        visible={visible}
        testID="header-flame"
      />
      <Type variant="heading" testID="streak-count">
        {number(days)}
      </Type>
    </Tappable>
  );
}

export function TimerHeader(): ReactElement {
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<'levels' | 'streak' | null>(null);
  const close = (): void => setSheet(null);
  if (sheet && !isFocused) close();
  return (
    <View style={[layout.tiles, styles.header]}>
      <LevelButton onPress={() => setSheet('levels')} />
      <StreakButton visible={isFocused && !sheet} onPress={() => setSheet('streak')} />
      {sheet === 'levels' && <LevelsSheet onClose={close} />}
      {sheet === 'streak' && <StreakSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  level: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
  },
  wholeLine: { flexBasis: '100%' },
  levelText: { flex: 1, gap: 4 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: size.target,
    borderRadius: radius.pill,
    paddingVertical: 4,
    paddingLeft: 8,
    paddingRight: 13,
  },
});
