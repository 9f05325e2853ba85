import { createRef, type ReactElement, type ReactNode, useState } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../contexts/ThemeContext';
import { Gradient } from '../Graphics/Gradient';
import { Icon } from '../Text/Icon';
import { layout } from './layout';
import {
  type Edge,
  type ScrollEdges,
  ScrollFrameContext,
  type ScrollWatchers,
  watchScrollEdges,
} from './scrollEdges';

const SCROLL_EVENT_MS = 16;
/** Opacities in hex, from the edge inwards. */
const FADE = ['FF', 'D9', '00'];

type Surface = 'background' | 'card';

interface EdgeProps extends Pick<ScrollEdges, 'hasMore'> {
  edge: Edge;
  surface: Surface;
}

function EdgeCue({ edge, surface, hasMore }: EdgeProps): ReactElement | null {
  const colors = useColors();
  if (!useStore(hasMore, more => more[edge])) return null;
  return (
    <View testID={`more-at-${edge}`} style={[layout.untouchable, styles.cue, styles[edge]]}>
      <Gradient downwards colors={FADE.map(alpha => colors[surface] + alpha)} style={styles.fade} />
      <View style={[styles.arrow, { backgroundColor: colors.raised }]}>
        <Icon name="chevron-up" size={16} />
      </View>
    </View>
  );
}

interface CueProps {
  /** The colour behind the content. */
  surface?: Surface;
  style?: StyleProp<ViewStyle>;
}

interface ListProps extends CueProps {
  /** For a caller that follows the edges too. */
  edges?: ScrollEdges;
  children(watchers: ScrollWatchers): ReactNode;
}

/** Marks each edge of a list that has more beyond it. The list takes the given props. */
export function ScrollCue({
  surface = 'background',
  style,
  edges,
  children,
}: ListProps): ReactElement {
  const [scroll] = useState(() => ({ ...(edges ?? watchScrollEdges()), frame: createRef<View>() }));
  const { frame, hasMore, watchers } = scroll;
  return (
    <View ref={frame} style={[layout.grow, layout.shrink, style]}>
      <ScrollFrameContext value={scroll}>{children(watchers)}</ScrollFrameContext>
      <EdgeCue edge="top" surface={surface} hasMore={hasMore} />
      <EdgeCue edge="bottom" surface={surface} hasMore={hasMore} />
    </View>
  );
}

/** A scroll view that shows that it scrolls. */
export function Scroller(
  props: CueProps & Omit<ScrollViewProps, keyof ScrollWatchers>,
): ReactElement {
  const { surface, style, ...rest } = props;
  return (
    <ScrollCue surface={surface} style={style}>
      {watchers => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_EVENT_MS}
          {...watchers}
          {...rest}
        />
      )}
    </ScrollCue>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', left: 0, right: 0, height: 28, alignItems: 'center' },
  top: { top: 0 },
  bottom: { bottom: 0, transform: [{ scaleY: -1 }] },
  arrow: { marginTop: 2, paddingHorizontal: 9, borderRadius: 8 },
  fade: { position: 'absolute', inset: 0 },
});
