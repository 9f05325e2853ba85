import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';

/** The library's own component would bring all of react-native-web into the launch. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span aria-hidden dir="ltr" translate="no" className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
