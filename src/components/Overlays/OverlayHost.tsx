import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layout } from '../Layout/layout';
import { useIsCovered } from './openOverlays';

/** Draws overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useIsCovered();
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}
