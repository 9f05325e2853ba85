import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { isSecondTap } from '../Controls/doubleTap';

/** Dims what is behind an overlay. It takes taps but never the focus, so it is no `Tappable`. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={event => {
        // Or a browser would follow the touch with a click on whatever was underneath.
        event.preventDefault();
        if (!isSecondTap(event)) onPress();
      }}
    />
  );
}
