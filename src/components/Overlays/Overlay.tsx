import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { layout } from '../Layout/layout';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

const useOpenOverlays = create(() => 0);

/** Draws overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <View aria-hidden={useOpenOverlays() > 0} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

/** A portal rather than a native modal, because iOS drops one that opens as another closes. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  useEffect(() => {
    useOpenOverlays.setState(open => open + 1);
    return () => useOpenOverlays.setState(open => open - 1);
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
