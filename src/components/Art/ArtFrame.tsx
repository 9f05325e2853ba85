import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pageMarks } from '../Layout/pageMarks';

export interface ArtProps {
  /** The side of the square, in points. */
  size: number;
  testID?: string;
}

interface FrameProps extends PropsWithChildren<ArtProps> {
  /** Hears of a touch or a click without taking it from a button around the frame. */
  onTouch?: () => void;
}

/** Artwork is decorative, so screen readers pass it by. */
export function ArtFrame({ size, testID, onTouch, children }: FrameProps): ReactElement {
  return (
    <View
      aria-hidden
      {...pageMarks.keepsColors}
      testID={testID}
      onTouchStart={onTouch}
      onPointerDown={onTouch}
      style={[onTouch && styles.touchable, { width: size, height: size }]}
    >
      {children}
    </View>
  );
}

// A press that began on a picture would be lost when the player took that picture's place.
const styles = StyleSheet.create({ touchable: { pointerEvents: 'box-only' } });
