import { createContext, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { space } from '../../theme';

/** Less than this beyond an edge is only padding. */
const SLACK = space.gutter;

export type Edge = 'top' | 'bottom';

export type ScrollWatchers = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>
>;

export interface ScrollEdges {
  /** Whether there is more content beyond each edge. It is set at every scroll and layout. */
  hasMore: StoreApi<Record<Edge, boolean>>;
  /** Whether any of this stretch of the content is in view. */
  shows(top: number, height: number): boolean;
  watchers: ScrollWatchers;
}

type ScrollFrame = ScrollEdges & { frame: RefObject<View | null> };

/** The scroll view that a component is in. */
export const ScrollFrameContext = createContext<ScrollFrame | null>(null);

/** Follows a scroll view outside React's state, so that scrolling never renders its content. */
export function watchScrollEdges(): ScrollEdges {
  const hasMore = createStore(() => ({ top: false, bottom: false }));
  const lengths = { offset: 0, frame: 0, content: 0 };
  function measure(change: Partial<typeof lengths>): void {
    const { offset, frame, content } = Object.assign(lengths, change);
    hasMore.setState({
      top: offset > SLACK,
      bottom: frame > 0 && content - frame - offset > SLACK,
    });
  }
  return {
    hasMore,
    shows: (top, height) => top < lengths.offset + lengths.frame && top + height > lengths.offset,
    watchers: {
      onLayout: event => measure({ frame: event.nativeEvent.layout.height }),
      onContentSizeChange: (_, content) => measure({ content }),
      onScroll: event => measure({ offset: event.nativeEvent.contentOffset.y }),
    },
  };
}
