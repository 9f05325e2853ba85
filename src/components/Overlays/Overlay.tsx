import { without } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { layout } from '../Layout/layout';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Their ids, from the lowest to the top one. */
const useOpenOverlays = create<string[]>(() => []);

/** Draws overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenOverlays(open => open.length > 0);
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

/** A portal rather than a native modal, because iOS drops one that opens as another closes. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const isOnTop = useOpenOverlays(open => open.at(-1) === id);
  const close = useEffectEvent(onClose);

  // The newest listener hears Back first, so each overlay listens only once, as it opens.
  useEffect(() => {
    useOpenOverlays.setState(open => [...open, id], true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      subscription.remove();
      useOpenOverlays.setState(open => without(open, id), true);
    };
  }, [id]);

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
