import type { ViewProps } from 'react-native';

export interface SliderMoves {
  /** An infinite step goes to that end. */
  step(by: number): void;
  open(): void;
}

/** A phone's screen reader moves a slider with a swipe up or down. */
export const sliderProps = ({ step, open }: SliderMoves): ViewProps => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
  onAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') open();
    else step(actionName === 'increment' ? 1 : -1);
  },
  // VoiceOver's double tap, which would otherwise touch the bar in the middle.
  onAccessibilityTap: open,
});
