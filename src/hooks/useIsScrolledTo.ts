import { type Ref, useContext, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { ScrollFrameContext } from '../components/Layout/scrollEdges';

export interface ScrolledTo {
  ref: Ref<View>;
  isScrolledTo: boolean;
}

/** Whether any of the view that takes `ref` is in sight. */
export function useIsScrolledTo(): ScrolledTo {
  const ref = useRef<View>(null);
  const scroll = useContext(ScrollFrameContext);
  const [isScrolledTo, setScrolledTo] = useState(true);
  useEffect(() => {
    function look(): void {
      if (!scroll?.frame.current) return;
      // This leaves out how far the content is scrolled, and any transition that is under way.
      ref.current?.measureLayout(scroll.frame.current, (_left, top, _width, height) =>
        setScrolledTo(scroll.shows(top, height)),
      );
    }
    look();
    return scroll?.hasMore.subscribe(look);
  }, [scroll]);
  return { ref, isScrolledTo };
}
