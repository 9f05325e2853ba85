import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export interface ArtProps {
  /** The side of the square, in points. */
  size: number;
  testID?: string;
}

/** Artwork is decorative, so screen readers pass it by. */
export function ArtFrame({ size, testID, children }: PropsWithChildren<ArtProps>): ReactElement {
  return (
    <View aria-hidden testID={testID} style={{ width: size, height: size }}>
      {children}
    </View>
  );
}
