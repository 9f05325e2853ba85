import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_POINTS = 16;

interface Control {
  name?: string;
  /** It takes one tap of a double tap, whatever is under the other. */
  once?: boolean;
}

/** A browser adds these to a press. */
interface Click {
  pointerType?: string;
  detail?: number;
}

let last: (Control & { at: number; x: number; y: number }) | null = null;

/** The second half of a double tap must not press what the first put under the finger. */
export function isSecondTap(event: GestureResponderEvent | undefined, control: Control): boolean {
  const touch: Partial<GestureResponderEvent['nativeEvent']> & Click = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no place, and so is never a second tap.
  const tap = { at: event?.timeStamp ?? 0, x: touch.pageX || NaN, y: touch.pageY || NaN };
  const isSingleClick = touch.pointerType === 'mouse' && touch.detail === 1;
  const isSecond =
    last !== null &&
    (last.once || (last.name !== control.name && !isSingleClick)) &&
    tap.at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP_POINTS;
  last = isSecond ? null : { ...control, ...tap };
  return isSecond;
}
