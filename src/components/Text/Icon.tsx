import type { ReactElement } from 'react';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return <Glyph name={name} size={size} color={useColors()[color]} />;
}
