import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

function keepUntranslated(element: unknown): void {
  if (element instanceof HTMLElement) element.translate = false;
}

/** The library's own component would bring all of react-native-web into the launch. */
export function Glyph({
  name,
  style,
  ...rest
}: TextProps & { name: keyof typeof glyphs }): ReactElement {
  return (
    <Text ref={keepUntranslated} style={[styles.glyph, style]} {...rest}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});
