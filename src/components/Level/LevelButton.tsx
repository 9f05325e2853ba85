import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { useFormats } from '../../hooks/useFormats';
import { useLevelStanding } from '../../hooks/useLevelStanding';
import { space } from '../../theme';
import { Emblem } from '../Art/Emblem';
import { ProgressBar } from '../Graphics/ProgressBar';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { LevelName } from './LevelName';
import { xpToTarget } from './levelText';
import { OpensLevels } from './OpensLevels';

/** The level in the Timer's header. It fills its row, and takes a whole one for large text. */
export function LevelButton(): ReactElement {
  const standing = useLevelStanding();
  return (
    <OpensLevels
      testID="level-emblem"
      style={[layout.row, styles.button, useLargeText() && styles.wholeLine]}
    >
      <Emblem level={standing.level} size={50} />
      <View style={styles.words}>
        <LevelName variant="heading" testID="level-title" />
        <ProgressBar fraction={standing.fraction} />
        <Type variant="caption" testID="level-progress">
          {xpToTarget(standing, useFormats())}
        </Type>
      </View>
    </OpensLevels>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 0, gap: space.tight },
  wholeLine: { flexBasis: '100%' },
  words: { flex: 1, gap: 3 },
});
