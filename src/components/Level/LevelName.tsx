import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelTitle } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useLevelStanding } from '../../hooks/useLevelStanding';
import { layout } from '../Layout/layout';
import { Type, type TypeProps } from '../Text/Type';
import { tomatoCount } from './levelText';

/** The user's title, and at the top level how many Golden Tomatoes they have. */
export function LevelName({
  variant,
  testID,
}: Pick<TypeProps, 'variant' | 'testID'>): ReactElement {
  const formats = useFormats();
  const { level, goldenTomatoes } = useLevelStanding();
  return (
    <View style={[layout.shrink, styles.name]}>
      <Type variant={variant} testID={testID} style={layout.shrink}>
        {levelTitle(level)}
      </Type>
      {goldenTomatoes > 0 && (
        <Type variant={variant} color="gold" testID="golden-count">
          {tomatoCount(goldenTomatoes, formats)}
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
