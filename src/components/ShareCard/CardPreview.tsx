import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../contexts/ThemeContext';
import { radius, size, space } from '../../theme';
import { layout } from '../Layout/layout';
import { cardPoints } from './cardGrid';
import { ShareCard, type ShareCardProps } from './ShareCard';

/** The height of the screen's header and controls. */
const SURROUNDINGS = 380;
const LEAST_HEIGHT = 232;

/** The very view that is captured, shrunk by its parent. A capture ignores a parent's transform. */
export function CardPreview({
  description,
  ...card
}: ShareCardProps & { description: string }): ReactElement {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { border } = useColors();
  const full = cardPoints(card.setting);
  const scale = Math.min(
    (Math.min(window.width, size.column) - 2 * space.gutter) / full.width,
    Math.max(LEAST_HEIGHT, window.height - top - bottom - SURROUNDINGS) / full.height,
  );
  const shrunk = { width: full.width * scale, height: full.height * scale, borderColor: border };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID="card-preview"
      style={[layout.centre, styles.stage]}
    >
      <View aria-hidden style={[layout.centre, styles.frame, shrunk]}>
        <View collapsable={false} style={[full, { transform: [{ scale }] }]}>
          <ShareCard {...card} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  frame: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
});
