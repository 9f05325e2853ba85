import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { levelTitle } from '../../format/labels';
import { useCountUp } from '../../hooks/useCountUp';
import { useFormats } from '../../hooks/useFormats';
import { levelStanding } from '../../rules/experience/levels';
import { Emblem } from '../Art/Emblem';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Type } from '../Text/Type';

/** The level and its bar, which fills by the XP just `gained`. */
export function LevelProgress({ gained = 0 }: { gained?: number }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const totalXp = useAppState(state => state.data.progress.totalXp);
  const xp = useCountUp(Math.max(0, totalXp - gained), totalXp);
  const { level, fraction, xpToNext } = levelStanding(xp);
  return (
    <Card accessible style={[layout.row, styles.card]}>
      <Emblem level={level} size={48} />
      <View style={styles.bar}>
        <View style={layout.spread}>
          <Type variant="strong" style={layout.shrink}>
            {levelTitle(level)}
          </Type>
          <Type variant="caption" testID="xp-to-go">
            {xpToNext === null ? t('level.top') : t('level.toGo', { xp: number(xpToNext) })}
          </Type>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 13 }, bar: { flex: 1, gap: 8 } });
