import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { radius } from '../../theme';
import { Type, useFontSize } from '../Text/Type';

export const TILE_ART = 50;

/** Gives each tile a third of a row. Large text needs a half, and so do four, to leave none alone. */
export function TilePlaces({ children }: { children: ReactNode }): ReactNode {
  const width = useLargeText() || Children.toArray(children).length === 4 ? '48%' : '33.3%';
  return Children.map(children, tile => tile && <View style={{ width }}>{tile}</View>);
}

interface WordsProps {
  /** They come last, so the whole picture is in sight once they are. */
  ref?: Ref<View>;
  title: string;
  caption: string;
  /** Sets what was just won apart from where the user stands. */
  isWon?: boolean;
}

export function TileWords({ ref, title, caption, isWon }: WordsProps): ReactElement {
  const size = useFontSize('caption');
  return (
    <View ref={ref} style={tileStyles.words}>
      <Type variant="strong" size={size + 1} centred>
        {title}
      </Type>
      <Type size={size - 1} color={isWon ? 'gold' : 'secondary'} centred>
        {caption}
      </Type>
    </View>
  );
}

export const tileStyles = StyleSheet.create({
  button: { alignItems: 'center', gap: 4, paddingHorizontal: 2, borderRadius: radius.pill },
  words: { alignSelf: 'stretch' },
});
