import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP = { ms: 400, points: 24 };

/** A browser counts the clicks in `detail`, which is 0 when no pointer made the press. */
type Press = Partial<GestureResponderEvent['nativeEvent']> & { detail?: number };

let last: { at: number; x: number; y: number; repeats: boolean } | null = null;

/**
 * The second half of a double tap presses nothing: not the same control, nor what the first half
 * put under the finger. It counts only if both halves land on a control that `repeats`.
 */
export function isSecondTap(event: GestureResponderEvent | undefined, repeats = false): boolean {
  const { pageX: x, pageY: y, detail }: Press = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no place, and so is never a second tap.
  if (!event || !x || !y || detail === 0) return false;
  const isSecond =
    last !== null &&
    !(repeats && last.repeats) &&
    Math.abs(event.timeStamp - last.at) < DOUBLE_TAP.ms &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points;
  if (!isSecond) last = { at: event.timeStamp, x, y, repeats };
  return isSecond;
}
