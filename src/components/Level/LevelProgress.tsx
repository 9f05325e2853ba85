import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useLevelStanding } from '../../hooks/useLevelStanding';
import { Emblem } from '../Art/Emblem';
import { ProgressBar } from '../Graphics/ProgressBar';
import { useCardStyle } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { LevelName } from './LevelName';
import { OpensLevels } from './OpensLevels';

/** The level and its bar, as a card. */
export function LevelProgress(): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { level, fraction, xpToNext } = useLevelStanding();
  return (
    <OpensLevels testID="level-card" style={[useCardStyle(), layout.row, styles.card]}>
      <Emblem level={level} size={48} />
      <View style={styles.bar}>
        <View style={layout.spread}>
          <LevelName variant="strong" />
          <Type variant="caption" testID="xp-to-go">
            {t('level.toGo', { xp: number(xpToNext) })}
          </Type>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
    </OpensLevels>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 13 }, bar: { flex: 1, gap: 8 } });
