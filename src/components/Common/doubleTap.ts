import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_POINTS = 16;

interface Tap {
  at: number;
  x: number;
  y: number;
}

let firstTap: Tap | null = null;

/** A press from a keyboard or a screen reader has no place, and so is never a second tap. */
const tapOf = (event?: Partial<GestureResponderEvent>): Tap => ({
  at: Date.now(),
  x: event?.nativeEvent?.pageX || NaN,
  y: event?.nativeEvent?.pageY || NaN,
});

export function expectSecondTap(event?: GestureResponderEvent): void {
  firstTap = tapOf(event);
}

export function isSecondTap(event?: GestureResponderEvent): boolean {
  const [first, tap] = [firstTap, tapOf(event)];
  firstTap = null;
  return (
    first !== null &&
    Math.abs(tap.at - first.at) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - first.x, tap.y - first.y) < DOUBLE_TAP_POINTS
  );
}
