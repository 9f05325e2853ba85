import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useLevelStanding } from '../../hooks/useLevelStanding';
import { Emblem } from '../Art/Emblem';
import { ProgressBar } from '../Graphics/ProgressBar';
import { levelTarget, tomatoCount } from '../Level/levelText';
import { OpensLevels } from '../Level/OpensLevels';
import { Type } from '../Text/Type';
import { TILE_ART, tileStyles, TileWords } from './Tile';

/** How far it is to the next level or Golden Tomato. */
export function LevelTile(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const standing = useLevelStanding();
  return (
    <OpensLevels testID="level-tile" style={tileStyles.button}>
      <View style={styles.art}>
        <Emblem level={standing.level} size={TILE_ART} />
        {standing.goldenTomatoes > 0 && (
          <Type variant="strong" color="gold">
            {tomatoCount(standing.goldenTomatoes, formats)}
          </Type>
        )}
      </View>
      <TileWords
        title={t('common.xpAmount', { xp: formats.number(standing.xpToNext) })}
        caption={levelTarget(standing)}
      />
      <View style={styles.bar}>
        <ProgressBar fraction={standing.fraction} height={4} />
      </View>
    </OpensLevels>
  );
}

const styles = StyleSheet.create({
  art: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 60 },
});
