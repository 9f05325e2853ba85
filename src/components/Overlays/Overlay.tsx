import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useOverlayPlace } from './openOverlays';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A portal rather than a native modal, because iOS drops one that opens as another closes. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { isOnTop } = useOverlayPlace();
  const close = useEffectEvent(onClose);

  // A dialog moves clear only of a keyboard that opens after it. Its own field takes focus later.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // The newest listener hears Back first, so each overlay listens only once, as it opens.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        aria-modal={isOnTop}
        aria-hidden={!isOnTop}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
