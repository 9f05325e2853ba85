import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import { useColors } from '../../contexts/ThemeContext';
import { fonts, type ThemeColor } from '../../theme';
import { translationProof } from './pageTranslation';

const styles = StyleSheet.create({
  medium: { fontFamily: fonts.medium },
  bold: { fontFamily: fonts.bold },
  extraBold: { fontFamily: fonts.extraBold },
  figure: { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] },
  label: { fontFamily: fonts.bold, textTransform: 'uppercase', letterSpacing: 0.8 },
  centred: { textAlign: 'center' },
});

const SHRINKS_TO = 14;

/** Text that is large already grows less with the user's text size. */
const VARIANTS = {
  display: { size: 32, maxScale: 1.25, style: styles.extraBold },
  figure: { size: 22, maxScale: 1.6, style: styles.figure },
  title: { size: 22, maxScale: 1.6, style: styles.extraBold },
  heading: { size: 17, maxScale: 1.8, style: styles.extraBold },
  strong: { size: 15, maxScale: 2, style: styles.bold },
  body: { size: 15, maxScale: 2, style: styles.medium },
  caption: { size: 13, maxScale: 2, style: styles.medium },
  label: { size: 11, maxScale: 2, style: styles.label },
};

type Variant = keyof typeof VARIANTS;

export interface TypeProps extends TextProps {
  variant?: Variant;
  color?: ThemeColor;
  centred?: boolean;
  /** An exact size, for text that is fitted to a shape and so cannot grow. */
  size?: number;
  /** Inside other text. On Android, a line height of its own would apply to all of that text. */
  inline?: boolean;
}

export function useFontSize(variant: Variant): number {
  const { size, maxScale } = VARIANTS[variant];
  return clamp(size * useTextScale(), Math.min(size, SHRINKS_TO), size * maxScale);
}

/** All of the app's text. */
export const Type = memo(function Type(props: TypeProps): ReactElement {
  const { variant = 'body', color, centred, size, inline, style, children, ...rest } = props;
  const colors = useColors();
  const scaledSize = useFontSize(variant);
  const fontSize = size ?? scaledSize;
  const isQuiet = variant === 'caption' || variant === 'label';
  return (
    <Text
      allowFontScaling={false}
      style={[
        VARIANTS[variant].style,
        { fontSize, lineHeight: inline ? undefined : Math.round(fontSize * 1.34) },
        { color: colors[color ?? (isQuiet ? 'secondary' : 'text')] },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    >
      {translationProof(children)}
    </Text>
  );
});
