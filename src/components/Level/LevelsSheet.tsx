import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useLevelStanding } from '../../hooks/useLevelStanding';
import { useStack } from '../../hooks/useStack';
import { TOP_LEVEL } from '../../rules/experience/levels';
import type { Achievement } from '../../rules/sharing/cardRequest';
import { GoldenTomato } from '../Art/GoldenTomato';
import { Tappable } from '../Controls/Tappable';
import { Glow } from '../Graphics/Glow';
import { ProgressBar } from '../Graphics/ProgressBar';
import { useCardStyle } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Sheet } from '../Overlays/Sheet';
import { Type } from '../Text/Type';
import { LevelCell } from './LevelCell';
import { LevelName } from './LevelName';
import { xpToTarget } from './levelText';

function GoldenHarvest({ onShare }: { onShare(): void }): ReactElement {
  const { t } = useTranslation();
  const standing = useLevelStanding();
  return (
    <Tappable
      testID="golden-harvest"
      accessibilityHint={t('rewards.shareCard')}
      onPress={onShare}
      style={[useCardStyle(), layout.row, styles.harvest]}
    >
      <Glow color="warmGlow" x={10} reach={80} />
      <GoldenTomato size={84} />
      <View style={styles.words}>
        <LevelName variant="heading" />
        <ProgressBar fraction={standing.fraction} />
        <Type variant="caption">{xpToTarget(standing, useFormats())}</Type>
      </View>
    </Tappable>
  );
}

export function LevelsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const stack = useStack();
  const totalXp = useAppState(state => state.data.progress.totalXp);
  const { level, goldenTomatoes } = useLevelStanding();

  function share(achievement: Achievement): void {
    onClose();
    stack.navigate('Share', { card: 'milestone', achievement });
  }
  const latestTomato: Achievement =
    goldenTomatoes > 1
      ? { kind: 'goldenTomato', value: goldenTomatoes }
      : { kind: 'level', value: TOP_LEVEL };

  return (
    <Sheet label={t('level.sheetTitle')} title={t('level.sheetTitle')} onClose={onClose}>
      <Type color="secondary">{t('level.standing', { level, xp: number(totalXp) })}</Type>
      {goldenTomatoes > 0 && <GoldenHarvest onShare={() => share(latestTomato)} />}
      <View style={layout.tiles}>
        {range(1, TOP_LEVEL + 1).map(value => (
          <LevelCell
            key={value}
            level={value}
            reached={level}
            onShare={() => share({ kind: 'level', value })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  harvest: { overflow: 'hidden', paddingVertical: 8, paddingLeft: 8 },
  words: { flex: 1, gap: 6 },
});
