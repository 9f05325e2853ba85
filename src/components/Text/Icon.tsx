import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { untranslatedRef } from './pageTranslation';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialDesignIcons
      ref={untranslatedRef}
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={box}
    />
  );
}
