import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The reduced-motion setting. Everything is still until the system has answered. */
export const useStillMotion = create<boolean>(set => {
  const follow = (still: boolean): void => set(still, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return true;
});
