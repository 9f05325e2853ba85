import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useColors } from '../../contexts/ThemeContext';
import { useIsSideways } from '../../hooks/useIsSideways';
import { radius, size, space } from '../../theme';
import { layout } from '../Layout/layout';
import { cardSize, PIXELS_PER_UNIT } from './cardGrid';
import { ShareCard, type ShareCardProps } from './ShareCard';

/** The height that the rest of the screen takes. */
const SURROUNDINGS = { upright: 300, sideways: 76 };
const COPY_AND_SAVE = size.target + space.tight;
const LEAST_HEIGHT = 200;

type Props = Omit<ShareCardProps, 'unit'> & { description: string };

/** The very view that is captured, shrunk by its parent. A capture ignores a parent's transform. */
export function CardPreview({ description, ...card }: Props): ReactElement {
  const { cardSharer } = usePlatformServices();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { border } = useColors();
  const isSideways = useIsSideways();

  const unit = PIXELS_PER_UNIT / cardSharer.pixelsPerPoint();
  const full = cardSize(card.shape, unit);
  const taken = isSideways
    ? SURROUNDINGS.sideways
    : SURROUNDINGS.upright + (cardSharer.copy ? COPY_AND_SAVE : 0);
  const scale = Math.min(
    (Math.min(window.width / (isSideways ? 2 : 1), size.column) - 2 * space.gutter) / full.width,
    Math.max(LEAST_HEIGHT, window.height - top - bottom - taken) / full.height,
  );
  const shrunk = { width: full.width * scale, height: full.height * scale, borderColor: border };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID="card-preview"
      style={layout.centre}
    >
      <View aria-hidden style={[layout.centre, styles.frame, shrunk]}>
        <View collapsable={false} style={[full, { transform: [{ scale }] }]}>
          <ShareCard {...card} unit={unit} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.pill, borderWidth: 1, overflow: 'hidden' },
});
