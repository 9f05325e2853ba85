import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { Glyph } from './Glyph';

export type IconName = ComponentProps<typeof Glyph>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return <Glyph aria-hidden name={name} style={{ ...box, color: useColors()[color] }} />;
}
