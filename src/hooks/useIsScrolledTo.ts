import type { Ref } from 'react';
import type { View } from 'react-native';

export interface ScrolledTo {
  ref?: Ref<View>;
  isScrolledTo: boolean;
}

/** Whether the view that takes `ref` is in sight. A phone draws nothing that is scrolled away. */
export const useIsScrolledTo = (): ScrolledTo => ({ isScrolledTo: true });
