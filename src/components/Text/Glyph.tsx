import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';

export interface GlyphProps {
  name: ComponentProps<typeof MaterialDesignIcons>['name'];
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  const box = { width: size, height: size, fontSize: size, lineHeight: size, color };
  return <MaterialDesignIcons aria-hidden name={name} style={box} />;
}
